import { useLayoutEffect, useRef, useState } from 'react';

/** Longer than the flip, and than Android's double-tap timeout of 300 ms. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;

type DoubleTapGuard = {
  isLocked: boolean;
  /** Runs `action` and sets the lock. Does nothing while the lock is set. */
  runGuarded: (action: () => void) => void;
};

/** Keeps the second tap of a double tap from the control that the first tap put in its position. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isLocked, setIsLocked] = useState(false);
  // Covers a second tap that arrives before the next render.
  const isLockedRef = useRef(false);

  // The timeout starts after the render, so that a slow render cannot use it up.
  useLayoutEffect(() => {
    if (!isLocked) return;
    const timeoutId = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timeoutId);
      isLockedRef.current = false;
    };
  }, [isLocked]);

  function runGuarded(action: () => void): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsLocked(true);
    action();
  }

  return { isLocked, runGuarded };
}
