import { createSelector } from '@reduxjs/toolkit';

import { pickRevisionExercises } from '@/domain/revision/pickRevisionExercises';
import type { RootState } from '@/store/createAppStore';
import { listChapterExerciseIds, selectResultsById } from '@/store/progress/mastery';
import { selectSyllabusChapters } from '@/store/subjects/syllabus';

/** `scopeId` is a subject id or a chapter id. Returns no chapter for an id outside the syllabus. */
export const selectScopeChapters = createSelector(
  [selectSyllabusChapters, (_state: RootState, scopeId: string) => scopeId],
  (locations, scopeId) =>
    locations.filter(({ subject, chapter }) => subject.id === scopeId || chapter.id === scopeId),
);

export function selectRevisionExerciseIds(
  state: RootState,
  scopeId: string,
  seed: number,
): string[] {
  const chapters = selectScopeChapters(state, scopeId).map(listChapterExerciseIds);
  return pickRevisionExercises(chapters, selectResultsById(state), seed);
}
