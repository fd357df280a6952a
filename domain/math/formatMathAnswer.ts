import type { MathAnswer } from '../exercises/answerKeySchemas';
import { formatMathInput } from './formatMathInput';
import { formatUnit } from './formatMathValue';
import { normalizeNotation } from './normalizeNotation';

/** Returns the TeX of the key with its unit. Throws for a key that `content:check` rejects. */
export function formatMathAnswer({ kind, value, unit }: MathAnswer): string {
  const tex = formatMathInput(value, kind, unit);
  if (tex === null) throw new SyntaxError(`value is not a valid ${kind}, received "${value}"`);
  return unit ? tex + formatUnit(normalizeNotation(unit)) : tex;
}
