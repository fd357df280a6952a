import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { getFigurePaths } from '../rules/markdownNodes';
import type { ExerciseFile } from '../source/exerciseFiles';
import type { FigureSource } from '../source/sourceTypes';
import { getTypedAnswers, type TypedAnswer } from '../typedAnswers';
import { FIELD_SEPARATOR, isAutomaticallyGraded } from './gradeAnswer';
import { formatChoices } from './letteredChoices';

const ANSWER_FORMAT = `Write an answers file with one line per item, then run npm run content:compare -- <file>.
<id>: B            multipleChoice
<id>: false        trueFalse
<id>: C A B        matching: the letters for 1, 2, 3 in order
<id>: nucleu ${FIELD_SEPARATOR} 12  fillInBlank, structured: a value per field
<id>: B # comment  a comment reports an ambiguous or faulty item
number 7/3, 2*sqrt(10), 1-ln(2), 3+4i, inf; expression e^x*(x-1); solutionSet -1; 4; tuple 3; 1;
interval (-inf; 1] U (2; inf); matrix [[1, 2], [3, 4]]`;

function formatField(answer: TypedAnswer): string {
  if (answer.kind === 'text') return answer.isSpellingTested ? 'text, exact spelling' : 'text';
  return [answer.kind, answer.form, answer.unit && `in ${answer.unit}`].filter(Boolean).join(', ');
}

function formatResponseLines(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'multipleChoice':
      return formatChoices(exercise);
    case 'matching':
      return [
        ...exercise.pairs.map((pair, index) => `${index + 1}) ${pair.left}`),
        ...formatChoices(exercise),
      ];
    case 'fillInBlank':
    case 'structured':
      return [`Fields: ${getTypedAnswers(exercise).map(formatField).join(` ${FIELD_SEPARATOR} `)}`];
    case 'trueFalse':
      return [];
  }
}

/** Returns what a student sees before answering. */
export function formatQuestion(exercise: Exercise): string {
  return [exercise.prompt, ...formatResponseLines(exercise)].join('\n');
}

function formatItem(exercise: Exercise, figures: readonly FigureSource[]): string {
  const question = formatQuestion(exercise);
  const figurePaths = getFigurePaths(question);
  const figureLines = figures
    .filter((figure) => figurePaths.includes(figure.markdownPath))
    .map(({ markdownPath, svg }) => `${markdownPath}: ${svg.replace(/\s+/g, ' ')}`);
  return [`## ${exercise.id} (${exercise.type})`, question, ...figureLines].join('\n');
}

/**
 * Returns the automatically graded items of the file, without keys, feedback or explanations.
 * A paper also lists its other items, which have no field and take no line in the answers file.
 */
export function formatWorksheet({ filePath, groupName, items, figures }: ExerciseFile): string {
  const listedItems = groupName === 'simulations' ? items : items.filter(isAutomaticallyGraded);
  const itemTexts = listedItems.map((exercise) => formatItem(exercise, figures));
  return `${[`# ${filePath}`, ANSWER_FORMAT, ...itemTexts].join('\n\n')}\n`;
}
