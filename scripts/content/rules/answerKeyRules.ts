import type { MathAnswer } from '@/domain/exercises/answerKeySchemas';
import { checkMathAnswer } from '@/domain/exercises/checkMathAnswer';

import { isInputAccepted, type TypedAnswer } from '../typedAnswers';
import { convertTexToInput } from './convertTexToInput';
import { getFormulas } from './markdownNodes';

const NUMBER_OR_VARIABLE_PATTERN = /^[+-]?\s*(?:[\d ]+(?:[.,]\d+)?°?|[\p{L}∞])$/u;
const FRACTION_PATTERN = /^[+-]?\s*\(?\d+\/\d+\)?$/;

/** Fails when the app's checker rejects the key's own value or one of its alternatives. */
export function checkKeyAccepted(answer: TypedAnswer): string[] {
  const alternatives = answer.kind === 'text' ? (answer.alternatives ?? []) : [];
  return [answer.value, ...alternatives]
    .filter((input) => !isInputAccepted(input, answer))
    .map((input) => `the ${answer.kind} checker does not accept its own key "${input}"`);
}

/** A given number, variable or irreducible fraction can equal the result by coincidence. */
function isGivenValue(input: string, { unit = '' }: MathAnswer): boolean {
  const value = input.replace(unit, '').trim();
  if (!FRACTION_PATTERN.test(value)) return NUMBER_OR_VARIABLE_PATTERN.test(value);
  return checkMathAnswer(value, { kind: 'number', value, form: 'simplified' }).status === 'correct';
}

/** Fails when copying a formula of `prompt`, or one side of an equality, is a correct answer. */
export function checkPromptRejected(prompt: string, answer: TypedAnswer): string[] {
  if (answer.kind === 'text') return [];
  const remedy = answer.form === undefined ? 'set form: simplified' : 'rewrite the item';
  return getFormulas(prompt)
    .flatMap((tex) => convertTexToInput(tex).split('='))
    .map((side) => side.trim())
    .filter((input) => isInputAccepted(input, answer) && !isGivenValue(input, answer))
    .map((input) => `the prompt's own "${input}" is accepted as the answer; ${remedy}`);
}
