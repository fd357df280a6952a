import { createHash } from 'node:crypto';

import type { MatchingExercise, MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';

import { getOptionTexts } from '../rules/exerciseTexts';

const LETTERS = 'ABCDE';

export type LetteredChoice = { letter: string; text: string };

/**
 * Returns the options or right sides in key order, each with its letter on the worksheet. Letters
 * depend on the id and the index alone, so an answers file stays valid after a text is edited.
 */
export function getLetteredChoices(
  exercise: MultipleChoiceExercise | MatchingExercise,
): LetteredChoice[] {
  const texts =
    exercise.type === 'matching'
      ? exercise.pairs.map((pair) => pair.right)
      : getOptionTexts(exercise);
  const getSortKey = (index: number): string =>
    createHash('sha256').update(`${exercise.id}:${index}`).digest('hex');
  const sortedKeys = texts.map((_text, index) => getSortKey(index)).sort();
  return texts.map((text, index) => ({
    letter: LETTERS.charAt(sortedKeys.indexOf(getSortKey(index))),
    text,
  }));
}

/** Returns a line per choice, in letter order. */
export function formatChoices(exercise: MultipleChoiceExercise | MatchingExercise): string[] {
  return getLetteredChoices(exercise)
    .map(({ letter, text }) => `${letter}) ${text}`)
    .sort();
}
