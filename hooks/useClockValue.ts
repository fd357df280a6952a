import { useSyncExternalStore } from 'react';

import { getLocalDayStart } from '@/domain/time/localDays';

import { useServices } from './useServices';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns a value derived from the clock, and re-renders only when that value changes.
 * `getValue` must round the time, to a second or more.
 */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => getValue(clock.getNowMs()));
}

/** Returns the first instant of the current local day. */
export function useTodayStartMs(): number {
  return useClockValue((nowMs) => getLocalDayStart(nowMs));
}
