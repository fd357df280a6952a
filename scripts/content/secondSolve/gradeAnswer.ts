import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { getTypedAnswers, isInputAccepted } from '../typedAnswers';
import { getLetteredChoices } from './letteredChoices';

/** A single `|` is an absolute value, and `;` separates the members of a set. */
export const FIELD_SEPARATOR = '||';

const LETTER_SEPARATOR_PATTERN = /[\s,]/g;

export function isAutomaticallyGraded(exercise: Exercise): boolean {
  return exercise.type !== 'structured' || exercise.finalAnswer !== undefined;
}

/** Returns the key in the notation of an answers file. */
export function formatKey(exercise: Exercise): string {
  switch (exercise.type) {
    case 'trueFalse':
      return String(exercise.answer);
    case 'multipleChoice':
      return getLetteredChoices(exercise)[0]?.letter ?? '';
    case 'matching':
      return getLetteredChoices(exercise)
        .map((choice) => choice.letter)
        .join(' ');
    case 'fillInBlank':
    case 'structured':
      return getTypedAnswers(exercise)
        .map((answer) => answer.value)
        .join(` ${FIELD_SEPARATOR} `);
  }
}

function normalizeSelection(selection: string): string {
  return selection.replace(LETTER_SEPARATOR_PATTERN, '').toUpperCase();
}

export function isAnswerCorrect(exercise: Exercise, answer: string): boolean {
  const keys = getTypedAnswers(exercise);
  if (keys.length === 0) {
    return normalizeSelection(answer) === normalizeSelection(formatKey(exercise));
  }
  // A single field is not split, because its value can contain the C++ operator `||`.
  const inputs = keys.length === 1 ? [answer] : answer.split(FIELD_SEPARATOR);
  return (
    inputs.length === keys.length &&
    keys.every((key, index) => isInputAccepted(inputs[index] ?? '', key))
  );
}
