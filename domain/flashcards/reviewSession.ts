import type { ReviewCard } from './flashcardTypes';
import type { Rating } from './scheduleReview';

/** The cards shown between an Again rating and its repeat. It also bounds `repeats.length`. */
export const REPEAT_DELAY_STEPS = 10;

export type RatingCounts = Record<Rating, number>;

/** Immutable. Every state shares `cards`, so a step takes the same time for any queue length. */
export type ReviewSession = {
  cards: readonly ReviewCard[];
  /** The index in `cards` of the first unrated card. */
  cardIndex: number;
  /** The number of finished steps, repeats included. */
  stepIndex: number;
  repeats: readonly { card: ReviewCard; dueStepIndex: number }[];
  /** Counts each card's first rating only. */
  ratingCounts: RatingCounts;
};

/** The rating of a repeat does not change the card's schedule. */
export type ReviewStep = { card: ReviewCard; isRepeat: boolean };

export function createSession(cards: readonly ReviewCard[]): ReviewSession {
  const ratingCounts = { again: 0, hard: 0, good: 0, easy: 0 };
  return { cards, cardIndex: 0, stepIndex: 0, repeats: [], ratingCounts };
}

/** Returns null when the session is finished. */
export function getCurrentStep(session: ReviewSession): ReviewStep | null {
  const card = session.cards[session.cardIndex];
  const [repeat] = session.repeats;
  if (repeat && (!card || repeat.dueStepIndex <= session.stepIndex)) {
    return { card: repeat.card, isRepeat: true };
  }
  return card ? { card, isRepeat: false } : null;
}

/** Returns the number of finished and remaining steps. Each Again rating adds one. */
export function countSteps({ cards, cardIndex, stepIndex, repeats }: ReviewSession): number {
  return stepIndex + (cards.length - cardIndex) + repeats.length;
}

/** Returns the session after its current step receives `rating`. */
export function advanceSession(session: ReviewSession, rating: Rating): ReviewSession {
  const step = getCurrentStep(session);
  if (!step) return session;

  const stepIndex = session.stepIndex + 1;
  const repeats = step.isRepeat ? session.repeats.slice(1) : [...session.repeats];
  if (rating === 'again') {
    repeats.push({ card: step.card, dueStepIndex: stepIndex + REPEAT_DELAY_STEPS });
  }
  if (step.isRepeat) return { ...session, stepIndex, repeats };

  const ratingCounts = { ...session.ratingCounts, [rating]: session.ratingCounts[rating] + 1 };
  return { ...session, cardIndex: session.cardIndex + 1, stepIndex, repeats, ratingCounts };
}
