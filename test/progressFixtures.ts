import { filterOutline } from '@/domain/subjects/filterOutline';
import { getSubjectOutline } from '@/services/content/contentIndex';
import type { AppThunk } from '@/store/createAppStore';
import { recordAttempt } from '@/store/exercises/attempts';
import { saveRecords } from '@/store/records/recordThunks';

export const BIOLOGY = { id: 'biology', syllabusVariants: ['plant-animal'] };

export const CHAPTERS = filterOutline(getSubjectOutline('biology'), ['plant-animal']).chapters;

export const LESSONS = CHAPTERS.flatMap(({ lessons }) => lessons);

export const CARD_IDS = LESSONS.flatMap(({ cardIds }) => cardIds);

export const EXERCISE_IDS = LESSONS.flatMap(({ exerciseIds }) => exerciseIds);

export function coverLessons(lessons: readonly { id: string }[]) {
  const records = lessons.map(({ id }) => ({ id, isCovered: true }));
  return saveRecords('lessonProgress', records);
}

export function answerExercises(exerciseIds: readonly string[], isCorrect: boolean): AppThunk {
  return (dispatch) => {
    for (const exerciseId of exerciseIds) {
      dispatch(recordAttempt({ exerciseId, isCorrect, answerText: '' }));
    }
  };
}

/** Covers `lessons` and answers all their exercises correctly. */
export function finishLessons(lessons: typeof LESSONS): AppThunk {
  return (dispatch) => {
    dispatch(coverLessons(lessons));
    for (const { exerciseIds } of lessons) dispatch(answerExercises(exerciseIds, true));
  };
}
