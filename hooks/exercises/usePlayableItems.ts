import { useState } from 'react';

import type { OutcomesById } from '@/domain/records/exerciseSessionSchema';

import type { ExerciseItemsState, RunnerItem } from './useExerciseItems';

/** When a subject fails to load, returns the other items, unless all were answered before mount. */
export function usePlayableItems(
  content: ExerciseItemsState,
  outcomesById: OutcomesById,
): RunnerItem[] {
  const [initialOutcomesById] = useState(outcomesById);
  if (content.status === 'loading') return [];
  if (content.status === 'loaded') return content.items;

  const { loadedItems = [] } = content;
  return loadedItems.every(({ exercise }) => exercise.id in initialOutcomesById) ? [] : loadedItems;
}
