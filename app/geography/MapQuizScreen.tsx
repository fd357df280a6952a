import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { LAYER_IDS, QUIZ_MODES } from '@/domain/geography/mapLayers';
import { listMapQuestions } from '@/services/geography/maps';

import { PracticeRounds } from './PracticeRounds';

export function MapQuizScreen({ navigation, route }: StackScreenProps<'MapQuiz'>): ReactElement {
  const { layerId, mode } = route.params;
  const isKnownQuiz = LAYER_IDS.includes(layerId) && QUIZ_MODES.includes(mode);
  return (
    <PracticeRounds
      key={`${layerId}:${mode}`}
      questions={isKnownQuiz ? listMapQuestions(layerId, mode) : []}
      onClose={navigation.goBack}
    />
  );
}
