import type { MathAnswer } from '../exercises/answerKeySchemas';

export type MathAnswerKind = MathAnswer['kind'];

export const MAX_MATH_INPUT_LENGTH = 200;

/** Why an input got no verdict. The interface has one hint for each reason. */
export type MathInputReason =
  | 'empty'
  | 'tooLong'
  | 'tooDeeplyNested'
  | 'unbalancedBrackets'
  | 'unknownSymbol'
  | 'unknownVariable'
  | 'incomplete'
  | 'missingOperator'
  | 'missingLogarithmBase'
  | 'undefinedValue'
  | 'unsolvedEquation'
  | 'invalidInterval'
  | 'wrongShape'
  | 'ambiguousComma'
  | 'ambiguousThousands'
  | 'ambiguousGrouping'
  | 'ambiguousExponent'
  | 'ambiguousAbbreviation'
  | 'ambiguousOrder'
  | 'differentUnit'
  | 'notSimplified'
  | 'invalidKey';

export const CONSTANT_NAMES = ['pi', 'e', 'i', 'inf'] as const;
export const TRIGONOMETRIC_FUNCTIONS = ['sin', 'cos', 'tg', 'ctg'] as const;
export const INVERSE_TRIGONOMETRIC_FUNCTIONS = ['arcsin', 'arccos', 'arctg', 'arcctg'] as const;

export const UNARY_OPERATORS = [
  ...TRIGONOMETRIC_FUNCTIONS,
  ...INVERSE_TRIGONOMETRIC_FUNCTIONS,
  'unaryMinus',
  'sqrt',
  'abs',
  'exp',
  'ln',
  'lg',
  'factorial',
  'degrees',
  'percent',
] as const;

/** The left operand of `root` is its index, and that of `log` is its base. */
export const BINARY_OPERATORS = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'pow',
  'root',
  'log',
] as const;

export type ConstantName = (typeof CONSTANT_NAMES)[number];
export type UnaryOperator = (typeof UNARY_OPERATORS)[number];
export type BinaryOperator = (typeof BINARY_OPERATORS)[number];

export interface UnaryExpression {
  type: 'unary';
  operator: UnaryOperator;
  operand: Expression;
}

export interface BinaryExpression {
  type: 'binary';
  operator: BinaryOperator;
  left: Expression;
  right: Expression;
}

export type Expression =
  /** `literal` has a decimal point, and may end with a repeating group: `0.1(6)`. */
  | { type: 'number'; literal: string; value: number }
  | { type: 'constant'; name: ConstantName }
  | { type: 'variable'; name: string }
  | UnaryExpression
  | BinaryExpression;

export interface Quantity {
  expression: Expression;
  unit?: string;
}

/** `p = 6/36 = 1/6` has the label `p`, the step `6/36` and the result `1/6`. */
export interface Chain {
  label?: string;
  steps: Quantity[];
  result: Quantity;
}

export interface Bound {
  expression: Expression;
  isClosed: boolean;
}

export type SetOperator = 'union' | 'intersection' | 'difference';

export type RealSet =
  | { type: 'reals' }
  | { type: 'interval'; lower: Bound; upper: Bound }
  | { type: 'points'; points: Expression[] }
  | { type: 'operation'; operator: SetOperator; left: RealSet; right: RealSet };

export type MathValue =
  | { kind: 'number'; chain: Chain }
  | { kind: 'expression'; chain: Chain }
  | { kind: 'solutionSet'; elements: Chain[] }
  | { kind: 'tuple'; elements: Chain[] }
  | { kind: 'interval'; set: RealSet }
  | { kind: 'matrix'; rows: Chain[][] };
