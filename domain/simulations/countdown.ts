import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

/** Returns the whole seconds from `nowMs` to `deadlineAt`, rounded up, or 0 after the deadline. */
export function getRemainingSeconds(deadlineAt: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineAt - nowMs) / millisecondsInSecond));
}

export function splitDuration(totalSeconds: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  return {
    hours: Math.floor(totalSeconds / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

/** Formats `totalSeconds` as `2:14:08`. */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
