import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { listStationQuestions } from '@/domain/geography/practice';
import { CLIMOGRAM_QUESTIONS } from '@/services/geography/stations';

import { PracticeRounds } from './PracticeRounds';

export function ClimogramQuizScreen({
  navigation,
  route,
}: StackScreenProps<'ClimogramQuiz'>): ReactElement {
  const stationId = route.params?.stationId;
  const questions = stationId
    ? listStationQuestions(CLIMOGRAM_QUESTIONS, stationId)
    : CLIMOGRAM_QUESTIONS;
  return <PracticeRounds key={stationId} questions={questions} onClose={navigation.goBack} />;
}
