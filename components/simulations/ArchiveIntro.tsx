import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { GRADIENTS } from '@/constants/theme';
import { SECTION_NUMERALS } from '@/domain/simulations/itemLocations';
import { PAPER_DURATION_MINUTES, SCALE_MAX } from '@/domain/simulations/paper';

export function ArchiveIntro(): ReactElement {
  const { t } = useTranslation('simulations');
  return (
    <SummaryCard gradient={GRADIENTS.night}>
      <View>
        <AppText variant="heading" color="onPrimary">
          {t('archive.heroTitle')}
        </AppText>
        <AppText color="onPrimaryMuted">{t('archive.heroMessage')}</AppText>
      </View>
      <StatRow
        isOnGradient
        stats={[
          { value: PAPER_DURATION_MINUTES / minutesInHour, label: t('archive.hours') },
          { value: SECTION_NUMERALS.length, label: t('archive.sections') },
          { value: SCALE_MAX, label: t('archive.points') },
        ]}
      />
    </SummaryCard>
  );
}
