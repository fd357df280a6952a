import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useTheme } from '@/components/ui/theme';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { Mastery } from '@/domain/geography/practice';

type Props = { tool: 'maps' | 'climograms'; mastery: Mastery };

export function MasterySummary({ tool, mastery }: Props): ReactElement {
  const { t } = useTranslation(['geography', 'common']);
  const { colors } = useTheme();
  return (
    <SummaryCard gradient={SUBJECT_THEMES.geography.cardGradient}>
      <Badge label={t(`${tool}.examSections`)} tone="onGradient" />
      <AppText variant="heading" color="onPrimary">
        {t(`${tool}.summary`)}
      </AppText>
      <ProgressBar
        progress={mastery.masteredCount / mastery.totalCount}
        accessibilityLabel={t('common:progress')}
        color={colors.accent}
        trackColor={colors.onPrimaryOverlay}
      />
      <AppText color="onPrimary">{t('mastered', mastery)}</AppText>
    </SummaryCard>
  );
}
