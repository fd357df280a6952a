import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { LIGHT_THEME, ThemeContext } from '@/components/ui/theme';
import type { PackProgress } from '@/domain/flashcards/packProgress';

type Props = { progress: PackProgress; onReview: () => void };

export function PackOverview({ progress, onReview }: Props): ReactElement {
  const { t, i18n } = useTranslation(['flashcards', 'packs']);
  const formatCount = (count: number): string => count.toLocaleString(i18n.language);
  const isUpToDate = progress.dueCount === 0 && progress.availableNewCount === 0;
  return (
    <SummaryCard>
      <StatRow
        isOnGradient
        stats={[
          { value: formatCount(progress.dueCount), label: t('stats.due') },
          { value: formatCount(progress.availableNewCount), label: t('stats.new') },
          { value: formatCount(progress.schedules.length), label: t('stats.started') },
        ]}
      />
      {isUpToDate ? (
        <AppText variant="label" color="onPrimary" align="center">
          {t('nothingDue.title')}
        </AppText>
      ) : (
        <ThemeContext value={LIGHT_THEME}>
          <Button
            variant="secondary"
            icon={Play}
            label={t('packs:pack.review')}
            onPress={onReview}
          />
        </ThemeContext>
      )}
    </SummaryCard>
  );
}
