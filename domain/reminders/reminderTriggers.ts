import { setHours } from 'date-fns/setHours';

import { UNLOCK_HOUR } from '../geography/dailyTestStatus';
import { getDaysUntilDue } from '../time/dueDays';
import { createLocalDate, getLocalDayStart } from '../time/localDays';

/** `hour` is local time. `weekday` counts from Sunday, which is 1. */
export type ReminderTrigger =
  | { repeat: 'daily'; hour: number }
  | { repeat: 'weekly'; weekday: number; hour: number }
  | { repeat: 'never'; triggerAt: number };

export const DAILY_TEST_TRIGGER = { repeat: 'daily', hour: UNLOCK_HOUR } as const;

/** Monday after school. By that local hour, the week has opened in every time zone. */
export const COMPETITION_TRIGGER = { repeat: 'weekly', weekday: 2, hour: 16 } as const;

/** Well below the 64 pending notifications that iOS keeps for an app. */
const DUE_CARDS_DAY_COUNT = 14;

/** Returns one future trigger at `hour` for each day from the first on which a card is due. */
export function createDueCardTriggers(
  schedules: readonly { dueAt: number }[],
  hour: number,
  nowMs: number,
  timeZone?: string,
): ReminderTrigger[] {
  if (schedules.length === 0) return [];
  const firstDueAt = schedules.reduce((minimum, { dueAt }) => Math.min(minimum, dueAt), Infinity);
  const todayStartMs = getLocalDayStart(nowMs, 0, timeZone);
  const firstDayOffset = Math.max(0, getDaysUntilDue(firstDueAt, todayStartMs));

  return Array.from({ length: DUE_CARDS_DAY_COUNT }, (_, dayIndex) => {
    const dayStartMs = getLocalDayStart(nowMs, firstDayOffset + dayIndex, timeZone);
    const triggerAt = setHours(createLocalDate(dayStartMs, timeZone), hour).getTime();
    return { repeat: 'never', triggerAt } as const;
  }).filter(({ triggerAt }) => triggerAt > nowMs);
}
