import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { weekIdSchema } from '@/domain/competition/competitionContracts';
import { useCompetitionWeek } from '@/hooks/competition/useCompetitionWeek';

import { QuizEndedState } from './QuizEndedState';
import { QuizPlayer } from './QuizPlayer';
import { WeekFallback } from './WeekFallback';

export function CompetitionQuizScreen({
  navigation,
  route,
}: StackScreenProps<'CompetitionQuiz'>): ReactElement {
  const { weekId } = route.params;
  const query = useCompetitionWeek('current');
  const week = query.data;

  if (!week) return <WeekFallback query={query} />;
  if (weekId === week.weekId) return <QuizPlayer week={week} onClose={navigation.goBack} />;

  const isPastWeek = weekIdSchema.safeParse(weekId).success && weekId < week.weekId;
  if (isPastWeek) return <QuizEndedState status="closed" />;
  return (
    <Screen>
      <NotFoundState onBack={navigation.goBack} />
    </Screen>
  );
}
