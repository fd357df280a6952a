import { isEnclosed, maskBrackets, splitTopLevel } from './brackets';
import { evaluateExpression } from './evaluateExpression';
import { MathInputError } from './MathInputError';
import type { Bound, Expression, RealSet, SetOperator } from './mathTypes';
import { parseSolutionSet, splitList } from './parseCollections';
import { parseQuantity } from './parseQuantity';

const INFINITY: Expression = { type: 'constant', name: 'inf' };
const NO_UPPER_BOUND: Bound = { expression: INFINITY, isClosed: false };
const NO_LOWER_BOUND: Bound = {
  expression: { type: 'unary', operator: 'unaryMinus', operand: INFINITY },
  isClosed: false,
};

/** `m ∈`, `D =`, `Im f =` or `A ∩ B =`, before a set. */
const LABEL_PATTERN = /^[a-z][\w ()∪∩\\-]*[=∈] ?(?=[([{∅r])/i;
const VARIABLE_PATTERN = /^(?![ei]$)[a-z](?:\([a-z]\))?$/i;
const INEQUALITY_PATTERN = /[<>≤≥]/;

function combineSets(operator: SetOperator, sets: RealSet[]): RealSet {
  return sets.reduce((left, right) => ({ type: 'operation', operator, left, right }));
}

function requireReal(expression: Expression): Expression {
  if (evaluateExpression(expression).im !== 0) throw new MathInputError('wrongShape');
  return expression;
}

function parseBound(text: string, isClosed: boolean): Bound {
  return { expression: requireReal(parseQuantity(text).expression), isClosed };
}

function createInterval(lower: Bound, upper: Bound): RealSet {
  const lowerValue = evaluateExpression(lower.expression).re;
  const upperValue = evaluateExpression(upper.expression).re;
  const includesInfinity =
    (lower.isClosed && lowerValue === -Infinity) || (upper.isClosed && upperValue === Infinity);
  if (includesInfinity || lowerValue > upperValue) throw new MathInputError('invalidInterval');
  return { type: 'interval', lower, upper };
}

function parseSetOperand(text: string): RealSet {
  if (text === '') throw new MathInputError('incomplete');
  if (/^r$/i.test(text)) return { type: 'reals' };
  if (/^r ?\^?\*$/i.test(text)) return parseSetExpression('R \\ {0}');
  if (/^r(?:_?\+\^?\*|\^?\*_?\+)$/i.test(text)) return parseSetOperand('(0; ∞)');
  if (text === '∅' || isEnclosed(text, ['{}'])) {
    const points = parseSolutionSet(text).map(({ result }) => requireReal(result.expression));
    return { type: 'points', points };
  }
  if (!isEnclosed(text, ['()', '[]', '(]', '[)'])) throw new MathInputError('wrongShape');

  const [lowerText = '', upperText, ...extraTexts] = splitList(text.slice(1, -1).trim());
  if (upperText === undefined) throw new MathInputError('wrongShape');
  if (extraTexts.length > 0) {
    throw new MathInputError(/\d,\d/.test(text) ? 'ambiguousComma' : 'wrongShape');
  }
  return createInterval(
    parseBound(lowerText, text.startsWith('[')),
    parseBound(upperText, text.endsWith(']')),
  );
}

/** Parses operands joined by set operators, from left to right. */
function parseSetExpression(text: string): RealSet {
  const setText = text.replace(LABEL_PATTERN, '');
  const operatorIndex = maskBrackets(setText).search(/[-\\/∪u∩][^-\\/∪u∩]*$/i);
  if (operatorIndex <= 0) return parseSetOperand(setText);

  const left = parseSetExpression(setText.slice(0, operatorIndex).trim());
  const right = parseSetOperand(setText.slice(operatorIndex + 1).trim());
  const symbol = setText.charAt(operatorIndex);
  if (symbol === '∩') return combineSets('intersection', [left, right]);
  return combineSets('∪uU'.includes(symbol) ? 'union' : 'difference', [left, right]);
}

/** Parses `m ≤ 4`, `4 ≥ m` or `1 < x < 3`. */
function parseInequality(text: string): RealSet {
  const operands = splitTopLevel(text, INEQUALITY_PATTERN);
  const signs = maskBrackets(text)
    .split('')
    .filter((character) => INEQUALITY_PATTERN.test(character));
  const isDescending = /[>≥]/.test(text);
  if (isDescending && /[<≤]/.test(text)) throw new MathInputError('wrongShape');
  if (isDescending) {
    operands.reverse();
    signs.reverse();
  }

  const variableIndex = operands.findIndex((operand) => VARIABLE_PATTERN.test(operand));
  if (variableIndex < 0 || variableIndex > 1 || operands.length > variableIndex + 2) {
    throw new MathInputError('unsolvedEquation');
  }
  const lowerText = operands[variableIndex - 1];
  const upperText = operands[variableIndex + 1];
  const isClosed = signs.map((sign) => sign === '≤' || sign === '≥');
  return createInterval(
    lowerText === undefined ? NO_LOWER_BOUND : parseBound(lowerText, isClosed[0] === true),
    upperText === undefined ? NO_UPPER_BOUND : parseBound(upperText, isClosed.at(-1) === true),
  );
}

function parseCondition(text: string): RealSet {
  if (INEQUALITY_PATTERN.test(maskBrackets(text))) return parseInequality(text);
  const [, sign, pointText] = /^[a-z] ?([=≠]) ?(.+)$/i.exec(text) ?? [];
  if (sign === '≠') return parseSetExpression(`R \\ {x = ${pointText}}`);
  if (sign === '=' && !LABEL_PATTERN.test(text)) return parseSetOperand(`{x = ${pointText}}`);
  return parseSetExpression(text);
}

function parseConjunction(text: string): RealSet {
  const conditions = splitTopLevel(text, /[;∧]|,(?!\d)/).map(parseCondition);
  // "(-∞, 0) și (2, ∞)" lists intervals, while "x > 0 și x ≠ 1" requires both conditions.
  if (!/[<>≤≥≠]/.test(text)) return combineSets('union', conditions);
  // In "x < 1, x > 3" the comma may mean "and" or "or".
  if (conditions.length > 1 && !/[∧≠]/.test(text)) throw new MathInputError('wrongShape');
  return combineSets('intersection', conditions);
}

/** Parses a subset of ℝ, written with intervals, set operators or inequalities. */
export function parseRealSet(text: string): RealSet {
  return combineSets('union', splitTopLevel(text, '∨').map(parseConjunction));
}
