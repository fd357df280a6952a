import { createSelector } from '@reduxjs/toolkit';

import { listWorkExerciseIds } from '@/domain/works/workParts';
import { WORK_OUTLINES } from '@/generated/works';
import { selectStudiedIds } from '@/store/progress/coverage';

/** Returns how many of each work's multiple-choice items have an attempt. */
export const selectAttemptedCountsByWorkId = createSelector(
  [selectStudiedIds],
  ({ attemptedExerciseIds }): Record<string, number> =>
    Object.fromEntries(
      WORK_OUTLINES.map((work) => [
        work.id,
        listWorkExerciseIds(work, 'workQuiz').filter((id) => attemptedExerciseIds.has(id)).length,
      ]),
    ),
);
