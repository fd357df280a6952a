import { listGeographyQuestions } from '@/services/geography/questionBank';

import { createDailyTest } from './createDailyTest';
import { isDailyTestUnlocked } from './dailyTestStatus';

function buildPool(exerciseCount, type = 'multipleChoice') {
  const exercises = Array.from({ length: exerciseCount }, (_value, index) => ({
    id: `exercise:${index}`,
    type,
  }));
  return [...exercises, ...listGeographyQuestions()];
}

function listSources({ questionIds }) {
  return [...new Set(questionIds.map((id) => id.split(':')[0]))];
}

it.each([0, 45, 120, 173])(
  'asks 300 different questions in any 30 days, with %d exercises',
  (exerciseCount) => {
    const pool = buildPool(exerciseCount);
    const dailyIds = Array.from({ length: 120 }, (_value, dayIndex) => {
      const date = new Date(Date.UTC(2026, 11, 1 + dayIndex)).toISOString().slice(0, 10);
      return createDailyTest(date, pool).questionIds;
    });

    const distinctCounts = dailyIds
      .slice(29)
      .map((_ids, startIndex) => new Set(dailyIds.slice(startIndex, startIndex + 30).flat()).size);

    expect(new Set(distinctCounts)).toEqual(new Set([300]));
  },
);

it('does not depend on the order of the pool', () => {
  expect(createDailyTest('2027-02-15', buildPool(150).reverse())).toEqual(
    createDailyTest('2027-02-15', buildPool(150)),
  );
});

it('mixes maps, exercises and climograms', () => {
  expect(listSources(createDailyTest('2027-02-15', buildPool(150)))).toEqual([
    'map',
    'exercise',
    'climogram',
  ]);
});

it('leaves out self-assessed exercises', () => {
  expect(listSources(createDailyTest('2027-02-15', buildPool(150, 'structured')))).toEqual([
    'map',
    'climogram',
  ]);
});

describe.each([
  ['an ordinary day', '2027-02-15', '+02:00'],
  ['the day summer time starts', '2027-03-28', '+03:00'],
  ['the day summer time ends', '2027-10-31', '+02:00'],
])('on %s', (_name, date, utcOffset) => {
  it.each([
    ['05:59:59', false],
    ['06:00:00', true],
  ])('at %s isDailyTestUnlocked is %s', (time, isExpectedUnlocked) => {
    const nowMs = Date.parse(`${date}T${time}${utcOffset}`);

    expect(isDailyTestUnlocked(date, nowMs, 'Europe/Bucharest')).toBe(isExpectedUnlocked);
  });
});

it('keeps an open test unlocked past midnight', () => {
  const nowMs = Date.parse('2027-02-16T00:01:00+02:00');

  expect(isDailyTestUnlocked('2027-02-15', nowMs, 'Europe/Bucharest')).toBe(true);
});
