import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CompetitionPeriod } from '@/domain/competition/competitionContracts';
import { useCompetitionWeek } from '@/hooks/competition/useCompetitionWeek';

import { CompetitionHeader } from './CompetitionHeader';
import { CurrentWeek } from './CurrentWeek';
import { PreviousWeek } from './PreviousWeek';
import { WeekFallback } from './WeekFallback';

const PERIODS: CompetitionPeriod[] = ['current', 'previous'];

export function CompetitionScreen(): ReactElement {
  const { t } = useTranslation('competition');
  const [period, setPeriod] = useState<CompetitionPeriod>('current');
  const query = useCompetitionWeek(period);
  const { data: week, error } = query;

  const refreshButton = week && (
    <IconButton
      icon={RefreshCw}
      accessibilityLabel={t('refresh')}
      isDisabled={query.isFetching}
      onPress={query.refetch}
    />
  );
  const header = (
    <>
      <CompetitionHeader trailing={refreshButton} />
      {(week || period === 'previous') && (
        <SegmentedControl
          accessibilityLabel={t('periods.label')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      )}
    </>
  );

  if (!week) return <WeekFallback query={query} header={header} />;
  if (period === 'previous') return <PreviousWeek week={week} header={header} fetchError={error} />;
  return <CurrentWeek week={week} header={header} fetchError={error} />;
}
