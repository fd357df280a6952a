import { createSelector } from '@reduxjs/toolkit';

import type { StudyProgress } from '@/domain/subjects/coverage';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

const selectStudyProgress = createSelector(
  [
    (state: RootState) => selectRecords(state, 'lessonProgress'),
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
  ],
  (lessons, exercises): StudyProgress => ({
    coveredLessonIds: collectIds(lessons.filter((lesson) => lesson.isCovered)),
    attemptedExerciseIds: collectIds(exercises),
    missedExerciseIds: collectIds(exercises.filter((exercise) => exercise.missedQueueEntry)),
  }),
);

export function useStudyProgress(): StudyProgress {
  return useAppSelector(selectStudyProgress);
}
