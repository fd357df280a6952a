import { createSelector } from '@reduxjs/toolkit';

import { isGeographyQuestionId } from '@/domain/geography/questionIds';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { isDue } from '@/domain/time/dueDays';
import type { RootState } from '@/store/createAppStore';
import { selectIsGeographyChosen } from '@/store/geography/selectors';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

type MissedExercise = {
  exerciseId: string;
  subjectId: SubjectId;
  /** Undefined for a map or climogram question. */
  chapterId?: string;
  dueAt: number;
};

/** Returns the missed exercises of the student's syllabus that are due, the oldest first. */
export const selectDueMissedExercises = createSelector(
  [
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
    selectSyllabusLessonsByExerciseId,
    selectIsGeographyChosen,
    (_state: RootState, todayStartMs: number) => todayStartMs,
  ],
  (exerciseProgress, lessonsByExerciseId, isGeographyChosen, todayStartMs): MissedExercise[] => {
    const dueExercises = exerciseProgress.flatMap<MissedExercise>(({ id, missedQueueEntry }) => {
      if (!missedQueueEntry || !isDue(missedQueueEntry.dueAt, todayStartMs)) return [];
      if (isGeographyChosen && isGeographyQuestionId(id)) {
        return { exerciseId: id, subjectId: 'geography', dueAt: missedQueueEntry.dueAt };
      }
      const location = lessonsByExerciseId.get(id);
      if (!location) return [];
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
