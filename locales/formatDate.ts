import { capitalizeText } from '@/domain/text/capitalizeText';

import { i18n } from './i18n';

const DATE_FORMATS = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthTime: { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  numericDayMonth: { day: '2-digit', month: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats `instantMs` in the app's language and the device's time zone, with an initial capital. */
export function formatDate(instantMs: number, format: keyof typeof DATE_FORMATS): string {
  const text = new Date(instantMs).toLocaleString(i18n.language, DATE_FORMATS[format]);
  return capitalizeText(text);
}
