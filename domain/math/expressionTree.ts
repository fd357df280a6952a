import type { BinaryOperator, Expression, UnaryOperator } from './mathTypes';

export function isOneOf<Name extends string>(names: readonly Name[], name: string): name is Name {
  return (names as readonly string[]).includes(name);
}

export function hasOperator(
  expression: Expression,
  ...operators: (UnaryOperator | BinaryOperator)[]
): boolean {
  return 'operator' in expression && operators.includes(expression.operator);
}

/** Returns `expression` and all of its subexpressions. */
export function listNodes(expression: Expression): Expression[] {
  switch (expression.type) {
    case 'unary':
      return [expression, ...listNodes(expression.operand)];
    case 'binary':
      return [expression, ...listNodes(expression.left), ...listNodes(expression.right)];
    default:
      return [expression];
  }
}

/** Returns the distinct variable names of `expressions`, sorted. */
export function listVariables(...expressions: Expression[]): string[] {
  const names = expressions
    .flatMap(listNodes)
    .flatMap((node) => (node.type === 'variable' ? [node.name] : []));
  return [...new Set(names)].sort();
}

export function isConstant(expression: Expression): boolean {
  return listNodes(expression).every((node) => node.type !== 'variable');
}

export function isSum(expression: Expression): boolean {
  return hasOperator(expression, 'add', 'subtract');
}

/** Returns the terms of a sum, without their signs. */
export function listTerms(expression: Expression): Expression[] {
  if (expression.type === 'unary' && expression.operator === 'unaryMinus') {
    return listTerms(expression.operand);
  }
  if (expression.type !== 'binary' || !isSum(expression)) return [expression];
  return [...listTerms(expression.left), ...listTerms(expression.right)];
}
