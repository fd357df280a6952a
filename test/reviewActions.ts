import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/hooks/flashcards/useDoubleTapGuard';

import { pressButton } from './renderApp';

/** Presses a button in Review and lets the double-tap guard expire. Requires fake timers. */
export async function pressReviewButton(name: string | RegExp) {
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
}

export async function rateCurrentCard(ratingName: string | RegExp) {
  await pressReviewButton('Arată răspunsul');
  await pressReviewButton(ratingName);
}
