import { formatMathValue } from './formatMathValue';
import type { MathAnswerKind } from './mathTypes';
import { parseMathInput } from './parseMathInput';

/** Returns the TeX of how the checker reads `input`, or null when it is unparseable. */
export function formatMathInput(input: string, kind: MathAnswerKind, unit?: string): string | null {
  const result = parseMathInput(input, kind, unit);
  return result.status === 'parsed' ? formatMathValue(result.value) : null;
}
