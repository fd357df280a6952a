import { planReview } from './reviewPlan';

function buildPackProgress(overrides = {}) {
  const pack = {
    id: 'pack-1',
    title: 'Pachet',
    subjectId: null,
    cardCount: 50_000,
    coveredCardIds: [],
  };
  return { pack, isOpened: true, schedules: [], dueCount: 0, availableNewCount: 0, ...overrides };
}

it.each([
  [[50_000, 30], 20, [10, 10]],
  [[3, 50_000], 20, [3, 17]],
  [[2, 4], 20, [2, 4]],
  [[5, 5, 5], 2, [1, 1]],
  [[5], 0, []],
])('allocates packs with %j new cards and a limit of %i as %j', (counts, limit, expected) => {
  const packs = counts.map((availableNewCount) => buildPackProgress({ availableNewCount }));

  expect(planReview(packs, limit).packs.map(({ newCount }) => newCount)).toEqual(expected);
});

it.each([
  [100, 10],
  [23, 3],
  [20, 0],
])('with %i new cards and a limit of 20, offers %i more', (availableNewCount, expected) => {
  expect(planReview([buildPackProgress({ availableNewCount })], 20).extraNewCount).toBe(expected);
});

it.each([
  ['due', { dueCount: 1, availableNewCount: 1 }, 20],
  ['onlyNew', { availableNewCount: 1 }, 20],
  ['done', { availableNewCount: 1 }, 0],
  ['done', { schedules: [{ id: 'card-1' }] }, 20],
  ['notStarted', {}, 20],
])('has status %s for %j and a limit of %i', (expected, overrides, limit) => {
  expect(planReview([buildPackProgress(overrides)], limit).status).toBe(expected);
});
