import { getQuizIndex } from './quizRotation';

const QUIZ_COUNT = 26;

it('derives the first assignment from weekIndex', () => {
  expect(getQuizIndex(2 * QUIZ_COUNT + 5, QUIZ_COUNT)).toBe(5);
});

it.each([
  [3, 1, 4],
  [3, 5, 8],
  [25, 1, 0],
  [0, -1, 25],
])('moves from quiz %i by %i weeks to quiz %i', (quizIndex, weekOffset, expectedIndex) => {
  const latestAssignment = { weekIndex: 100, quizIndex };

  expect(getQuizIndex(100 + weekOffset, QUIZ_COUNT, latestAssignment)).toBe(expectedIndex);
});

it('throws for a single quiz', () => {
  expect(() => getQuizIndex(100, 1)).toThrow('quizCount must be at least 2');
});
