import { getLocalDayStart } from '../time/localDays';

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;

export type Rating = (typeof RATINGS)[number];

type SchedulingState = {
  ease: number;
  intervalDays: number;
  repetitionCount: number;
  lapseCount: number;
};

export const NEW_CARD_STATE: SchedulingState = {
  ease: 2.5,
  intervalDays: 1,
  repetitionCount: 0,
  lapseCount: 0,
};

const MIN_EASE = 1.3;
const EASE_CHANGES: Record<Rating, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const LAPSE_INTERVAL_DAYS = 1;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
/** Intervals grow exponentially, so without a limit `dueAt` would leave the range of `Date`. */
const MAX_INTERVAL_DAYS = 36_500;

function roundToHundredths(value: number): number {
  // `toFixed` removes the binary error that would make an exact half, such as 1.005, round down.
  return Math.round(Number((value * 100).toFixed(4))) / 100;
}

function calculateRawInterval({ intervalDays, ease }: SchedulingState, rating: Rating): number {
  switch (rating) {
    case 'again':
      return LAPSE_INTERVAL_DAYS;
    case 'hard':
      return intervalDays * HARD_MULTIPLIER;
    case 'good':
      return intervalDays * ease;
    case 'easy':
      return intervalDays * ease * EASY_MULTIPLIER;
  }
}

function getNextIntervalDays(state: SchedulingState, rating: Rating): number {
  return roundToHundredths(Math.min(calculateRawInterval(state, rating), MAX_INTERVAL_DAYS));
}

/** Returns the calendar days from a rating to the `dueAt` that `scheduleReview` sets. */
export function getDaysUntilNextReview(state: SchedulingState, rating: Rating): number {
  return Math.ceil(getNextIntervalDays(state, rating));
}

/** Applies SM-2. `timeZone` is an IANA name, and defaults to the device's time zone. */
export function scheduleReview(
  state: SchedulingState & { dueAt?: number },
  rating: Rating,
  nowMs: number,
  timeZone?: string,
): SchedulingState & { dueAt: number } {
  const isLapse = rating === 'again';
  return {
    ease: Math.max(MIN_EASE, roundToHundredths(state.ease + EASE_CHANGES[rating])),
    intervalDays: getNextIntervalDays(state, rating),
    repetitionCount: isLapse ? 0 : state.repetitionCount + 1,
    lapseCount: isLapse ? state.lapseCount + 1 : state.lapseCount,
    dueAt: getLocalDayStart(nowMs, getDaysUntilNextReview(state, rating), timeZone),
  };
}
