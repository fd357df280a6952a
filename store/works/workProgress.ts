import { createSelector } from '@reduxjs/toolkit';

import { listWorkExerciseIds } from '@/domain/works/workParts';
import type { WorkOutline } from '@/domain/works/workSchema';
import { WORK_OUTLINES } from '@/generated/works';
import type { RootState } from '@/store/createAppStore';
import { selectDraft } from '@/store/exercises/drafts';
import { selectStudiedIds } from '@/store/progress/coverage';

type EssayStatus = 'notStarted' | 'draft' | 'attempted';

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

/** Returns how many works have an attempt, at a multiple-choice item or at the essay. */
export const selectPractisedWorkCount = createSelector(
  [selectStudiedIds],
  ({ attemptedExerciseIds }): number =>
    WORK_OUTLINES.filter(({ exerciseIds }) =>
      exerciseIds.some((id) => attemptedExerciseIds.has(id)),
    ).length,
);

/** A draft takes precedence over an earlier attempt. */
export function selectEssayStatus(state: RootState, work: WorkOutline): EssayStatus {
  const essayIds = listWorkExerciseIds(work, 'workEssay');
  if (essayIds.some((id) => selectDraft(state, id).text.trim() !== '')) return 'draft';
  const { attemptedExerciseIds } = selectStudiedIds(state);
  return essayIds.some((id) => attemptedExerciseIds.has(id)) ? 'attempted' : 'notStarted';
}
