import type { Exercise, MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';
import type { Rubric } from '@/domain/exercises/rubricSchema';

/** Returns the answer, then the distractors. */
export function getOptionTexts({ answer, distractors }: MultipleChoiceExercise): string[] {
  return [answer, ...distractors.map((distractor) => distractor.text)];
}

function getRubricTexts(rubric: Rubric): string[] {
  return rubric.flatMap(({ requirement, levels = [] }) => [
    requirement,
    ...levels.map((level) => level.description),
  ]);
}

function getAnswerTexts(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'multipleChoice':
      return [...getOptionTexts(exercise), ...exercise.distractors.map(({ feedback }) => feedback)];
    case 'matching':
      return exercise.pairs.flatMap(({ left, right }) => [left, right]);
    case 'structured':
      return [...getRubricTexts(exercise.rubric), exercise.modelAnswer];
    case 'trueFalse':
    case 'fillInBlank':
      return [];
  }
}

/** Returns every Markdown text of `exercise`. */
export function getExerciseTexts(exercise: Exercise): string[] {
  return [exercise.prompt, ...getAnswerTexts(exercise), exercise.explanation];
}
