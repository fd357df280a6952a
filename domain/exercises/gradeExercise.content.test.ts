import { readdirSync, readFileSync } from 'node:fs';

import { PAPERS } from '@/generated/server/papers';
import { WORK_LOADERS } from '@/generated/works';

import type { SubjectContent } from '../content/contentTypes';
import { listPaperItems } from '../simulations/paper';
import type { Exercise } from './exerciseSchema';
import {
  checkFinalAnswer,
  gradeBlanks,
  gradeChoice,
  gradeMatching,
  gradeStructured,
} from './gradeExercise';
import { EMPTY_DRAFT } from './structuredDraft';

const CONTENT_DIRECTORY = 'generated/content';

function readSubjectExercises() {
  return readdirSync(CONTENT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => {
      const content: Partial<SubjectContent> = JSON.parse(
        readFileSync(`${CONTENT_DIRECTORY}/${fileName}`, 'utf8'),
      );
      return Object.values(content.exercisesById ?? {});
    });
}

async function loadWorkExercises() {
  const works = await Promise.all(Object.values(WORK_LOADERS).map((loadWork) => loadWork()));
  return works.flatMap(({ exercises }) => exercises);
}

function listPaperExercises() {
  return PAPERS.flatMap(({ sections }) => listPaperItems(sections));
}

function isGradedAsKeyed(exercise: Exercise): boolean {
  switch (exercise.type) {
    case 'multipleChoice':
      return (
        gradeChoice(exercise, exercise.answer).isCorrect &&
        exercise.distractors.every(({ text }) => !gradeChoice(exercise, text).isCorrect)
      );
    case 'trueFalse':
      return (
        gradeChoice(exercise, exercise.answer).isCorrect &&
        !gradeChoice(exercise, !exercise.answer).isCorrect
      );
    case 'fillInBlank': {
      const keys = exercise.blanks.map(({ value }) => value);
      const alternativeInputs = exercise.blanks.flatMap((blank, index) =>
        blank.kind === 'text'
          ? (blank.alternatives ?? []).map((text) => keys.with(index, text))
          : [],
      );
      return [keys, ...alternativeInputs].every(
        (inputs) => gradeBlanks(exercise, inputs).result?.isCorrect,
      );
    }
    case 'matching': {
      const keys = exercise.pairs.map(({ right }) => right);
      return (
        gradeMatching(exercise, keys).isCorrect &&
        !gradeMatching(exercise, keys.toReversed()).isCorrect
      );
    }
    case 'structured': {
      const finalAnswer = exercise.finalAnswer?.value ?? '';
      const result = gradeStructured(exercise, {
        ...EMPTY_DRAFT,
        finalAnswer,
        isOnPaper: true,
        paperWordCount: Math.max(...exercise.rubric.map(({ minWordCount = 0 }) => minWordCount)),
        claimedPoints: exercise.rubric.map(({ maxPoints }) => maxPoints),
      });
      const isKeyParsed = checkFinalAnswer(exercise, finalAnswer)?.status !== 'unparseable';
      return isKeyParsed && result.isCorrect && result.awardedPoints === exercise.points;
    }
  }
}

it.each([
  ['subjects', readSubjectExercises],
  ['works', loadWorkExercises],
  ['simulation papers', listPaperExercises],
])('accepts every key and rejects every distractor of the %s', async (_name, getExercises) => {
  const exercises = await getExercises();

  expect(exercises).not.toHaveLength(0);
  expect(exercises.filter((exercise) => !isGradedAsKeyed(exercise)).map(({ id }) => id)).toEqual(
    [],
  );
});
