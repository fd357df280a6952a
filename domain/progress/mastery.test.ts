import { calculateMastery, listWeakChapters } from './mastery';

function getMastery(results, exerciseCount = 10) {
  const exerciseIds = Array.from({ length: exerciseCount }, (_, index) => `exercise-${index}`);
  const resultsById = new Map(results.map((isCorrect, index) => [exerciseIds[index], isCorrect]));
  return calculateMastery(exerciseIds, resultsById);
}

it('divides the correct exercises by all exercises', () => {
  expect(getMastery([true, true, false]).ratio).toBe(0.2);
});

it('leaves an ungraded answer out of the accuracy', () => {
  expect(getMastery([true, null]).accuracy).toBe(1);
});

it('needs three graded exercises to call a chapter weak', () => {
  expect(getMastery([false, false]).isWeak).toBe(false);
});

it('lists the weak chapters, the least accurate first', () => {
  const strongChapter = { mastery: getMastery([true, true, true]) };
  const weakChapter = { mastery: getMastery([true, true, false]) };
  const weakestChapter = { mastery: getMastery([false, false, false]) };

  const chapters = listWeakChapters([strongChapter, weakChapter, weakestChapter]);

  expect(chapters).toEqual([weakestChapter, weakChapter]);
});
