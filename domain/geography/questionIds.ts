import type { LayerId, QuizMode } from './mapLayers';

// Attempts store these ids, so their format and the ids of features and stations must not change.

export function createMapQuestionId(layerId: LayerId, featureId: string, mode: QuizMode): string {
  return `map:${layerId}:${featureId}:${mode}`;
}

export function createClimogramQuestionId(stationIds: string[], topic: string): string {
  return `climogram:${stationIds.join(':')}:${topic}`;
}

/** Recognises a map or climogram question without loading any of their data. */
export function isGeographyQuestionId(exerciseId: string): boolean {
  return exerciseId.startsWith('map:') || exerciseId.startsWith('climogram:');
}
