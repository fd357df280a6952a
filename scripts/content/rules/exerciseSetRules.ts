import {
  type Exercise,
  exerciseSchema,
  type MultipleChoiceExercise,
} from '@/domain/exercises/exerciseSchema';

import { checkMaximum, checkMinimum } from './countRules';

const MIN_EXAM_LEVEL_PERCENT = 50;
const MAX_LONGEST_ANSWER_PERCENT = 35;

const EXERCISE_TYPES = exerciseSchema.options.map((option) => option.shape.type.value);

function checkTypeCoverage(exercises: readonly Exercise[]): string[] {
  const usedTypes = new Set(exercises.map((exercise) => exercise.type));
  return EXERCISE_TYPES.filter((type) => !usedTypes.has(type)).map(
    (type) => `no exercise has type ${type}`,
  );
}

function checkDifficultyShare(exercises: readonly Exercise[]): string[] {
  return checkMinimum(
    `count of exercises at difficulty 2 or 3 (of ${exercises.length})`,
    exercises.filter((exercise) => exercise.difficulty >= 2).length,
    Math.ceil((exercises.length * MIN_EXAM_LEVEL_PERCENT) / 100),
  );
}

export function isAnswerLongest({ answer, distractors }: MultipleChoiceExercise): boolean {
  return distractors.every((distractor) => distractor.text.length < answer.length);
}

export function checkLongestAnswerShare(exercises: readonly Exercise[]): string[] {
  const items = exercises.filter((exercise) => exercise.type === 'multipleChoice');
  return checkMaximum(
    `count of multipleChoice items (of ${items.length}) whose answer is the single longest option`,
    items.filter(isAnswerLongest).length,
    Math.floor((items.length * MAX_LONGEST_ANSWER_PERCENT) / 100),
  );
}

/** Checks the balance of a set of exercises, such as a subject's. */
export function checkExerciseSet(exercises: readonly Exercise[]): string[] {
  return [
    ...checkTypeCoverage(exercises),
    ...checkDifficultyShare(exercises),
    ...checkLongestAnswerShare(exercises),
  ];
}
