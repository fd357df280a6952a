import { evaluateExpression } from './evaluateExpression';
import { isConstant } from './expressionTree';
import { MathInputError } from './MathInputError';
import type { Quantity } from './mathTypes';
import { parseExpression } from './parseExpression';
import { splitUnit } from './units';

export const E_NOTATION_PATTERN = /(\d+(?:[.,]\d+)?)e([-+]?\d+)/gi;
/** `2e-1` is a usual value of an integral, unlike `1e-3`, `3e8` and `1.6e-19`. */
const EULER_PRODUCT_PATTERN = /^(?!1e)\d+e[-+]\d$/;
const LETTER_TIMES_PATTERN = /(\d) ?x ?(?=\d)/gi;

/** Returns whether `text` has a term such as `2e-1` that is read with Euler's number. */
export function hasEulerProduct(text: string): boolean {
  return text.match(E_NOTATION_PATTERN)?.some((term) => EULER_PRODUCT_PATTERN.test(term)) ?? false;
}

/** Parses a defined constant with an optional unit. Throws a MathInputError. */
export function parseQuantity(text: string, expectedUnit?: string): Quantity {
  const { valueText, unit } = splitUnit(text, expectedUnit);
  const isMeasurement = (unit ?? expectedUnit) !== undefined;
  const expression = parseExpression(
    valueText
      .replace(LETTER_TIMES_PATTERN, '$1*')
      .replace(E_NOTATION_PATTERN, (term, mantissa: string, exponent: string) =>
        !isMeasurement && EULER_PRODUCT_PATTERN.test(term) ? term : `(${mantissa}*10^${exponent})`,
      ),
  );
  if (!isConstant(expression)) throw new MathInputError('unknownSymbol');
  if (Number.isNaN(evaluateExpression(expression).re)) throw new MathInputError('undefinedValue');
  return { expression, unit };
}
