import type { Requirement, Rubric } from '@/domain/exercises/rubricSchema';
import { sumBy } from '@/domain/numbers/sumBy';
import { countWords } from '@/domain/text/countWords';

import { checkMaximum, checkMinimum } from './countRules';

function checkTotal(rubric: Rubric, points: number): string[] {
  const total = sumBy(rubric, (requirement) => requirement.maxPoints);
  return total === points ? [] : [`rubric maxPoints add up to ${total}, expected ${points}`];
}

function checkLevels({ levels, maxPoints }: Requirement): string[] {
  if (levels === undefined) return [];
  const scores = levels.map((level) => level.points);
  const isDescending = scores.every((score, index) => score > (scores[index + 1] ?? 0));
  if (isDescending && scores[0] === maxPoints) return [];
  return [`rubric levels must decrease from maxPoints ${maxPoints}, received ${scores.join(', ')}`];
}

function checkWordCountRange({ minWordCount = 0, maxWordCount = Infinity }: Requirement): string[] {
  if (minWordCount <= maxWordCount) return [];
  return [`rubric minWordCount ${minWordCount} exceeds maxWordCount ${maxWordCount}`];
}

/** Checks the rubric of an item that is worth `points`. */
export function checkRubric(rubric: Rubric, points: number): string[] {
  return [
    ...checkTotal(rubric, points),
    ...rubric.flatMap(checkLevels),
    ...rubric.flatMap(checkWordCountRange),
  ];
}

/** Fails when `modelAnswer` would itself lose points for its length. */
export function checkModelAnswerLength(rubric: Rubric, modelAnswer: string): string[] {
  const wordCount = countWords(modelAnswer);
  return rubric.flatMap(({ minWordCount = 0, maxWordCount = Infinity }) => [
    ...checkMinimum('modelAnswer word count', wordCount, minWordCount),
    ...checkMaximum('modelAnswer word count', wordCount, maxWordCount),
  ]);
}
