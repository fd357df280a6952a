import { isOneOf } from './expressionTree';
import { MathInputError } from './MathInputError';
import { TRIGONOMETRIC_FUNCTIONS } from './mathTypes';
import type { Token } from './tokenizeExpression';

const MIN_WORD_LENGTH = 3;

/** Detects prose, as in "cred ca 2", whose letters are consecutive symbol tokens. */
function startsWithWord(tokens: readonly Token[]): boolean {
  return tokens.findIndex(({ type }) => type !== 'symbol') >= MIN_WORD_LENGTH;
}

// Each `read` function removes tokens from the front of `queue` and returns their mathjs source.

function skipOperator(queue: Token[], operator: string): boolean {
  const isNext = queue[0]?.type === 'operator' && queue[0].text === operator;
  if (isNext) queue.shift();
  return isNext;
}

function readPrimary(queue: Token[]): string {
  const token = queue.shift();
  switch (token?.type) {
    case 'number':
      // A string constant keeps the digits as typed, and a repeating group such as 0.(3).
      return `"${token.text}"`;
    case 'symbol':
      return token.text;
    case 'group':
      return `${token.text === '|' ? 'abs' : ''}(${translateTokens(token.tokens)})`;
    case 'function':
      return readCall(token.text, queue);
    default:
      throw new MathInputError('incomplete');
  }
}

function readOperand(queue: Token[]): string {
  if (skipOperator(queue, '-')) return `-${readOperand(queue)}`;
  let source = readPrimary(queue);
  while (queue[0]?.type === 'postfix') {
    source = `${queue[0].text}(${source})`;
    queue.shift();
  }
  return source;
}

function readPower(queue: Token[]): string {
  const base = readOperand(queue);
  return skipOperator(queue, '^') ? `${base}^${readPower(queue)}` : base;
}

/** Reads the base in `log_2 8` and `log2(8)`, or the index of a root. */
function readSubscript(queue: Token[]): string {
  const hasUnderscore = skipOperator(queue, '_');
  const [base, argument] = queue;
  const hasArgument = argument !== undefined && argument.type !== 'operator';
  if (!hasUnderscore && !(base?.type === 'number' && hasArgument)) {
    throw new MathInputError('missingLogarithmBase');
  }
  return readPrimary(queue);
}

/** Without brackets, a root takes one factor (`√3i`), and other functions also `2x` and `π/6`. */
function readArgument(functionName: string, queue: Token[]): string {
  const firstType = queue[0]?.type;
  if (firstType === 'group') return readPrimary(queue);

  let source = readPower(queue);
  if (functionName === 'sqrt' || functionName === 'root') return source;

  const hasCoefficient = firstType === 'number' || source === 'pi';
  if (hasCoefficient && queue[0]?.type === 'symbol' && !queue[0].isAfterSpace) {
    source += `*${readPower(queue)}`;
  }
  const isMultipleOfPi = isOneOf(TRIGONOMETRIC_FUNCTIONS, functionName) && source.endsWith('pi');
  return isMultipleOfPi && skipOperator(queue, '/') ? `${source}/${readOperand(queue)}` : source;
}

function readCall(functionName: string, queue: Token[]): string {
  const hasSubscript = functionName === 'log' || functionName === 'root';
  const subscript = hasSubscript ? `${readSubscript(queue)},` : '';
  const exponent = skipOperator(queue, '^') ? `^${readOperand(queue)}` : '';
  // sin^-1 x is arcsin x on a calculator and 1/sin x in a textbook.
  if (exponent.includes('-')) throw new MathInputError('ambiguousGrouping');
  return `(${functionName}(${subscript}${readArgument(functionName, queue)})${exponent})`;
}

/**
 * Writes `tokens` as mathjs source in which every product and function call is explicit.
 * Operator precedence is left to mathjs.
 */
export function translateTokens(tokens: readonly Token[]): string {
  const queue = [...tokens];
  let source = '';
  let previousType: Token['type'] = 'operator';

  for (let token = queue[0]; token; token = queue[0]) {
    if (token.type === 'operator') {
      if (token.text === '_') throw new MathInputError('unknownSymbol');
      source += token.text;
      queue.shift();
    } else if (previousType === 'operator') {
      source += readOperand(queue);
    } else if (token.type === 'number' && previousType !== 'group') {
      // "2 1/2" may be a mixed number, and "x2" may be a square.
      throw new MathInputError(startsWithWord(tokens) ? 'unknownSymbol' : 'missingOperator');
    } else {
      source += `*${readOperand(queue)}`;
    }
    previousType = token.type;
  }

  if (previousType === 'operator') throw new MathInputError('incomplete');
  return source;
}
