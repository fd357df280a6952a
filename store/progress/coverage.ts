import { createSelector } from '@reduxjs/toolkit';

import type { StudiedIds } from '@/domain/progress/coverage';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';

/** Returns the input of `calculateCoverage`. */
export const selectStudiedIds = createSelector(
  [
    (state: RootState) => selectRecords(state, 'lessonProgress'),
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
  ],
  (lessonProgress, exerciseProgress): StudiedIds => ({
    coveredLessonIds: new Set(
      lessonProgress.filter(({ isCovered }) => isCovered).map(({ id }) => id),
    ),
    attemptedExerciseIds: new Set(exerciseProgress.map(({ id }) => id)),
  }),
);
