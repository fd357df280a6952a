import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

/** `timeZone` is an IANA name. Without it, the device's time zone applies. */
export function createLocalDate(instantMs: number, timeZone?: string): Date {
  return timeZone === undefined ? new Date(instantMs) : new TZDate(instantMs, timeZone);
}

/** Returns the first instant of the local day `dayOffset` calendar days after `instantMs`. */
export function getLocalDayStart(instantMs: number, dayOffset = 0, timeZone?: string): number {
  // Adding days to 23:30 overshoots where a clock change skips that hour on the target day.
  const dayStart = startOfDay(createLocalDate(instantMs, timeZone));
  return startOfDay(addDays(dayStart, dayOffset)).getTime();
}

/** Returns the number of local midnights from `startMs` to `endMs`, negative if `endMs` is earlier. */
export function getCalendarDaysBetween(startMs: number, endMs: number, timeZone?: string): number {
  return differenceInCalendarDays(
    createLocalDate(endMs, timeZone),
    createLocalDate(startMs, timeZone),
  );
}

/** Returns the local date of `instantMs` as `YYYY-MM-DD`. */
export function getLocalDayKey(instantMs: number, timeZone?: string): string {
  return formatISO(createLocalDate(instantMs, timeZone), { representation: 'date' });
}
