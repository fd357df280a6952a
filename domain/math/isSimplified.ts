import { areNumbersEqual } from './compareNumbers';
import { isFiniteValue } from './complex';
import { evaluateExpression } from './evaluateExpression';
import { isSum, listNodes, listTerms } from './expressionTree';
import { formatExpression } from './formatExpression';
import { isReducible } from './isReducible';
import type { Expression, MathValue } from './mathTypes';
import { listChains, listResults } from './mathValue';

/** A form with brackets, such as (x² - 1)/(x - 1), is final only up to this size over its key. */
const MAX_NODE_COUNT_RATIO = 2;

function areAllInKey(expressions: Expression[], expected: MathValue, tolerance?: number): boolean {
  const expectedValues = listResults(expected).map((result) => evaluateExpression(result));
  return expressions
    .map((expression) => evaluateExpression(expression))
    .filter(isFiniteValue)
    .every((value) =>
      expectedValues.some((expectedValue) => areNumbersEqual(value, expectedValue, tolerance)),
    );
}

/** Returns whether `actual`, which equals `expected` in value, is written in a final form. */
export function isSimplified(actual: MathValue, expected: MathValue, tolerance?: number): boolean {
  const results = listResults(actual);
  const nodes = results.flatMap(listNodes);
  const expectedNodes = listResults(expected).flatMap(listNodes);

  const isExpanded = !results.flatMap(listTerms).flatMap(listNodes).some(isSum);
  const isLong = nodes.length > MAX_NODE_COUNT_RATIO * expectedNodes.length;
  if (actual.kind === 'expression' && isLong && !isExpanded) return false;

  // [1, 3] ∪ [2, 5] has endpoints that its result lacks.
  if (actual.kind === 'interval' && !areAllInKey(results, expected, tolerance)) return false;

  // 30° is still to be converted when the key is π/6.
  const degreeValues = listChains(actual).flatMap(({ result }) =>
    result.unit === '°' ? [result.expression] : [],
  );
  if (!areAllInKey(degreeValues, expected, tolerance)) return false;

  // What the key itself leaves uncomputed, such as 2^100, is final.
  const expectedForms = new Set(expectedNodes.map(formatExpression));
  return nodes.every((node) => !isReducible(node) || expectedForms.has(formatExpression(node)));
}
