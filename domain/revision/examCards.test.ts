import { getLocalDayStart } from '../time/localDays';
import { listExamCardIds } from './examCards';

const EXAM_START_MS = Date.parse('2027-06-14T00:00');

function buildSchedules(count, overrides = {}) {
  const fields = { dueAt: getLocalDayStart(EXAM_START_MS, 5), lastReviewedAt: 0, ...overrides };
  return Array.from({ length: count }, (_, index) => ({ id: `card-${index}`, ...fields }));
}

function listCardIds(daysLeft, schedules, revisedAtById = new Map()) {
  const todayStartMs = getLocalDayStart(EXAM_START_MS, -daysLeft);
  return listExamCardIds({ schedules, revisedAtById, daysLeft, todayStartMs });
}

it.each([
  [22, 0],
  [21, 2],
  [1, 42],
  [0, 0],
])('lists, with %i days left, %i of 42 cards', (daysLeft, expectedCount) => {
  expect(listCardIds(daysLeft, buildSchedules(42))).toHaveLength(expectedCount);
});

it('omits a card that falls due before the exam', () => {
  const schedules = buildSchedules(1, { dueAt: getLocalDayStart(EXAM_START_MS, -1) });

  expect(listCardIds(10, schedules)).toEqual([]);
});

it('omits a card that was rated today', () => {
  const schedules = buildSchedules(1, { lastReviewedAt: getLocalDayStart(EXAM_START_MS, -10) });

  expect(listCardIds(10, schedules)).toEqual([]);
});

it('does not replace a card that was revised today', () => {
  const revisedAtById = new Map([['card-0', getLocalDayStart(EXAM_START_MS, -2)]]);

  expect(listCardIds(2, buildSchedules(4), revisedAtById)).toEqual(['card-1']);
});

it('lists every card exactly once over the final weeks', () => {
  const schedules = buildSchedules(100);
  const revisedAtById = new Map();
  const listedIds = [];

  for (let daysLeft = 21; daysLeft > 0; daysLeft -= 1) {
    for (const id of listCardIds(daysLeft, schedules, revisedAtById)) {
      revisedAtById.set(id, getLocalDayStart(EXAM_START_MS, -daysLeft));
      listedIds.push(id);
    }
  }

  expect(listedIds.sort()).toEqual(schedules.map(({ id }) => id).sort());
});
