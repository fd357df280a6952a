import type { LessonOutline } from '../content/contentTypes';

export type StudiedIds = {
  coveredLessonIds: ReadonlySet<string>;
  attemptedExerciseIds: ReadonlySet<string>;
};

export type Coverage = {
  lessonCount: number;
  coveredLessonCount: number;
  exerciseCount: number;
  attemptedExerciseCount: number;
  /** (covered lessons + attempted exercises) / (lessons + exercises), or 0 with no material. */
  ratio: number;
};

export function calculateCoverage(
  lessons: readonly Pick<LessonOutline, 'id' | 'exerciseIds'>[],
  { coveredLessonIds, attemptedExerciseIds }: StudiedIds,
): Coverage {
  const exerciseIds = lessons.flatMap((lesson) => lesson.exerciseIds);
  const coveredLessonCount = lessons.filter((lesson) => coveredLessonIds.has(lesson.id)).length;
  const attemptedExerciseCount = exerciseIds.filter((id) => attemptedExerciseIds.has(id)).length;
  const itemCount = lessons.length + exerciseIds.length;

  return {
    lessonCount: lessons.length,
    coveredLessonCount,
    exerciseCount: exerciseIds.length,
    attemptedExerciseCount,
    ratio: itemCount === 0 ? 0 : (coveredLessonCount + attemptedExerciseCount) / itemCount,
  };
}
