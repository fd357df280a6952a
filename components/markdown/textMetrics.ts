import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

import type { RenderedFormula } from './renderFormula';

/** Poppins' vertical metrics. */
const FONT_ASCENT_EM = 1.05;
const FONT_DESCENT_EM = 0.35;

/** The math font has a smaller x-height than Poppins, so formulas are set larger than the text. */
const FORMULA_SCALE = 1.15;

/** The line box of a text variant in points, with the system font scale applied. */
export type TextMetrics = {
  fontScale: number;
  fontSize: number;
  lineHeight: number;
  /** The space that `lineHeight` adds above the font's ascent, and again below its descent. */
  halfLeading: number;
  lineAscent: number;
  lineDepth: number;
};

export type FormulaSize = { width: number; height: number; depth: number };

export function useTextMetrics(variant: TextVariant): TextMetrics {
  const { fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALES[variant] ?? Infinity);
  const fontSize = TYPOGRAPHY[variant].fontSize * fontScale;
  const lineHeight = TYPOGRAPHY[variant].lineHeight * fontScale;
  const halfLeading = (lineHeight - (FONT_ASCENT_EM + FONT_DESCENT_EM) * fontSize) / 2;
  const lineAscent = FONT_ASCENT_EM * fontSize + halfLeading;
  const lineDepth = lineHeight - lineAscent;
  return { fontScale, fontSize, lineHeight, halfLeading, lineAscent, lineDepth };
}

/** Returns the size of `formula` in points, beside text of `metrics`. */
export function getFormulaSize(formula: RenderedFormula, metrics: TextMetrics): FormulaSize {
  const emSize = metrics.fontSize * FORMULA_SCALE;
  return {
    width: formula.width * emSize,
    height: formula.height * emSize,
    depth: formula.depth * emSize,
  };
}

/** Returns the points by which a formula on the baseline exceeds the line box; negative if less. */
export function getLineOverflow(
  size: FormulaSize,
  metrics: TextMetrics,
): { top: number; bottom: number } {
  return {
    top: size.height - size.depth - metrics.lineAscent,
    bottom: size.depth - metrics.lineDepth,
  };
}
