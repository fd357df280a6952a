import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/exercises/DoubleTapGuard';

/** Presses a control once its `DoubleTapGuard` accepts touches. Requires fake timers. */
export async function pressAfterGuard(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  await act(async () => fireEvent.press(control));
}
