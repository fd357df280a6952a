import type { CalendarWeek } from '@/domain/competition/weekCalendar';
import type { MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';
import { COMPETITION_QUIZZES } from '@/generated/server/competitionQuizzes';

/** With a single quiz, last week's solutions would be this week's key. */
const MIN_QUIZ_COUNT = 2;

/** Rotates through the bank, so a quiz returns only after all the others. */
export function getQuiz({ weekIndex }: CalendarWeek): MultipleChoiceExercise[] {
  const quizCount = COMPETITION_QUIZZES.length;
  const quiz = COMPETITION_QUIZZES[weekIndex % quizCount];
  if (!quiz || quizCount < MIN_QUIZ_COUNT) {
    throw new RangeError(`quizCount must be at least ${MIN_QUIZ_COUNT}, received ${quizCount}`);
  }
  return quiz;
}
