import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';

import { getLocalDayKey, getLocalDayStart } from '../time/localDays';

const MONDAY_INDEX = 1;

/** Returns the distinct local dates of `instantsMs`, formatting only one instant per date. */
export function listDayKeys(instantsMs: readonly number[]): string[] {
  const dayKeys: string[] = [];
  let nextDayStartMs = -Infinity;
  for (const instantMs of Float64Array.from(instantsMs).sort()) {
    if (instantMs < nextDayStartMs) continue;
    dayKeys.push(getLocalDayKey(instantMs));
    nextDayStartMs = getLocalDayStart(instantMs, 1);
  }
  return dayKeys;
}

/** Counts the consecutive study days that end today, or yesterday while today has no study yet. */
export function countStreakDays(dayKeys: ReadonlySet<string>, todayStartMs: number): number {
  const isStudyDay = (daysAgo: number): boolean =>
    dayKeys.has(getLocalDayKey(getLocalDayStart(todayStartMs, -daysAgo)));
  let earlierDayCount = 0;
  while (isStudyDay(earlierDayCount + 1)) earlierDayCount += 1;
  return isStudyDay(0) ? earlierDayCount + 1 : earlierDayCount;
}

/** Returns the day starts of a month in rows from Monday to Sunday, with null outside the month. */
export function listMonthWeeks(monthStartMs: number): (number | null)[][] {
  const month = { start: monthStartMs, end: endOfMonth(monthStartMs) };
  return eachWeekOfInterval(month, { weekStartsOn: MONDAY_INDEX }).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) =>
      isSameMonth(day, monthStartMs) ? day.getTime() : null,
    ),
  );
}
