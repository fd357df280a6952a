/** With a single quiz, last week's solutions would be this week's key. */
const MIN_QUIZ_COUNT = 2;

export type QuizAssignment = { weekIndex: number; quizIndex: number };

const INITIAL_ASSIGNMENT: QuizAssignment = { weekIndex: 0, quizIndex: 0 };

/** Moves one quiz a week from `latestAssignment`, so a quiz returns only after all the others. */
export function getQuizIndex(
  weekIndex: number,
  quizCount: number,
  latestAssignment = INITIAL_ASSIGNMENT,
): number {
  if (quizCount < MIN_QUIZ_COUNT) {
    throw new RangeError(`quizCount must be at least ${MIN_QUIZ_COUNT}, received ${quizCount}`);
  }
  const weekOffset = weekIndex - latestAssignment.weekIndex;
  const remainder = (latestAssignment.quizIndex + weekOffset) % quizCount;
  return remainder < 0 ? remainder + quizCount : remainder;
}
