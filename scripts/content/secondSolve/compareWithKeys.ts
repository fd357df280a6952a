import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { type Failure, locateFailures } from '../failures';
import { checkUniqueValues } from '../rules/uniquenessRules';
import type { ExerciseFile } from '../source/exerciseFiles';
import { formatQuestion } from './formatWorksheet';
import { formatKey, isAnswerCorrect, isAutomaticallyGraded } from './gradeAnswer';
import type { SolverAnswer } from './parseAnswers';

/** `commented` is an answer that agrees with the key but reports a problem in the item. */
type Status = 'agreed' | 'commented' | 'disagreed' | 'unanswered';

type Comparison = {
  failures: Failure[];
  totalsByGroup: Record<string, Record<Status, number>>;
};

function compareItem(
  exercise: Exercise,
  answer: SolverAnswer | undefined,
): { status: Status; messages: string[] } {
  if (answer === undefined) return { status: 'unanswered', messages: ['unanswered'] };
  const isCorrect = isAnswerCorrect(exercise, answer.value);
  if (isCorrect && !answer.comment) return { status: 'agreed', messages: [] };

  const status = isCorrect ? 'commented' : 'disagreed';
  const lines = [
    status,
    ...formatQuestion(exercise).split('\n'),
    `key:    ${formatKey(exercise)}`,
    `solver: ${answer.value}${answer.comment ? ` # ${answer.comment}` : ''}`,
  ];
  return { status, messages: [lines.join('\n    ')] };
}

function checkAnswerIds(answers: readonly SolverAnswer[], gradedIds: Set<string>): Failure[] {
  const answerIds = answers.map((answer) => ({ ...answer, value: answer.itemId }));
  return [
    ...checkUniqueValues('answer', answerIds),
    ...answers
      .filter((answer) => !gradedIds.has(answer.itemId))
      .flatMap((answer) => locateFailures(answer, ['no automatically graded item has this id'])),
  ];
}

/** Grades every item of each file for which `answers` has at least one answer. */
export function compareWithKeys(
  exerciseFiles: readonly ExerciseFile[],
  answers: readonly SolverAnswer[],
): Comparison {
  const answersById = new Map(answers.map((answer) => [answer.itemId, answer]));
  const answeredFiles = exerciseFiles.filter(({ items }) =>
    items.some((exercise) => answersById.has(exercise.id)),
  );

  const failures: Failure[] = [];
  const totalsByGroup: Comparison['totalsByGroup'] = {};
  const gradedIds = new Set<string>();
  for (const { groupName, filePath, items } of answeredFiles) {
    totalsByGroup[groupName] ??= { agreed: 0, commented: 0, disagreed: 0, unanswered: 0 };
    for (const exercise of items.filter(isAutomaticallyGraded)) {
      const { status, messages } = compareItem(exercise, answersById.get(exercise.id));
      totalsByGroup[groupName][status] += 1;
      failures.push(...locateFailures({ filePath, itemId: exercise.id }, messages));
      gradedIds.add(exercise.id);
    }
  }
  return { failures: [...failures, ...checkAnswerIds(answers, gradedIds)], totalsByGroup };
}
