import type {
  ConstantNode,
  FunctionNode,
  MathNode,
  OperatorNode,
  ParenthesisNode,
  SymbolNode,
} from 'mathjs';

import { listBracketDepths } from './brackets';
import { isOneOf } from './expressionTree';
import { MathInputError } from './MathInputError';
import { BINARY_OPERATORS, CONSTANT_NAMES, UNARY_OPERATORS, type Expression } from './mathTypes';
import { tokenizeExpression } from './tokenizeExpression';
import { translateTokens } from './translateTokens';

/** mathjs uses about 30 stack frames for each level of brackets. */
const MAX_BRACKET_DEPTH = 24;
const REPEATING_DECIMAL_PATTERN = /^(\d+)\.(\d*)\((\d+)\)$/;

/** Evaluates the mathjs bundle at the first call, which most sessions never make. */
function loadParser(): typeof import('../../generated/vendor/mathParser') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make grading asynchronous.
  return require('../../generated/vendor/mathParser');
}

function getLiteralValue(literal: string): number {
  const match = REPEATING_DECIMAL_PATTERN.exec(literal);
  if (!match) return Number(literal);
  const [, integerDigits, fixedDigits = '', repeatingDigits = ''] = match;
  const denominator = (10 ** repeatingDigits.length - 1) * 10 ** fixedDigits.length;
  return Number(`${integerDigits}.${fixedDigits}`) + Number(repeatingDigits) / denominator;
}

function convertOperation(operator: string, operandNodes: MathNode[]): Expression {
  const [left, right] = operandNodes.map(convertNode);
  if (left && right && isOneOf(BINARY_OPERATORS, operator)) {
    return { type: 'binary', operator, left, right };
  }
  if (left && isOneOf(UNARY_OPERATORS, operator)) return { type: 'unary', operator, operand: left };
  if (left && operator === 'unaryPlus') return left;
  throw new MathInputError('unknownSymbol');
}

/** Converts the allow-listed node types and operators, and rejects all others. */
function convertNode(node: MathNode): Expression {
  switch (node.type) {
    case 'ConstantNode': {
      const literal = String((node as ConstantNode).value);
      return { type: 'number', literal, value: getLiteralValue(literal) };
    }
    case 'SymbolNode': {
      const { name } = node as SymbolNode;
      return isOneOf(CONSTANT_NAMES, name)
        ? { type: 'constant', name }
        : { type: 'variable', name };
    }
    case 'ParenthesisNode':
      return convertNode((node as ParenthesisNode).content);
    case 'OperatorNode': {
      const { fn, args } = node as OperatorNode;
      return convertOperation(fn, args);
    }
    case 'FunctionNode': {
      const { fn, args } = node as FunctionNode;
      return convertOperation(fn.name, args);
    }
    default:
      throw new MathInputError('unknownSymbol');
  }
}

/** Parses one expression in normalized notation. Throws a MathInputError. */
export function parseExpression(text: string): Expression {
  const source = translateTokens(tokenizeExpression(text));
  if (listBracketDepths(source).some((depth) => depth > MAX_BRACKET_DEPTH)) {
    throw new MathInputError('tooDeeplyNested');
  }
  try {
    return convertNode(loadParser().parseSource(source));
  } catch (error) {
    throw error instanceof SyntaxError ? new MathInputError('incomplete') : error;
  }
}
