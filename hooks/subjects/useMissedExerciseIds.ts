import { createSelector } from '@reduxjs/toolkit';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';

const selectMissedExerciseIds = createSelector(
  [(state: RootState) => selectRecords(state, 'exerciseProgress')],
  (records) => new Set(records.filter((record) => record.missedQueueEntry).map(({ id }) => id)),
);

/** Returns the exercises in the missed queue, whether due or not. */
export function useMissedExerciseIds(): ReadonlySet<string> {
  return useFocusedSelector(selectMissedExerciseIds);
}
