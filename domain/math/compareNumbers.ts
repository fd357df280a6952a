import type { MathAnswer } from '../exercises/answerKeySchemas';
import { getDistance, getModulus, isFiniteValue, type Complex } from './complex';
import { evaluateExpression } from './evaluateExpression';
import { listNodes } from './expressionTree';
import type { Expression, Quantity } from './mathTypes';

const RELATIVE_TOLERANCE = 1e-12;
/** Below this magnitude, rounding errors cannot turn one integer into another. */
const MAX_EXACT_INTEGER = 1e14;
/** A decimal with more significant digits could round a key to within RELATIVE_TOLERANCE. */
const MAX_DECIMAL_DIGIT_COUNT = 10;

function isExactInteger({ re, im }: Complex): boolean {
  return im === 0 && Number.isInteger(re) && Math.abs(re) < MAX_EXACT_INTEGER;
}

/** Compares up to relative rounding error, plus the absolute `tolerance`. */
export function areNumbersEqual(left: Complex, right: Complex, tolerance = 0): boolean {
  if (!isFiniteValue(left) || !isFiniteValue(right)) return left.re === right.re;
  const isExact = isExactInteger(left) && isExactInteger(right);
  const roundingError = isExact
    ? 0
    : RELATIVE_TOLERANCE * Math.max(getModulus(left), getModulus(right));
  return getDistance(left, right) <= tolerance + roundingError;
}

/** Detects a decimal such as 0,3333333333333333, which a double cannot tell from 1/3. */
export function hasLongDecimal(expression: Expression): boolean {
  return listNodes(expression).some(
    (node) =>
      node.type === 'number' &&
      /\.\d+$/.test(node.literal) &&
      node.literal.replace('.', '').replace(/^0+|0+$/g, '').length > MAX_DECIMAL_DIGIT_COUNT,
  );
}

/** Returns what `quantity` may stand for. For a key without that unit, 25% is also 0.25. */
function listInterpretations(
  { expression, unit }: Quantity,
  expectedValue: Complex,
  answer: MathAnswer,
): Expression[] {
  if (unit === '°' && (!answer.unit || answer.unit === 'rad')) {
    const radians: Expression = { type: 'unary', operator: 'degrees', operand: expression };
    return answer.unit ? [radians] : [radians, expression];
  }
  if (unit === '%' && !answer.unit) {
    const fraction: Expression = { type: 'unary', operator: 'percent', operand: expression };
    // A key up to 1 is a ratio, so 0,25% is not 0.25. A larger key may count percent.
    return getModulus(expectedValue) <= 1 ? [fraction] : [fraction, expression];
  }
  return [expression];
}

export function isQuantityEqual(
  quantity: Quantity,
  expected: Expression,
  answer: MathAnswer,
): boolean {
  const expectedValue = evaluateExpression(expected);
  return listInterpretations(quantity, expectedValue, answer).some((expression) =>
    areNumbersEqual(evaluateExpression(expression), expectedValue, answer.tolerance),
  );
}
