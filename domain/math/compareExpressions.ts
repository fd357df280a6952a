import { areNumbersEqual } from './compareNumbers';
import { getDistance, getModulus, isFiniteValue } from './complex';
import { evaluateExpression } from './evaluateExpression';
import { listVariables } from './expressionTree';
import type { Expression } from './mathTypes';

/**
 * Both signs, with two points or more in the usual narrow domains, such as (0, 1) and (2, 3).
 * The integers serve n! and (-1)^n. The count is prime, so that every stride visits every point.
 */
const SAMPLE_POINTS = [
  0.137, -0.291, 1.193, 2, -1.371, 0.419, 2.317, -2.713, 3, 0.683, 5.903, -0.767, 1.571, 4, -4.337,
  3.413, 0.877, -7.219, 5, 2.771, 11.311, -1.823, 1.847, 6, 3.739, -12.107, 17.929, 7.681, 4.621,
];
const MIN_COMMON_POINT_COUNT = 2;
/** Looser than for numbers, because an expanded polynomial loses digits to cancellation. */
const RELATIVE_TOLERANCE = 1e-11;

/** Gives each variable the sample points in another order, so that x - y differs from y - x. */
function createScope(variables: string[], sampleIndex: number): Map<string, number> {
  return new Map(
    variables.map((name, variableIndex) => {
      const pointIndex = (sampleIndex * (variableIndex + 1) + variableIndex) % SAMPLE_POINTS.length;
      return [name, SAMPLE_POINTS[pointIndex] ?? NaN];
    }),
  );
}

/** Compares two expressions at the fixed sample points where both are defined. */
export function areExpressionsEqual(actual: Expression, expected: Expression): boolean {
  const variables = listVariables(actual, expected);
  if (variables.length === 0) {
    return areNumbersEqual(evaluateExpression(actual), evaluateExpression(expected));
  }

  const samples = SAMPLE_POINTS.flatMap((_point, sampleIndex) => {
    const scope = createScope(variables, sampleIndex);
    const actualValue = evaluateExpression(actual, scope);
    const expectedValue = evaluateExpression(expected, scope);
    if (!isFiniteValue(actualValue) || !isFiniteValue(expectedValue)) return [];
    return [{ error: getDistance(actualValue, expectedValue), modulus: getModulus(expectedValue) }];
  });
  if (samples.length < MIN_COMMON_POINT_COUNT) return false;

  // Near a root of the key, the rounding error scales with its typical size, not with its value.
  const moduli = samples.map(({ modulus }) => modulus).sort((left, right) => left - right);
  const medianModulus = moduli[Math.floor(moduli.length / 2)] ?? 0;
  return samples.every(
    ({ error, modulus }) => error <= RELATIVE_TOLERANCE * Math.max(modulus, medianModulus),
  );
}
