import { sumBy } from '../numbers/sumBy';
import type { Size } from './mapTypes';

export const LABEL_LINE_HEIGHT_PX = 14;
/** Up to 12 characters that end with a word or a hyphen, or else one long word. */
const LINE_PATTERN = /\S.{0,11}(?:-|(?= |$))|\S+/g;

/** Approximates Poppins Medium at the caption size. */
function getCharacterWidthPx(character: string): number {
  if ('fiîIjlrtț '.includes(character)) return 4;
  return 'mM'.includes(character) ? 12 : 7.7;
}

/** Breaks `name` into lines, and estimates their size in pixels with `padding` on each side. */
export function wrapLabel(
  name: string,
  padding: { x: number; y: number },
): { lines: string[]; size: Size } {
  const lines = name.match(LINE_PATTERN) ?? [];
  const textWidth = Math.max(...lines.map((line) => sumBy([...line], getCharacterWidthPx)));
  const textHeight = lines.length * LABEL_LINE_HEIGHT_PX;
  return { lines, size: { width: textWidth + 2 * padding.x, height: textHeight + 2 * padding.y } };
}
