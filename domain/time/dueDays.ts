import { millisecondsInDay } from 'date-fns/constants';

/**
 * Returns the days from today to a due day. `dueAt` is a midnight of the time zone where it was
 * set, so rounding to the nearest day keeps its calendar date after travel or a clock change.
 */
export function getDaysUntilDue(dueAt: number, todayStartMs: number): number {
  return Math.floor((dueAt - todayStartMs) / millisecondsInDay + 0.5);
}

export function isDue(dueAt: number, todayStartMs: number): boolean {
  return getDaysUntilDue(dueAt, todayStartMs) <= 0;
}

export function isOverdue(dueAt: number, todayStartMs: number): boolean {
  return getDaysUntilDue(dueAt, todayStartMs) < 0;
}
