import type { Chain, Expression, MathValue, Quantity, RealSet } from './mathTypes';

/** Returns the bounds and the isolated points that `set` is written with. */
export function listEndpoints(set: RealSet): Expression[] {
  switch (set.type) {
    case 'reals':
      return [];
    case 'interval':
      return [set.lower.expression, set.upper.expression];
    case 'points':
      return set.points;
    case 'operation':
      return [...listEndpoints(set.left), ...listEndpoints(set.right)];
  }
}

/** Returns every element, cell or endpoint of `value`. */
export function listChains(value: MathValue): Chain[] {
  switch (value.kind) {
    case 'number':
    case 'expression':
      return [value.chain];
    case 'solutionSet':
    case 'tuple':
      return value.elements;
    case 'interval':
      return listEndpoints(value.set).map((expression) => ({ steps: [], result: { expression } }));
    case 'matrix':
      return value.rows.flat();
  }
}

export function listLinks({ steps, result }: Chain): Quantity[] {
  return [...steps, result];
}

/** Returns the last link of every chain in `value`. */
export function listResults(value: MathValue): Expression[] {
  return listChains(value).map(({ result }) => result.expression);
}
