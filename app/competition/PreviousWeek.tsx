import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RankingSection } from '@/components/competition/RankingSection';
import { WeekSummary } from '@/components/competition/WeekSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { CompetitionWeek } from '@/domain/competition/competitionContracts';

import { StaleRankingNotice } from './StaleRankingNotice';

type Props = { week: CompetitionWeek; header: ReactNode; fetchError: Error | null };

export function PreviousWeek({ week, header, fetchError }: Props): ReactElement {
  const { t } = useTranslation('competition');
  const navigation = useNavigation();
  const { ownEntry } = week.ranking;
  const textKey = ownEntry ? 'withEntry' : 'withoutEntry';

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('solutions.open')}
          onPress={() => navigation.navigate('CompetitionSolutions')}
        />
      }
    >
      <WeekSummary
        week={week}
        title={t(`result.${textKey}.title`)}
        message={t(`result.${textKey}.message`)}
        remainingMinutes={0}
        score={ownEntry?.score}
      />
      {fetchError && <StaleRankingNotice error={fetchError} />}
      <RankingSection ranking={week.ranking} period="previous" />
    </Screen>
  );
}
