import fc from 'fast-check';

import { getCalendarDaysBetween, getLocalDayStart } from '../time/localDays';
import { getDaysUntilNextReview, NEW_CARD_STATE, RATINGS, scheduleReview } from './scheduleReview';

const NOW_MS = new Date(2027, 1, 15, 12).getTime();
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };
const ratingArbitrary = fc.constantFrom(...RATINGS);
const stateArbitrary = fc.array(ratingArbitrary, { maxLength: 30 }).map(applyRatings);

function buildState(overrides = {}) {
  return {
    ease: 2.5,
    intervalDays: 4,
    repetitionCount: 3,
    lapseCount: 1,
    dueAt: NOW_MS,
    ...overrides,
  };
}

function applyRatings(ratings) {
  return ratings.reduce((state, rating) => scheduleReview(state, rating, NOW_MS), NEW_CARD_STATE);
}

it.each([
  ['again', { intervalDays: 1, ease: 2.3, repetitionCount: 0, lapseCount: 2 }, 16],
  ['hard', { intervalDays: 4.8, ease: 2.35, repetitionCount: 4, lapseCount: 1 }, 20],
  ['good', { intervalDays: 10, ease: 2.5, repetitionCount: 4, lapseCount: 1 }, 25],
  ['easy', { intervalDays: 13, ease: 2.65, repetitionCount: 4, lapseCount: 1 }, 28],
])('applies the %s rating to interval 4 and ease 2.5', (rating, expectedState, dayOfMonth) => {
  const dueAt = new Date(2027, 1, dayOfMonth).getTime();

  expect(scheduleReview(buildState(), rating, NOW_MS)).toEqual({ ...expectedState, dueAt });
});

it('gives a new card 1, 2, 3 or 4 days', () => {
  const dayCounts = RATINGS.map((rating) => getDaysUntilNextReview(NEW_CARD_STATE, rating));

  expect(dayCounts).toEqual([1, 2, 3, 4]);
});

it.each(['again', 'hard'])('stops ease at 1.3 on the %s rating', (rating) => {
  expect(scheduleReview(buildState({ ease: 1.35 }), rating, NOW_MS).ease).toBe(1.3);
});

it('adds no day for the floating-point error in 25 * 2.2', () => {
  const { dueAt } = scheduleReview(buildState({ intervalDays: 25, ease: 2.2 }), 'good', NOW_MS);

  expect(getCalendarDaysBetween(NOW_MS, dueAt)).toBe(55);
});

it('rounds an exact half of a hundredth up', () => {
  const state = buildState({ intervalDays: 1.3, ease: 1.45 });

  expect(scheduleReview(state, 'good', NOW_MS).intervalDays).toBe(1.89);
});

it('limits the interval to 36,500 days', () => {
  const { dueAt } = applyRatings(Array(500).fill('easy'));

  expect(getCalendarDaysBetween(NOW_MS, dueAt)).toBe(36_500);
});

it.each([
  ['again', '2027-03-27T23:30+02:00', '2027-03-28T00:00+02:00'],
  ['again', '2027-03-28T00:30+02:00', '2027-03-29T00:00+03:00'],
  ['good', '2027-03-20T23:30+02:00', '2027-03-30T00:00+03:00'],
  ['again', '2027-10-31T00:30+03:00', '2027-11-01T00:00+02:00'],
  ['good', '2027-10-25T00:30+03:00', '2027-11-04T00:00+02:00'],
])('across a clock change, schedules %s at %s for %s', (rating, now, expected) => {
  const { dueAt } = scheduleReview(buildState(), rating, Date.parse(now), 'Europe/Bucharest');

  expect(dueAt).toBe(Date.parse(expected));
});

describe('after any sequence of ratings', () => {
  it('keeps two decimals in ease and intervalDays', () => {
    const property = fc.property(stateArbitrary, ({ ease, intervalDays }) => {
      expect(`${ease} ${intervalDays}`).not.toMatch(/\.\d{3}/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never gives a better rating a shorter interval', () => {
    const property = fc.property(stateArbitrary, (state) => {
      const dayCounts = RATINGS.map((rating) => getDaysUntilNextReview(state, rating));

      expect(dayCounts).toEqual([...dayCounts].sort((first, second) => first - second));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['Europe/Bucharest', 'America/Los_Angeles', 'Asia/Kathmandu'])(
    'sets dueAt to the start of the previewed day in %s',
    (timeZone) => {
      const nowArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
      const property = fc.property(
        stateArbitrary,
        ratingArbitrary,
        nowArbitrary,
        (state, rating, nowMs) => {
          const { dueAt } = scheduleReview(state, rating, nowMs, timeZone);

          expect(getCalendarDaysBetween(nowMs, dueAt, timeZone)).toBe(
            getDaysUntilNextReview(state, rating),
          );
          expect(dueAt).toBe(getLocalDayStart(dueAt, 0, timeZone));
        },
      );

      fc.assert(property, PROPERTY_OPTIONS);
    },
  );
});
