import { hasBalancedBrackets } from './brackets';
import { MathInputError } from './MathInputError';
import {
  MAX_MATH_INPUT_LENGTH,
  type MathAnswerKind,
  type MathInputReason,
  type MathValue,
} from './mathTypes';
import { normalizeNotation } from './normalizeNotation';
import { parseConstantChain, parseExpressionChain } from './parseChain';
import { parseMatrix, parseSolutionSet, parseTuple, stripSetNotation } from './parseCollections';
import { parseRealSet } from './parseRealSet';

type ParseResult =
  { status: 'parsed'; value: MathValue } | { status: 'unparseable'; reason: MathInputReason };

function parseValue(text: string, kind: MathAnswerKind, expectedUnit?: string): MathValue {
  if (text === '') throw new MathInputError('empty');
  if (!hasBalancedBrackets(text)) throw new MathInputError('unbalancedBrackets');
  switch (kind) {
    case 'number':
      return { kind, chain: parseConstantChain(stripSetNotation(text), expectedUnit) };
    case 'expression':
      return { kind, chain: parseExpressionChain(text) };
    case 'solutionSet':
      return { kind, elements: parseSolutionSet(text, expectedUnit) };
    case 'tuple':
      return { kind, elements: parseTuple(text, expectedUnit) };
    case 'interval':
      return { kind, set: parseRealSet(text) };
    case 'matrix':
      return { kind, rows: parseMatrix(text) };
  }
}

/** Reads `input` as a value of `kind`. The reading never depends on the key's value. */
export function parseMathInput(input: string, kind: MathAnswerKind, unit?: string): ParseResult {
  if (input.length > MAX_MATH_INPUT_LENGTH) return { status: 'unparseable', reason: 'tooLong' };
  try {
    const value = parseValue(normalizeNotation(input), kind, unit && normalizeNotation(unit));
    return { status: 'parsed', value };
  } catch (error) {
    if (error instanceof MathInputError) return { status: 'unparseable', reason: error.reason };
    throw error;
  }
}
