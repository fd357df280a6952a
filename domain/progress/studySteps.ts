import type { LessonOutline, SubjectOutline } from '../content/contentTypes';
import type { SubjectId } from '../subjects/subjectIds';
import type { StudiedIds } from './coverage';

export const MINUTES_PER_CARD = 0.25;
export const MINUTES_PER_EXERCISE = 1.5;
const ESTIMATE_PRECISION_MINUTES = 5;

/** An unread lesson, or the unattempted exercises of one lesson. */
export type StudyStep = {
  activity: 'lesson' | 'exercises';
  subjectId: SubjectId;
  chapterId: string;
  lessonId: string;
  minutes: number;
  /** The share of the subject's lessons that precede this one, from 0 to 1. */
  syllabusPosition: number;
};

export function estimateMinutes({
  cardCount = 0,
  exerciseCount = 0,
}: {
  cardCount?: number;
  exerciseCount?: number;
}): number {
  return cardCount * MINUTES_PER_CARD + exerciseCount * MINUTES_PER_EXERCISE;
}

export function roundUpEstimate(minutes: number): number {
  return Math.ceil(minutes / ESTIMATE_PRECISION_MINUTES) * ESTIMATE_PRECISION_MINUTES;
}

export function countUnattemptedExercises(lesson: LessonOutline, studiedIds: StudiedIds): number {
  return lesson.exerciseIds.filter((id) => !studiedIds.attemptedExerciseIds.has(id)).length;
}

/** Returns the unfinished steps of `subject` in syllabus order. */
export function listStudySteps(subject: SubjectOutline, studiedIds: StudiedIds): StudyStep[] {
  const lessons = subject.chapters.flatMap((chapter) =>
    chapter.lessons.map((lesson) => ({ chapterId: chapter.id, lesson })),
  );
  return lessons.flatMap(({ chapterId, lesson }, index) => {
    const location = {
      subjectId: subject.id,
      chapterId,
      lessonId: lesson.id,
      syllabusPosition: index / lessons.length,
    };
    const exerciseCount = countUnattemptedExercises(lesson, studiedIds);
    const steps: StudyStep[] = [];
    if (!studiedIds.coveredLessonIds.has(lesson.id)) {
      steps.push({ ...location, activity: 'lesson', minutes: lesson.readingMinutes });
    }
    if (exerciseCount > 0) {
      steps.push({
        ...location,
        activity: 'exercises',
        minutes: estimateMinutes({ exerciseCount }),
      });
    }
    return steps;
  });
}

/** Puts `weakChapterIds` first, in that order, and then the subject that is furthest behind. */
export function prioritizeSteps(
  steps: readonly StudyStep[],
  weakChapterIds: readonly string[],
): StudyStep[] {
  const ranksByChapterId = new Map(weakChapterIds.map((id, index) => [id, index]));
  const getRank = ({ chapterId }: StudyStep): number =>
    ranksByChapterId.get(chapterId) ?? weakChapterIds.length;
  return [...steps].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.syllabusPosition - second.syllabusPosition,
  );
}
