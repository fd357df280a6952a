import { maskBrackets, splitTopLevel } from './brackets';
import { getDistance, getModulus } from './complex';
import { evaluateExpression } from './evaluateExpression';
import { listVariables } from './expressionTree';
import { MathInputError } from './MathInputError';
import type { Chain, Quantity } from './mathTypes';
import { parseExpression } from './parseExpression';
import { parseQuantity } from './parseQuantity';

// The label patterns apply to text whose brackets are masked.
/** `x`, `a_n`, `x1`, `f'(x)`, `E(2)`. */
const SYMBOL_LABEL_PATTERN =
  /^[a-z](?:\d*|_\w+|_[({]#+[)}])(?:\^(?:-1|\(#+\))(?=\())? ?['"]*(?:\(#+\))?$/i;
/** `x∘y`, `x*y`, `(f∘g)(x)`, `an`. */
const FORMULA_LABEL_PATTERN = /^(?:x ?[*∘◦o] ?y|\(#+\)'*\(#\)|\(#+\)'+|[a-z]n)$/i;
/** `det(A)`, `sin x`, `|z|`, `aria`, `C_5^2`: a name with no arithmetic outside its brackets. */
const NAME_LABEL_PATTERN = /^(?:[^-+*/^\d(√][^-+*/^]*|\(#+\)'*\(#+\)|[ac]_.+)$/i;
const VARIABLE_PATTERN = /[a-z](?:_?\(?\d+)?/gi;
/** A capital E or I names an expression or an integral, not the constant e or i. */
const CAPITAL_NAME_PATTERN = /\b[EI]/;

/** The diploid chromosome number, in biology. */
const DIPLOID_LABEL = '2n';

const MAX_APPROXIMATION_ERROR = 0.05;

function createChain(links: Quantity[], label?: string): Chain {
  const result = links.at(-1);
  if (!result) throw new MathInputError('incomplete');
  return { label, steps: links.slice(0, -1), result };
}

function tryParseQuantity(text: string, expectedUnit?: string): Quantity | MathInputError {
  try {
    return parseQuantity(text, expectedUnit);
  } catch (error) {
    if (error instanceof MathInputError) return error;
    throw error;
  }
}

/** Parses a link before the last one. Returns undefined for a link that names the result. */
function parseStep(text: string, expectedUnit?: string): Quantity | undefined {
  const maskedText = maskBrackets(text);
  if (SYMBOL_LABEL_PATTERN.test(maskedText) || CAPITAL_NAME_PATTERN.test(text)) return undefined;
  if (text === DIPLOID_LABEL) return undefined;

  const step = tryParseQuantity(text, expectedUnit);
  if (!(step instanceof MathInputError)) return step;
  if (text === '' || step.reason === 'undefinedValue') throw step;

  // "x1 + x2 = 5" names its result, but "2x = 4" is an equation whose solution is not 4.
  const hasSeveralVariables = new Set(text.match(VARIABLE_PATTERN)).size > 1;
  if (NAME_LABEL_PATTERN.test(maskedText) || hasSeveralVariables) return undefined;
  throw new MathInputError('unsolvedEquation');
}

function isApproximation(rounded: Quantity, exact: Quantity): boolean {
  const exactValue = evaluateExpression(exact.expression);
  const error = getDistance(evaluateExpression(rounded.expression), exactValue);
  return error <= MAX_APPROXIMATION_ERROR * getModulus(exactValue);
}

function splitLinks(text: string): string[] {
  const maskedText = maskBrackets(text);
  const hasSecondEquation = /=.*,(?![\d(]).*=/.test(maskedText);
  if (hasSecondEquation || /[;∨∧<>≤≥≠±]/.test(maskedText)) throw new MathInputError('wrongShape');
  return splitTopLevel(text.replace(/^[≈~]/, ''), /[=≈~]/);
}

/** Parses a constant with optional labels and steps, as in `p = 6/36 = 1/6`. */
export function parseConstantChain(text: string, expectedUnit?: string): Chain {
  const linkTexts = splitLinks(text);
  const result = parseQuantity(linkTexts.pop() ?? '', expectedUnit);
  const parsedLinks = linkTexts.map((linkText) => parseStep(linkText, expectedUnit));
  const label = parsedLinks[0] ? undefined : linkTexts[0];
  const steps = parsedLinks.filter((link) => link !== undefined);

  // The answer in "1/3 ≈ 0,33" is the exact value.
  const lastStep = steps.at(-1);
  const isRounded = /[≈~][^=]*$/.test(text) && lastStep && isApproximation(result, lastStep);
  return createChain(isRounded ? steps : [...steps, result], label);
}

/** Parses an expression with an optional label and steps, as in `f'(x) = 2x + 2 = 2(x + 1)`. */
export function parseExpressionChain(text: string): Chain {
  const linkTexts = splitLinks(text);
  const maskedText = maskBrackets(linkTexts[0] ?? '');
  const isName = SYMBOL_LABEL_PATTERN.test(maskedText) || FORMULA_LABEL_PATTERN.test(maskedText);
  // "x(x + 1)" has the shape of "f(x + 1)", but is a product.
  const hasLabel = linkTexts.length > 1 && isName && !maskedText.startsWith('x(##');
  const label = hasLabel ? linkTexts.shift() : undefined;
  const links = linkTexts.map((linkText) => ({ expression: parseExpression(linkText) }));

  // "2x - y + 1 = 0" may describe the expected line, but it is not a chain of equal expressions.
  const variableLists = new Set(links.map(({ expression }) => listVariables(expression).join()));
  if (!hasLabel && variableLists.size > 1) throw new MathInputError('unsolvedEquation');
  return createChain(links, label);
}
