import { evaluateExpression } from './evaluateExpression';
import { hasOperator, isConstant, isOneOf, isSum, listNodes, listTerms } from './expressionTree';
import { formatExpression } from './formatExpression';
import {
  INVERSE_TRIGONOMETRIC_FUNCTIONS,
  TRIGONOMETRIC_FUNCTIONS,
  type BinaryExpression,
  type Expression,
  type UnaryExpression,
} from './mathTypes';

interface Factor {
  expression: Expression;
  isDivisor: boolean;
}

const MAX_TRIAL_DIVISOR = 1000;
const RATIONAL_TOLERANCE = 1e-14;

/** Returns whether `value` is a fraction with a denominator up to MAX_TRIAL_DIVISOR. */
function isRational(value: number): boolean {
  for (let denominator = 1; denominator <= MAX_TRIAL_DIVISOR; denominator += 1) {
    const numerator = Math.abs(value * denominator);
    if (Math.abs(numerator - Math.round(numerator)) <= RATIONAL_TOLERANCE * numerator) return true;
  }
  return false;
}

function hasRationalValue(expression: Expression): boolean {
  const { re, im } = evaluateExpression(expression);
  return Number.isFinite(re) && im === 0 && isRational(re);
}

function hasPowerDivisor(value: number, exponent: number): boolean {
  for (let base = 2; base <= MAX_TRIAL_DIVISOR; base += 1) {
    if (value % base ** exponent === 0) return true;
  }
  return false;
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

function hasDuplicates(keys: string[]): boolean {
  return new Set(keys).size < keys.length;
}

function isPowerOfTen(expression: Expression): boolean {
  return (
    expression.type === 'binary' &&
    expression.operator === 'pow' &&
    evaluateExpression(expression.left).re === 10 &&
    Number.isInteger(evaluateExpression(expression.right).re)
  );
}

function hasRootOrImaginaryUnit(expression: Expression): boolean {
  return listNodes(expression).some(
    (node) => hasOperator(node, 'sqrt', 'root') || (node.type === 'constant' && node.name === 'i'),
  );
}

/** Returns the factors of a product or quotient, without their signs. */
function listFactors(expression: Expression, isDivisor = false): Factor[] {
  if (expression.type === 'unary' && expression.operator === 'unaryMinus') {
    return listFactors(expression.operand, isDivisor);
  }
  if (expression.type !== 'binary' || !hasOperator(expression, 'multiply', 'divide')) {
    return [{ expression, isDivisor }];
  }
  const isRightDivisor = expression.operator === 'divide' ? !isDivisor : isDivisor;
  return [
    ...listFactors(expression.left, isDivisor),
    ...listFactors(expression.right, isRightDivisor),
  ];
}

function listSymbolicFactors(product: Expression): Factor[] {
  return listFactors(product).filter(
    ({ expression }) => expression.type !== 'number' && !isPowerOfTen(expression),
  );
}

/** Like terms, such as 2√3 and √3/2, have the same key. */
function getTermKey(term: Expression): string {
  return listSymbolicFactors(term)
    .map(({ expression, isDivisor }) => `${isDivisor ? '/' : '*'}${formatExpression(expression)}`)
    .sort()
    .join('');
}

/** True for 2(x - 1) and √2(√2 + 1), but not for a factored form such as (x - 1)(y - 1). */
function isMultipleOfSum(term: Expression): boolean {
  const factors = listSymbolicFactors(term);
  const hasSum = factors.some(({ expression, isDivisor }) => isSum(expression) && !isDivisor);
  return hasSum && (factors.length === 1 || isConstant(term));
}

function isSumReducible(sum: Expression): boolean {
  const terms = listTerms(sum);
  const hasZeroTerm = terms.some((term) => term.type === 'number' && term.value === 0);
  const hasBracketsToExpand = terms.some(isMultipleOfSum);
  return (
    hasZeroTerm ||
    hasBracketsToExpand ||
    hasDuplicates(terms.map(getTermKey)) ||
    hasRationalValue(sum)
  );
}

/** Returns whether numeric `factors` are anything but one number or one irreducible fraction. */
function canCombineNumbers(factors: Factor[]): boolean {
  const [first, second, third] = factors;
  if (!first || !second) return false;
  if (third || first.isDivisor === second.isDivisor) return true;
  const firstValue = evaluateExpression(first.expression).re;
  const secondValue = evaluateExpression(second.expression).re;
  if (!Number.isInteger(firstValue) || !Number.isInteger(secondValue)) return true;
  return getGreatestCommonDivisor(firstValue, secondValue) !== 1;
}

function getBaseKey({ expression }: Factor): string {
  const isPower = expression.type === 'binary' && expression.operator === 'pow';
  return formatExpression(isPower ? expression.left : expression);
}

function isProductReducible(product: Expression): boolean {
  const factors = listFactors(product);
  const numbers = factors.filter(({ expression }) => expression.type === 'number');
  const radicands = factors.flatMap(({ expression, isDivisor }) =>
    expression.type === 'unary' &&
    expression.operator === 'sqrt' &&
    expression.operand.type === 'number'
      ? [{ expression: expression.operand, isDivisor }]
      : [],
  );
  if (canCombineNumbers(numbers) || canCombineNumbers(radicands)) return true;
  if (numbers.some((factor) => factor.isDivisor && getBaseKey(factor) === '1')) return true;
  if (hasDuplicates(factors.filter((factor) => !numbers.includes(factor)).map(getBaseKey)))
    return true;

  // i(1 + i) is to be expanded, and 1/(√2 - 1) and 1/i are to be amplified by the conjugate.
  const algebraicFactors = factors.filter(
    ({ expression }) => isConstant(expression) && hasRootOrImaginaryUnit(expression),
  );
  const needsExpansion = algebraicFactors.some(({ expression, isDivisor }) =>
    isSum(expression)
      ? isDivisor || algebraicFactors.length > 1
      : isDivisor && evaluateExpression(expression).im !== 0,
  );
  return needsExpansion || (listSymbolicFactors(product).length > 0 && hasRationalValue(product));
}

function isPowerReducible(power: BinaryExpression): boolean {
  const exponent = evaluateExpression(power.right);
  if (exponent.im !== 0 || exponent.re === 0 || exponent.re === 1) return true;
  if (!isConstant(power) || isPowerOfTen(power)) return false;
  const isTranscendentalBase = power.left.type === 'constant' && power.left.name !== 'i';
  const isFinalBase = isTranscendentalBase || hasOperator(power.left, 'ln', 'lg', 'log');
  const isRoot = power.left.type === 'number' && !Number.isInteger(exponent.re);
  return !(isFinalBase || isRoot) || hasRationalValue(power);
}

function isUnaryReducible(expression: UnaryExpression): boolean {
  const { operator, operand } = expression;
  if (operator === 'unaryMinus') return hasOperator(operand, 'unaryMinus');
  if (!isConstant(operand)) return false;

  const { re, im } = evaluateExpression(expression);
  if (operator === 'abs' || im !== 0) return true;
  if (operator === 'sqrt' && hasPowerDivisor(evaluateExpression(operand).re, 2)) return true;
  if (operator === 'sqrt' && hasRootOrImaginaryUnit(operand)) return true;
  if (isOneOf(TRIGONOMETRIC_FUNCTIONS, operator)) {
    // The syllabus computes the exact values for the multiples of 15°.
    const multiple = evaluateExpression(operand).re / (Math.PI / 12);
    return isRational(re ** 2) || Number.isInteger(Number(multiple.toFixed(9)));
  }
  return isRational(isOneOf(INVERSE_TRIGONOMETRIC_FUNCTIONS, operator) ? re / Math.PI : re);
}

/** Returns whether the outermost operation of `expression` is a calculation still to be done. */
export function isReducible(expression: Expression): boolean {
  if (expression.type === 'unary') return isUnaryReducible(expression);
  if (expression.type !== 'binary') return false;
  switch (expression.operator) {
    case 'add':
    case 'subtract':
      return isSumReducible(expression);
    case 'multiply':
    case 'divide':
      return hasOperator(expression.right, 'unaryMinus') || isProductReducible(expression);
    case 'pow':
      return isPowerReducible(expression);
    case 'log':
      return hasRationalValue(expression);
    case 'root':
      return (
        hasRationalValue(expression) ||
        hasPowerDivisor(
          evaluateExpression(expression.right).re,
          evaluateExpression(expression.left).re,
        )
      );
  }
}
