import type { MathAnswer } from '@/domain/exercises/answerKeySchemas';
import { hasOperator, listNodes } from '@/domain/math/expressionTree';
import { isReducible } from '@/domain/math/isReducible';
import type { Expression } from '@/domain/math/mathTypes';
import { listResults } from '@/domain/math/mathValue';
import { parseMathInput } from '@/domain/math/parseMathInput';

import { isInputAccepted, type TypedAnswer } from '../typedAnswers';
import { convertTexToInput } from './convertTexToInput';
import { getFormulas } from './markdownNodes';

/** Fails when the app's checker rejects the key's own value or one of its alternatives. */
export function checkKeyAccepted(answer: TypedAnswer): string[] {
  const alternatives = answer.kind === 'text' ? (answer.alternatives ?? []) : [];
  return [answer.value, ...alternatives]
    .filter((input) => !isInputAccepted(input, answer))
    .map((input) => `the ${answer.kind} checker does not accept its own key "${input}"`);
}

function isCalculation(node: Expression): boolean {
  if (!('operator' in node)) return false;
  return isReducible(node) || !hasOperator(node, 'unaryMinus', 'divide', 'degrees', 'percent');
}

/** A given number, variable or irreducible fraction can equal the result by coincidence. */
function isGivenValue(input: string, { kind, unit }: MathAnswer): boolean {
  const result = parseMathInput(input, kind, unit);
  const expressions = result.status === 'parsed' ? listResults(result.value) : [];
  return expressions.length === 1 && !expressions.flatMap(listNodes).some(isCalculation);
}

/** Fails when copying a formula of `prompt`, or one side of an equality, is a correct answer. */
export function checkPromptRejected(prompt: string, answer: TypedAnswer): string[] {
  if (answer.kind === 'text') return [];
  const suggestedFix = answer.form === undefined ? 'set form: simplified' : 'rewrite the item';
  return getFormulas(prompt)
    .flatMap((tex) => convertTexToInput(tex).split('='))
    .map((side) => side.trim())
    .filter((input) => isInputAccepted(input, answer) && !isGivenValue(input, answer))
    .map((input) => `the prompt's own "${input}" is accepted as the answer; ${suggestedFix}`);
}
