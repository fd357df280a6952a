import type { LessonOutline } from '../content/contentTypes';

export type StudyProgress = {
  coveredLessonIds: ReadonlySet<string>;
  attemptedExerciseIds: ReadonlySet<string>;
  missedExerciseIds: ReadonlySet<string>;
};

export type Coverage = {
  lessonCount: number;
  coveredLessonCount: number;
  exerciseCount: number;
  attemptedExerciseCount: number;
  missedExerciseCount: number;
  /** Covered lessons and attempted exercises as a share of all, from 0 to 1. */
  ratio: number;
};

export function getCoverage(lessons: readonly LessonOutline[], progress: StudyProgress): Coverage {
  const exerciseIds = lessons.flatMap((lesson) => lesson.exerciseIds);
  const coveredLessons = lessons.filter((lesson) => progress.coveredLessonIds.has(lesson.id));
  const attemptedIds = exerciseIds.filter((id) => progress.attemptedExerciseIds.has(id));
  const itemCount = lessons.length + exerciseIds.length;

  return {
    lessonCount: lessons.length,
    coveredLessonCount: coveredLessons.length,
    exerciseCount: exerciseIds.length,
    attemptedExerciseCount: attemptedIds.length,
    missedExerciseCount: exerciseIds.filter((id) => progress.missedExerciseIds.has(id)).length,
    ratio: itemCount === 0 ? 0 : (coveredLessons.length + attemptedIds.length) / itemCount,
  };
}
