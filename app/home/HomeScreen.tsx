import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeHeader } from '@/components/home/HomeHeader';
import { ScoreCard } from '@/components/progress/ScoreCard';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findNextPaper, listExamPapers } from '@/domain/progress/examCalendar';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import { selectScoreParts } from '@/store/progress/scoreParts';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

import { RunningAttempts } from '../simulations/RunningAttempts';
import { ContinueSection } from './ContinueSection';
import { DailyTestBanner } from './DailyTestBanner';
import { DueCardsRow } from './DueCardsRow';
import { MissedExercisesRow } from './MissedExercisesRow';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const todayStartMs = useTodayStartMs();
  const chosenSubjects = useAppSelector(selectChosenSubjects);
  const scoreParts = useFocusedSelector((state) => selectScoreParts(state, todayStartMs));
  const subjectIds = chosenSubjects.map(({ id }) => id);
  const papers = listExamPapers(subjectIds, todayStartMs);

  return (
    <Screen header={<HomeHeader todayStartMs={todayStartMs} papers={papers} />}>
      {!findNextPaper(papers) && (
        <Notice
          tone="success"
          icon={PartyPopper}
          title={t('exam.finishedTitle')}
          message={t('exam.finishedMessage')}
        />
      )}
      <RunningAttempts />
      <ScoreCard parts={scoreParts} />
      <SectionHeader title={t('today.title')} />
      <Card>
        <DueCardsRow todayStartMs={todayStartMs} />
        <MissedExercisesRow todayStartMs={todayStartMs} />
      </Card>
      <DailyTestBanner todayStartMs={todayStartMs} />
      <ContinueSection />
    </Screen>
  );
}
