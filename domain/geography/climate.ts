import type { Station } from './questionTypes';

export const MONTH_NAMES = [
  'ianuarie',
  'februarie',
  'martie',
  'aprilie',
  'mai',
  'iunie',
  'iulie',
  'august',
  'septembrie',
  'octombrie',
  'noiembrie',
  'decembrie',
];

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Formats `value` with a decimal comma and at most one decimal. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 10) / 10)
    .replace('.', ',')
    .replace('-', '−');
}

export function formatQuantity(value: number, unit: string): string {
  return `${formatNumber(value)}\u00A0${unit}`;
}

export function listMonthlyValues(
  station: Station,
): Record<'month' | 'temperature' | 'precipitation', string>[] {
  return MONTH_NAMES.map((month, index) => ({
    month,
    temperature: formatQuantity(station.monthlyTempC[index] ?? NaN, '°C'),
    precipitation: formatQuantity(station.monthlyPrecipMm[index] ?? NaN, 'mm'),
  }));
}
