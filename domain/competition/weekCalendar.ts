import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { createLocalDate, getLocalDayKey } from '../time/localDays';

const TIME_ZONE = 'Europe/Bucharest';

export type CalendarWeek = {
  /** The ISO week, such as `2027-W07`. */
  weekId: string;
  /** Grows by 1 each week, also across years. */
  weekIndex: number;
  firstDate: string;
  lastDate: string;
  startsAt: number;
  /** The first instant of the next week. */
  endsAt: number;
};

/** Returns the competition week that is `weekOffset` weeks after the one containing `instantMs`. */
export function getCalendarWeek(instantMs: number, weekOffset = 0): CalendarWeek {
  const monday = addWeeks(startOfISOWeek(createLocalDate(instantMs, TIME_ZONE)), weekOffset);
  const startsAt = monday.getTime();
  const endsAt = addWeeks(monday, 1).getTime();
  return {
    weekId: format(monday, "RRRR-'W'II"),
    weekIndex: Math.floor(startsAt / millisecondsInWeek),
    firstDate: getLocalDayKey(startsAt, TIME_ZONE),
    lastDate: getLocalDayKey(endsAt - 1, TIME_ZONE),
    startsAt,
    endsAt,
  };
}
