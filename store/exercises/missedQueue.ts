import { createSelector } from '@reduxjs/toolkit';

import type { SubjectId } from '@/domain/subjects/subjectIds';
import { isDue } from '@/domain/time/dueDays';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

type MissedExercise = {
  exerciseId: string;
  subjectId: SubjectId;
  chapterId: string;
  dueAt: number;
};

/** Returns the missed exercises of the student's syllabus that are due, the oldest first. */
export const selectDueMissedExercises = createSelector(
  [
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
    selectSyllabusLessonsByExerciseId,
    (_state: RootState, todayStartMs: number) => todayStartMs,
  ],
  (exerciseProgress, lessonsByExerciseId, todayStartMs): MissedExercise[] => {
    const dueExercises = exerciseProgress.flatMap(({ id, missedQueueEntry }) => {
      const location = lessonsByExerciseId.get(id);
      if (!location || !missedQueueEntry || !isDue(missedQueueEntry.dueAt, todayStartMs)) return [];
      return {
        exerciseId: id,
        subjectId: location.subject.id,
        chapterId: location.chapter.id,
        dueAt: missedQueueEntry.dueAt,
      };
    });
    return dueExercises.sort((first, second) => first.dueAt - second.dueAt);
  },
);
