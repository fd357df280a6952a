import { MONTH_NAMES } from './climate';
import type { Station } from './questionTypes';

/** Every climogram has the same temperature axis, so that their curves can be compared. */
export const AXIS_SECTION_COUNT = 8;
export const MIN_AXIS_TEMPERATURE_C = -10;
export const TEMPERATURE_STEP_C = 5;
const PRECIPITATION_STEP_MM = 20;

const MONTH_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
/** In a narrower column, VII and VIII touch. */
const MIN_NUMERAL_COLUMN_WIDTH_PX = 20;

/** Returns Roman numerals, or the months' initials where numerals do not fit. */
export function listMonthLabels(plotWidthPx: number): string[] {
  if (plotWidthPx / MONTH_NAMES.length >= MIN_NUMERAL_COLUMN_WIDTH_PX) return MONTH_NUMERALS;
  return MONTH_NAMES.map((month) => month.charAt(0).toUpperCase());
}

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
