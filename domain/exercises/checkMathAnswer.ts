import { areValuesEqual } from '../math/compareValues';
import { listVariables } from '../math/expressionTree';
import { isSimplified } from '../math/isSimplified';
import { listAlternativeReadings } from '../math/listAlternativeReadings';
import type { MathInputReason, MathValue } from '../math/mathTypes';
import { listChains, listLinks, listResults } from '../math/mathValue';
import { normalizeNotation } from '../math/normalizeNotation';
import { hasUnorderedNames } from '../math/parseCollections';
import { parseMathInput } from '../math/parseMathInput';
import { hasEulerProduct } from '../math/parseQuantity';
import { isUnitAccepted } from '../math/units';
import type { MathAnswer } from './answerKeySchemas';

type MathCheckResult =
  | { status: 'correct' | 'incorrect'; reason?: undefined }
  | { status: 'unparseable'; reason: MathInputReason };

function parseKey({ value, kind, unit }: MathAnswer): MathValue | undefined {
  // The author of "5e-3" may mean 5*e-3 or 5*10^-3, and must write one of those.
  if (!unit && hasEulerProduct(value)) return undefined;
  const result = parseMathInput(value, kind, unit);
  return result.status === 'parsed' ? result.value : undefined;
}

function hasDifferentUnit(actual: MathValue, expectedUnit: string): boolean {
  return listChains(actual)
    .flatMap(listLinks)
    .some(({ unit }) => unit && !isUnitAccepted(unit, normalizeNotation(expectedUnit)));
}

/** Detects another letter for the variable, or an integration constant that the key omits. */
function hasUnknownVariable(actual: MathValue, expected: MathValue): boolean {
  const expectedVariables = listVariables(...listResults(expected));
  const knownVariables = expectedVariables.length > 0 ? expectedVariables : ['x'];
  return listVariables(...listResults(actual)).some((name) => !knownVariables.includes(name));
}

/** Detects `k = 2, n = 5` for the key `5; 2`, whose names the checker does not know. */
function isNamedPermutation(actual: MathValue, expected: MathValue, answer: MathAnswer): boolean {
  if (actual.kind !== 'tuple' || expected.kind !== 'tuple') return false;
  return (
    hasUnorderedNames(actual.elements) &&
    areValuesEqual({ ...actual, kind: 'solutionSet' }, { ...expected, kind: 'solutionSet' }, answer)
  );
}

/** Returns why an `input` that differs from `expected` may still be meant correctly, if it may. */
function findAmbiguity(
  input: string,
  actual: MathValue,
  expected: MathValue,
  answer: MathAnswer,
): MathInputReason | undefined {
  if (hasUnknownVariable(actual, expected)) return 'unknownVariable';
  if (isNamedPermutation(actual, expected, answer)) return 'ambiguousOrder';
  return listAlternativeReadings(input).find(({ text }) => {
    const result = parseMathInput(text, answer.kind, answer.unit);
    return result.status === 'parsed' && areValuesEqual(result.value, expected, answer);
  })?.reason;
}

/**
 * Compares typed mathematics with `answer` by value. An `unparseable` result is no verdict: it
 * earns nothing, is not a miss, and has a `reason` that selects the hint.
 */
export function checkMathAnswer(input: string, answer: MathAnswer): MathCheckResult {
  const result = parseMathInput(input, answer.kind, answer.unit);
  if (result.status === 'unparseable') return result;
  const actual = result.value;
  const expected = parseKey(answer);
  if (!expected) return { status: 'unparseable', reason: 'invalidKey' };
  if (answer.unit && hasDifferentUnit(actual, answer.unit)) {
    return { status: 'unparseable', reason: 'differentUnit' };
  }

  if (!areValuesEqual(actual, expected, answer)) {
    const reason = findAmbiguity(input, actual, expected, answer);
    return reason ? { status: 'unparseable', reason } : { status: 'incorrect' };
  }
  if (answer.form === 'simplified' && !isSimplified(actual, expected, answer.tolerance)) {
    return { status: 'unparseable', reason: 'notSimplified' };
  }
  return { status: 'correct' };
}
