import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeHeader } from '@/components/home/HomeHeader';
import { ScoreCard } from '@/components/progress/ScoreCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { findNextPaper } from '@/domain/progress/examCalendar';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectExamPapers } from '@/store/progress/examPapers';
import { selectScoreParts } from '@/store/progress/scoreParts';

import { RunningAttempts } from '../simulations/RunningAttempts';
import { ContinueSection } from './ContinueSection';
import { DailyTestBanner } from './DailyTestBanner';
import { PaceSection } from './PaceSection';
import { SimulationSuggestion } from './SimulationSuggestion';
import { TodaySection } from './TodaySection';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const todayStartMs = useTodayStartMs();
  const scoreParts = useFocusedSelector((state) => selectScoreParts(state, todayStartMs));
  const papers = useFocusedSelector((state) => selectExamPapers(state, todayStartMs));
  const isAfterExam = findNextPaper(papers) === undefined;

  return (
    <Screen header={<HomeHeader todayStartMs={todayStartMs} papers={papers} />}>
      {isAfterExam && (
        <Notice
          tone="success"
          icon={PartyPopper}
          title={t('exam.finishedTitle')}
          message={t('exam.finishedMessage')}
        />
      )}
      <RunningAttempts />
      <ScoreCard parts={scoreParts} />
      <TodaySection todayStartMs={todayStartMs} isAfterExam={isAfterExam} />
      <SimulationSuggestion todayStartMs={todayStartMs} />
      <DailyTestBanner todayStartMs={todayStartMs} />
      <ContinueSection />
      <PaceSection todayStartMs={todayStartMs} />
    </Screen>
  );
}
