import {
  addComplex,
  createReal,
  divideComplex,
  getCosine,
  getModulus,
  getSine,
  isFiniteValue,
  multiplyComplex,
  negateComplex,
  raiseToPower,
  UNDEFINED_VALUE,
  type Complex,
} from './complex';
import { isConstant } from './expressionTree';
import type {
  BinaryOperator,
  ConstantName,
  Expression,
  UnaryExpression,
  UnaryOperator,
} from './mathTypes';

type Scope = ReadonlyMap<string, number>;

/** 171! overflows a double. */
const MAX_FACTORIAL_OPERAND = 170;

const CONSTANTS: Record<ConstantName, Complex> = {
  pi: createReal(Math.PI),
  e: createReal(Math.E),
  i: { re: 0, im: 1 },
  inf: createReal(Infinity),
};

function getFactorial(operand: number): number {
  if (!Number.isInteger(operand) || operand < 0 || operand > MAX_FACTORIAL_OPERAND) return NaN;
  return operand === 0 ? 1 : operand * getFactorial(operand - 1);
}

function getRoot(index: number, radicand: number): number {
  if (radicand < 0 && index % 2 === 1) return -getRoot(index, -radicand);
  return radicand ** (1 / index);
}

function restrictToReals(
  realFunction: (...operands: number[]) => number,
): (...operands: Complex[]) => Complex {
  return (...operands) =>
    operands.every(({ im }) => im === 0)
      ? createReal(realFunction(...operands.map(({ re }) => re)))
      : UNDEFINED_VALUE;
}

const UNARY_FUNCTIONS: Record<UnaryOperator, (operand: Complex) => Complex> = {
  unaryMinus: negateComplex,
  abs: (operand) => createReal(getModulus(operand)),
  exp: (operand) => raiseToPower(CONSTANTS.e, operand),
  sqrt: restrictToReals(Math.sqrt),
  ln: restrictToReals(Math.log),
  lg: restrictToReals(Math.log10),
  sin: restrictToReals(getSine),
  cos: restrictToReals(getCosine),
  tg: restrictToReals((angle) => getSine(angle) / getCosine(angle)),
  ctg: restrictToReals((angle) => getCosine(angle) / getSine(angle)),
  arcsin: restrictToReals(Math.asin),
  arccos: restrictToReals(Math.acos),
  arctg: restrictToReals(Math.atan),
  arcctg: restrictToReals((operand) => Math.PI / 2 - Math.atan(operand)),
  factorial: restrictToReals(getFactorial),
  degrees: restrictToReals((operand) => (operand * Math.PI) / 180),
  percent: restrictToReals((operand) => operand / 100),
};

const BINARY_FUNCTIONS: Record<BinaryOperator, (left: Complex, right: Complex) => Complex> = {
  add: addComplex,
  subtract: (left, right) => addComplex(left, negateComplex(right)),
  multiply: multiplyComplex,
  divide: divideComplex,
  pow: raiseToPower,
  root: restrictToReals(getRoot),
  log: restrictToReals((base, operand) => (base > 0 ? Math.log(operand) / Math.log(base) : NaN)),
};

function requireFinite(value: Complex): Complex {
  return isFiniteValue(value) ? value : UNDEFINED_VALUE;
}

function evaluateUnary({ operator, operand }: UnaryExpression, scope?: Scope): Complex {
  const value = evaluateExpression(operand, scope);
  if (operator === 'unaryMinus') return negateComplex(value);
  if (!isFiniteValue(value)) return UNDEFINED_VALUE;
  // √(-4) is 2i, but √x is a real function, which is undefined for x < 0.
  if (operator === 'sqrt' && value.re < 0 && value.im === 0 && isConstant(operand)) {
    return { re: 0, im: Math.sqrt(-value.re) };
  }
  return requireFinite(UNARY_FUNCTIONS[operator](value));
}

/**
 * Returns the value of `expression`, whose `re` is NaN where it is undefined. Only a typed ±∞ is
 * infinite: an overflow or a division by zero is undefined, so neither can equal an infinite key.
 */
export function evaluateExpression(expression: Expression, scope?: Scope): Complex {
  switch (expression.type) {
    case 'number':
      return createReal(expression.value);
    case 'constant':
      return CONSTANTS[expression.name];
    case 'variable':
      return createReal(scope?.get(expression.name) ?? NaN);
    case 'unary':
      return evaluateUnary(expression, scope);
    case 'binary': {
      const left = evaluateExpression(expression.left, scope);
      const right = evaluateExpression(expression.right, scope);
      if (!isFiniteValue(left) || !isFiniteValue(right)) return UNDEFINED_VALUE;
      return requireFinite(BINARY_FUNCTIONS[expression.operator](left, right));
    }
  }
}
