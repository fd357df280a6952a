import { sumBy } from '@/domain/numbers/sumBy';

import { type Span, splitIntoLines } from './spans';
import { getFormulaSize, type TextMetrics } from './textMetrics';

/** Upper estimates of the advance widths in Poppins SemiBold. */
const CHARACTER_WIDTHS_EM = [
  { pattern: /[iîjlI.,:;'!\s]/, width: 0.3 },
  { pattern: /[frtț1()]/, width: 0.42 },
  { pattern: /[mwMW%]/, width: 1.05 },
  { pattern: /[A-ZĂÂȘȚ]/, width: 0.74 },
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.65;
const CODE_CHARACTER_WIDTH_EM = 0.6;

/** A cell may wrap to this many lines before its column widens, up to `MAX_WRAPPED_WIDTH_EM`. */
const TARGET_LINE_COUNT = 4;
const MAX_WRAPPED_WIDTH_EM = 11;

export type ColumnWidths = { minWidth: number; unwrappedWidth: number };

function estimateCharacterWidthEm(character: string): number {
  const characterClass = CHARACTER_WIDTHS_EM.find(({ pattern }) => pattern.test(character));
  return characterClass?.width ?? DEFAULT_CHARACTER_WIDTH_EM;
}

function estimateSpanWidth(span: Span, metrics: TextMetrics): number {
  if (span.type === 'formula') return getFormulaSize(span.formula, metrics).width;
  if (span.style === 'code') return span.text.length * CODE_CHARACTER_WIDTH_EM * metrics.fontSize;
  return sumBy(
    [...span.text],
    (character) => estimateCharacterWidthEm(character) * metrics.fontSize,
  );
}

/**
 * Estimates the content widths of the column with `cells`. React Native has no table layout, and
 * measuring the cells would take a second, visible layout pass.
 */
export function estimateColumnWidths(cells: readonly Span[][], metrics: TextMetrics): ColumnWidths {
  const estimateWidth = (spans: Span[]): number =>
    sumBy(spans, (span) => estimateSpanWidth(span, metrics));

  const words = cells.flatMap((spans) => splitIntoLines(spans).flat());
  const unwrappedWidth = Math.max(metrics.fontSize, ...cells.map(estimateWidth));
  const wrappedWidth = Math.min(
    unwrappedWidth / TARGET_LINE_COUNT,
    MAX_WRAPPED_WIDTH_EM * metrics.fontSize,
  );
  const minWidth = Math.ceil(Math.max(wrappedWidth, ...words.map(estimateWidth)));
  return { minWidth, unwrappedWidth };
}
