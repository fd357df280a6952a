import {
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';

/** Returns the whole seconds from `nowMs` to `deadlineAt`, rounded up, or 0 after the deadline. */
export function getRemainingSeconds(deadlineAt: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineAt - nowMs) / millisecondsInSecond));
}

function splitDuration(totalSeconds: number): {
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

/** Formats `durationMs` as `2 h 41 min`, rounded up to at least one minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / millisecondsInMinute));
  const { hours, minutes } = splitDuration(totalMinutes * secondsInMinute);
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
