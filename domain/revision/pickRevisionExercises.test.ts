import { pickRevisionExercises, REVISION_SET_SIZE } from './pickRevisionExercises';

const buildIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

it('picks a full set of distinct exercises', () => {
  const exerciseIds = pickRevisionExercises([buildIds('cell', 30)], new Map(), 1);

  expect(new Set(exerciseIds).size).toBe(REVISION_SET_SIZE);
});

it('picks another set for another seed', () => {
  const pickSet = (seed) => pickRevisionExercises([buildIds('cell', 30)], new Map(), seed);

  expect(pickSet(1)).not.toEqual(pickSet(2));
});

it('picks most exercises from the weak chapter', () => {
  const chapters = [buildIds('weak', 20), buildIds('strong', 20)];
  const resultsById = new Map(chapters.flat().map((id) => [id, id.startsWith('strong')]));

  const pickedIds = Array.from({ length: 50 }, (_, seed) =>
    pickRevisionExercises(chapters, resultsById, seed),
  ).flat();

  const weakIds = pickedIds.filter((id) => id.startsWith('weak'));
  expect(weakIds.length / pickedIds.length).toBeGreaterThan(0.8);
});
