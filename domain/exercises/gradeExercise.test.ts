import { FILL_IN_BLANK, STRUCTURED } from '@/test/exerciseFixtures';

import { joinMatrixCells } from '../math/matrixText';
import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import { checkFinalAnswer, gradeBlanks, gradeStructured } from './gradeExercise';
import { EMPTY_DRAFT, type StructuredDraft } from './structuredDraft';

function gradeDraft(fields: Partial<StructuredDraft>) {
  return gradeStructured(STRUCTURED, {
    ...EMPTY_DRAFT,
    text: 'unu doi trei',
    claimedPoints: [3, 1],
    ...fields,
  });
}

it('accepts blanks as students type them', () => {
  expect(gradeBlanks(FILL_IN_BLANK, [' Ratie.', '0,5']).result).toMatchObject({
    isCorrect: true,
    awardedPoints: 4,
  });
});

it('counts one wrong blank as a miss', () => {
  expect(gradeBlanks(FILL_IN_BLANK, ['rație', '2']).result).toMatchObject({
    isCorrect: false,
    awardedPoints: 0,
  });
});

it.each([
  ['', '2'],
  ['sumă', '1/'],
])('gives no result for the blanks "%s" and "%s"', (first, second) => {
  expect(gradeBlanks(FILL_IN_BLANK, [first, second]).result).toBeUndefined();
});

it.each([
  [[3, 0], true],
  [[1, 1], false],
])('grades the claims %j of 4 points as isCorrect %s', (claimedPoints, isCorrect) => {
  expect(gradeDraft({ claimedPoints }).isCorrect).toBe(isCorrect);
});

it('counts a wrong final answer as a miss at full points', () => {
  expect(gradeDraft({ finalAnswer: '8' }).isCorrect).toBe(false);
});

it('uses the declared word count for work on paper', () => {
  expect(gradeDraft({ isOnPaper: true, paperWordCount: 2 }).awardedPoints).toBe(3);
});

it('keeps the whole text of an answer at the length limit', () => {
  const text = 'a'.repeat(MAX_ANSWER_LENGTH);

  expect(gradeDraft({ text, finalAnswer: '7' }).answerText).toBe(text);
});

it('reads a cleared matrix as no final answer', () => {
  const finalAnswer = { kind: 'matrix', value: '[[1, 2], [3, 4]]' } as const;
  const input = joinMatrixCells(['', '', '', ''], { rowCount: 2, columnCount: 2 });

  expect(checkFinalAnswer({ ...STRUCTURED, finalAnswer }, input)).toBeUndefined();
});
