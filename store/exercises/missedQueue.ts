import { createSelector } from '@reduxjs/toolkit';

import type { SubjectId } from '@/domain/subjects/subjectIds';
import { isDue } from '@/domain/time/dueDays';
import { findQuestionBank } from '@/services/content/questionBanks';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

type MissedExercise = {
  exerciseId: string;
  subjectId: SubjectId;
  /** Undefined for a question of a `QuestionBank`. */
  chapterId?: string;
  dueAt: number;
};

/** Returns the missed exercises of the student's syllabus that are due, the oldest first. */
export const selectDueMissedExercises = createSelector(
  [
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
    selectSyllabusLessonsByExerciseId,
    selectChosenSubjects,
    (_state: RootState, todayStartMs: number) => todayStartMs,
  ],
  (exerciseProgress, lessonsByExerciseId, chosenSubjects, todayStartMs): MissedExercise[] => {
    const dueExercises = exerciseProgress.flatMap<MissedExercise>(({ id, missedQueueEntry }) => {
      if (!missedQueueEntry || !isDue(missedQueueEntry.dueAt, todayStartMs)) return [];
      const bank = findQuestionBank(id);
      if (bank && chosenSubjects.some((subject) => subject.id === bank.subjectId)) {
        return { exerciseId: id, subjectId: bank.subjectId, dueAt: missedQueueEntry.dueAt };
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
