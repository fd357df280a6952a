import { normalizeTypography } from '../text/normalizeText';
import type { NumberAnswer, Station } from './questionTypes';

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

/** Every climogram has the same temperature axis, so that their curves can be compared. */
export const AXIS_SECTION_COUNT = 8;
export const MIN_AXIS_TEMPERATURE_C = -10;
export const TEMPERATURE_STEP_C = 5;
const PRECIPITATION_STEP_MM = 20;

const ROUNDING_ERROR = 1e-9;
const UNIT_PATTERNS = {
  '°C': /(?:[°º˚o] ?c?|℃|c|(?:de )?grade?(?: c| celsius)?)$/,
  mm: /(?:mm|(?:de )?milimetri|l\/m[p2²])(?:\/an)?$/,
};
const NUMBER_PATTERN = /^[+-]?\d+(?:[.,]\d{1,2})?$/;
const GROUPED_NUMBER_PATTERN = /^[1-9][. ]\d{3}(?:,\d{1,2})?$/;

/** Returns the millimetres between two grid lines of an axis that fits all of `stations`. */
export function getPrecipitationStepMm(stations: readonly Station[]): number {
  const maxMm = Math.max(...stations.flatMap((station) => station.monthlyPrecipMm));
  return Math.ceil(maxMm / AXIS_SECTION_COUNT / PRECIPITATION_STEP_MM) * PRECIPITATION_STEP_MM;
}

/** Measures both series in grid sections above the month axis, so that none is negative. */
export function getPlotHeights(
  station: Station,
  precipitationStepMm: number,
): { barHeights: number[]; lineHeights: number[] } {
  return {
    barHeights: station.monthlyPrecipMm.map((valueMm) => valueMm / precipitationStepMm),
    lineHeights: station.monthlyTempC.map(
      (valueC) => (valueC - MIN_AXIS_TEMPERATURE_C) / TEMPERATURE_STEP_C,
    ),
  };
}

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

/** Returns the number in `input`, which may end with `unit`, or undefined for any other text. */
export function parseReading(input: string, unit: NumberAnswer['unit']): number | undefined {
  const text = normalizeTypography(input)
    .toLowerCase()
    .trim()
    .replace(/\.$/, '')
    .replace(UNIT_PATTERNS[unit], '')
    .replace(/^(?:minus|-) ?/, '-')
    .trim();
  const digits = GROUPED_NUMBER_PATTERN.test(text) ? text.replace(/[. ]/, '') : text;
  return NUMBER_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

export function getAcceptedRange({ value, tolerance, unit }: NumberAnswer): {
  min: number;
  max: number;
} {
  const min = value - tolerance;
  return { min: unit === 'mm' ? Math.max(0, min) : min, max: value + tolerance };
}

export function isReadingAccepted(reading: number, answer: NumberAnswer): boolean {
  const { min, max } = getAcceptedRange(answer);
  return reading >= min - ROUNDING_ERROR && reading <= max + ROUNDING_ERROR;
}
