import { LAYER_IDS, QUIZ_MODES } from '@/domain/geography/mapLayers';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';

import { listMapQuestions } from './maps';
import { CLIMOGRAM_QUESTIONS } from './stations';

export function listGeographyQuestions(): GeographyQuestion[] {
  const mapQuestions = LAYER_IDS.flatMap((layerId) =>
    QUIZ_MODES.flatMap((mode) => listMapQuestions(layerId, mode)),
  );
  return [...mapQuestions, ...CLIMOGRAM_QUESTIONS];
}
