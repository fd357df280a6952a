import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RankingSection } from '@/components/competition/RankingSection';
import { RefusalNotice } from '@/components/competition/RefusalNotice';
import { WeekSummary } from '@/components/competition/WeekSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { FetchedWeek } from '@/hooks/competition/useCompetitionWeek';
import { useParticipation } from '@/hooks/competition/useParticipation';

import { LateSubmissionNotice } from './LateSubmissionNotice';
import { StaleRankingNotice } from './StaleRankingNotice';
import { WaitingActions } from './WaitingActions';

type Props = { week: FetchedWeek; header: ReactNode; fetchError: Error | null };

export function CurrentWeek({ week, header, fetchError }: Props): ReactElement {
  const { t } = useTranslation('competition');
  const navigation = useNavigation();
  const { status, answeredCount, remainingMinutes, score, request } = useParticipation(week);
  const canAnswer = status === 'notStarted' || status === 'inProgress';
  const textKey = status === 'waiting' && remainingMinutes === 0 ? 'closed' : status;

  function renderFooter(): ReactNode {
    if (status === 'waiting' && request?.status === 'waiting') {
      return <WaitingActions failureReason={request.failureReason} />;
    }
    return (
      canAnswer && (
        <Button
          label={t(`status.${status}.action`)}
          trailingIcon={ArrowRight}
          onPress={() => navigation.navigate('CompetitionQuiz', { weekId: week.weekId })}
        />
      )
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <LateSubmissionNotice />
      {canAnswer && request?.status === 'refused' && (
        <RefusalNotice refusalCode={request.refusalCode} />
      )}
      <WeekSummary
        week={week}
        title={t(`status.${textKey}.title`)}
        message={t(`status.${textKey}.message`, {
          answeredCount,
          questionCount: week.questions.length,
        })}
        remainingMinutes={remainingMinutes}
        score={score}
      />
      {fetchError && <StaleRankingNotice error={fetchError} />}
      <RankingSection ranking={week.ranking} period="current" />
    </Screen>
  );
}
