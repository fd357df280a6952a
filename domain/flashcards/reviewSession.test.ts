import fc from 'fast-check';

import { buildReviewCard } from '@/test/flashcardBuilders';

import {
  advanceSession,
  countSteps,
  createSession,
  getCurrentStep,
  REPEAT_DELAY_STEPS,
} from './reviewSession';
import { RATINGS } from './scheduleReview';

const CARDS = Array.from({ length: 30 }, (_, index) => buildReviewCard(`card-${index}`));

/** Returns every step of a session that receives `ratings`, and `good` after them. */
function runSession(cards, ratings) {
  const steps = [];
  let session = createSession(cards);
  for (let step = getCurrentStep(session); step; step = getCurrentStep(session)) {
    const rating = ratings[steps.length] ?? 'good';
    session = advanceSession(session, rating);
    steps.push({ ...step, rating, session });
  }
  return steps;
}

function assertForAnyRatings(assertSteps) {
  const ratingArbitrary = fc.oneof(fc.constant('again'), fc.constantFrom(...RATINGS));
  const property = fc.property(
    fc.array(ratingArbitrary, { maxLength: 80, size: 'max' }),
    (ratings) => assertSteps(runSession(CARDS, ratings)),
  );
  fc.assert(property, { seed: 2027 });
}

it('repeats a card rated again after REPEAT_DELAY_STEPS other cards', () => {
  const steps = runSession(CARDS, ['again']);

  expect(steps[REPEAT_DELAY_STEPS + 1]).toMatchObject({ card: CARDS[0], isRepeat: true });
});

it('repeats a card at the end of a shorter queue', () => {
  const steps = runSession(CARDS.slice(0, 2), ['again']);

  expect(steps.map(({ card }) => card.id)).toEqual(['card-0', 'card-1', 'card-0']);
});

it('counts only the first rating of each card', () => {
  const { session } = runSession(CARDS.slice(0, 2), ['again', 'easy', 'again']).at(-1);

  expect(session.ratingCounts).toEqual({ again: 1, hard: 0, good: 0, easy: 1 });
});

it('does not copy the queue', () => {
  expect(advanceSession(createSession(CARDS), 'again').cards).toBe(CARDS);
});

it('schedules each card exactly once', () => {
  assertForAnyRatings((steps) => {
    expect(steps.filter(({ isRepeat }) => !isRepeat).map(({ card }) => card)).toEqual(CARDS);
  });
});

it('never ends with again as the last rating of a card', () => {
  assertForAnyRatings((steps) => {
    const lastRatings = new Map(steps.map(({ card, rating }) => [card.id, rating]));

    expect([...lastRatings.values()]).not.toContain('again');
  });
});

it('includes repeats in the step count', () => {
  assertForAnyRatings((steps) => {
    expect(countSteps(steps.at(-2).session)).toBe(steps.length);
  });
});

it('bounds the pending repeats when every rating is again', () => {
  const steps = runSession(CARDS, Array(100).fill('again'));

  const repeatCounts = steps.map(({ session }) => session.repeats.length);
  expect(Math.max(...repeatCounts)).toBe(REPEAT_DELAY_STEPS + 1);
});
