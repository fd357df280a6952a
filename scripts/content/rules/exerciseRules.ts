import type {
  Exercise,
  FillInBlankExercise,
  MatchingExercise,
  MultipleChoiceExercise,
} from '@/domain/exercises/exerciseSchema';

import { getTypedAnswers } from '../typedAnswers';
import { checkKeyAccepted, checkPromptRejected } from './answerKeyRules';
import { checkCedillas } from './characterRules';
import { getExerciseTexts, getOptionTexts } from './exerciseTexts';
import { getMarkdownNodes } from './markdownNodes';
import { checkMarkdown } from './markdownRules';
import { checkModelAnswerLength, checkRubric } from './rubricRules';
import { checkDistinctTexts } from './uniquenessRules';

const POSITION_REFERENCE_PATTERNS = [
  /\b(?:toate|ambele|nici ?un(?:a|ul)) (?:dintre |din )?(?:cele|variantele|răspunsurile|opțiunile) (?:de mai sus|de mai jos|anterioare|precedente)/iu,
  /\b(?:[Vv]ariant(?:a|ele)|[Oo]pțiun(?:ea|ile)|[Rr]ăspunsu(?:l|rile)) (?:[A-D](?![\p{L}\p{N}+-])|[a-d]\))/u,
  /\b(?:prima|a doua|a treia|a patra|ultima) (?:opțiune|variantă de răspuns)/iu,
];

function checkPositionReferences(text: string): string[] {
  return POSITION_REFERENCE_PATTERNS.flatMap((pattern) => pattern.exec(text)?.[0] ?? []).map(
    (phrase) => `"${phrase}" refers to a position, but options are shuffled`,
  );
}

function checkOptions(exercise: MultipleChoiceExercise): string[] {
  return [
    ...checkDistinctTexts('option', getOptionTexts(exercise)),
    ...getExerciseTexts(exercise).flatMap(checkPositionReferences),
  ];
}

function checkPairs({ pairs }: MatchingExercise): string[] {
  const leftSides = pairs.map((pair) => pair.left);
  const rightSides = pairs.map((pair) => pair.right);
  return [
    ...checkDistinctTexts('left side', leftSides),
    ...checkDistinctTexts('right side', rightSides),
  ];
}

function checkBlankMarkers({ prompt, blanks }: FillInBlankExercise): string[] {
  const markers = getMarkdownNodes(prompt)
    .flatMap((node) => (node.type === 'blank' ? `{{${node.blankNumber}}}` : []))
    .join(' ');
  const expectedMarkers = blanks.map((_blank, index) => `{{${index + 1}}}`).join(' ');
  const isPlainQuestion = blanks.length === 1 && markers === '' && !prompt.includes('{{1}}');
  if (isPlainQuestion || markers === expectedMarkers) return [];
  return [
    `markers outside formulas and code must be ${expectedMarkers}, received ${markers || 'none'}`,
  ];
}

function checkTypeFields(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'multipleChoice':
      return checkOptions(exercise);
    case 'matching':
      return checkPairs(exercise);
    case 'fillInBlank':
      return checkBlankMarkers(exercise);
    case 'structured':
      return [
        ...checkRubric(exercise.rubric, exercise.points),
        ...checkModelAnswerLength(exercise.rubric, exercise.modelAnswer),
      ];
    case 'trueFalse':
      return [];
  }
}

/** Runs every rule that needs nothing but the exercise itself. */
export function checkExercise(exercise: Exercise): string[] {
  return [
    ...getExerciseTexts(exercise).flatMap(checkMarkdown),
    ...checkTypeFields(exercise),
    ...getTypedAnswers(exercise).flatMap((answer) => [
      ...checkCedillas(JSON.stringify(answer)),
      ...checkKeyAccepted(answer),
      ...checkPromptRejected(exercise.prompt, answer),
    ]),
  ];
}
