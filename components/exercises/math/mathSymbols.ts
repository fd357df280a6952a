import type { MathAnswerKind } from '@/domain/math/mathTypes';

export type MathSymbol = {
  /** The face of the button. */
  tex: string;
  /** Inserted before the cursor. */
  text: string;
  /** Inserted after the cursor, or after the selected text. */
  closingText?: string;
};

export const MATH_SYMBOLS = {
  squareRoot: { tex: '\\sqrt{x}', text: '√' },
  power: { tex: 'x^n', text: '^' },
  fraction: { tex: '/', text: '/' },
  parentheses: { tex: '(\\;)', text: '(', closingText: ')' },
  pi: { tex: '\\pi', text: 'π' },
  infinity: { tex: '\\infty', text: '∞' },
  plus: { tex: '+', text: '+' },
  minus: { tex: '-', text: '-' },
  separator: { tex: ';', text: '; ' },
  emptySet: { tex: '\\emptyset', text: '∅' },
  union: { tex: '\\cup', text: ' ∪ ' },
  difference: { tex: '\\setminus\\{\\,\\}', text: ' \\ {', closingText: '}' },
  reals: { tex: '\\mathbb{R}', text: 'ℝ' },
  leftOpen: { tex: '(', text: '(' },
  leftClosed: { tex: '[', text: '[' },
  rightClosed: { tex: ']', text: ']' },
  rightOpen: { tex: ')', text: ')' },
} satisfies Record<string, MathSymbol>;

/** A row has six buttons, which fit a phone at the minimum touch size. */
export const SYMBOL_ROWS_BY_KIND: Record<MathAnswerKind, (keyof typeof MATH_SYMBOLS)[][]> = {
  number: [['squareRoot', 'power', 'fraction', 'parentheses', 'pi', 'infinity']],
  expression: [['power', 'squareRoot', 'fraction', 'parentheses', 'plus', 'minus']],
  solutionSet: [['separator', 'minus', 'squareRoot', 'fraction', 'pi', 'emptySet']],
  tuple: [['separator', 'minus', 'squareRoot', 'fraction', 'parentheses', 'pi']],
  interval: [
    ['leftOpen', 'leftClosed', 'separator', 'rightClosed', 'rightOpen', 'union'],
    ['minus', 'infinity', 'squareRoot', 'fraction', 'reals', 'difference'],
  ],
  matrix: [['minus', 'fraction', 'squareRoot', 'power', 'parentheses', 'pi']],
};
