import { areNumbersEqual } from './compareNumbers';
import { createReal } from './complex';
import { evaluateExpression } from './evaluateExpression';
import type { RealSet } from './mathTypes';
import { listEndpoints } from './mathValue';

function containsPoint(set: RealSet, point: number, tolerance?: number): boolean {
  switch (set.type) {
    case 'reals':
      return true;
    case 'points':
      return set.points.some((element) =>
        areNumbersEqual(evaluateExpression(element), createReal(point), tolerance),
      );
    case 'interval': {
      const lowerValue = evaluateExpression(set.lower.expression);
      const upperValue = evaluateExpression(set.upper.expression);
      if (areNumbersEqual(lowerValue, createReal(point), tolerance)) return set.lower.isClosed;
      if (areNumbersEqual(upperValue, createReal(point), tolerance)) return set.upper.isClosed;
      return lowerValue.re < point && point < upperValue.re;
    }
    case 'operation': {
      const isInLeft = containsPoint(set.left, point, tolerance);
      const isInRight = containsPoint(set.right, point, tolerance);
      if (set.operator === 'union') return isInLeft || isInRight;
      if (set.operator === 'intersection') return isInLeft && isInRight;
      return isInLeft && !isInRight;
    }
  }
}

/**
 * Membership changes only at an endpoint, so two sets are equal when they agree at every endpoint,
 * between each two consecutive endpoints, and beyond the outermost ones.
 */
export function areRealSetsEqual(actual: RealSet, expected: RealSet, tolerance?: number): boolean {
  const endpoints = [actual, expected]
    .flatMap(listEndpoints)
    .map((expression) => evaluateExpression(expression).re)
    .filter(Number.isFinite)
    .sort((left, right) => left - right);
  const midpoints = endpoints.map(
    (endpoint, index) => (endpoint + (endpoints[index + 1] ?? endpoint)) / 2,
  );
  return [-Number.MAX_VALUE, ...endpoints, ...midpoints, Number.MAX_VALUE].every(
    (point) =>
      containsPoint(actual, point, tolerance) === containsPoint(expected, point, tolerance),
  );
}
