import { normalizeTypography } from '../text/normalizeText';
import type { NumberAnswer } from './questionTypes';

const ROUNDING_ERROR = 1e-9;
const UNIT_PATTERNS = {
  '°C': /(?:[°º˚o] ?c?|℃|c|(?:de )?grade?(?: c| celsius)?)$/,
  mm: /(?:mm|(?:de )?milimetri|l\/m[p2²])(?:\/an)?$/,
};
const NUMBER_PATTERN = /^[+-]?\d+(?:[.,]\d{1,2})?$/;
const GROUPED_NUMBER_PATTERN = /^[1-9][. ]\d{3}(?:,\d{1,2})?$/;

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
