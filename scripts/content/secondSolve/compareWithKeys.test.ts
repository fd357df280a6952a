import {
  buildChapter,
  buildFillInBlank,
  buildMatching,
  buildMultipleChoice,
  buildStructured,
  buildSubject,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { listChapterExerciseFiles } from '../source/exerciseFiles';
import { compareWithKeys } from './compareWithKeys';
import { formatQuestion } from './formatWorksheet';
import { parseAnswers } from './parseAnswers';

const NUMBER_KEY = { kind: 'number', value: '1/2' };
const MULTIPLE_CHOICE = buildMultipleChoice();
const MATCHING = buildMatching();
const TWO_BLANKS = buildFillInBlank({ blanks: [{ kind: 'text', value: 'țesut' }, NUMBER_KEY] });
const CALCULATION = buildStructured({ finalAnswer: NUMBER_KEY });

/** Reads the letters of `texts` from the worksheet, as a solver does. */
function findLetters(exercise, ...texts) {
  const lines = formatQuestion(exercise).split('\n');
  return texts.map((text) => lines.find((line) => line.endsWith(`) ${text}`))[0]).join(' ');
}

function compareText(answersText, ...exercisesByChapter) {
  const chapters = exercisesByChapter.map((exercises) => buildChapter({ exercises }));
  return compareWithKeys(
    listChapterExerciseFiles(buildSubject({ chapters })),
    parseAnswers(answersText, 'answers.txt', []),
  );
}

describe('compareWithKeys', () => {
  it.each([
    ['the letter of the answer', MULTIPLE_CHOICE, findLetters(MULTIPLE_CHOICE, 'nucleu')],
    ['the letters of the pairs', MATCHING, findLetters(MATCHING, 'rol 0', 'rol 1', 'rol 2')],
    ['a truth value in any case', buildTrueFalse(), 'False'],
    ['equivalent values in the blanks', TWO_BLANKS, 'Tesut || 0,5'],
    ['an equivalent final answer', CALCULATION, '0.5'],
  ])('agrees with %s', (_name, exercise, answer) => {
    expect(compareText(`cell-01: ${answer}`, [exercise]).failures).toEqual([]);
  });

  it.each([
    ['the letter of a distractor', MULTIPLE_CHOICE, findLetters(MULTIPLE_CHOICE, 'ribozom')],
    ['swapped pairs', MATCHING, findLetters(MATCHING, 'rol 1', 'rol 0', 'rol 2')],
    ['one wrong blank', TWO_BLANKS, 'țesut || 2'],
    ['a missing blank', TWO_BLANKS, 'țesut'],
    ['an empty answer', CALCULATION, ''],
  ])('disagrees with %s', (_name, exercise, answer) => {
    expect(compareText(`cell-01: ${answer}`, [exercise]).totalsByGroup.biology.disagreed).toBe(1);
  });

  it('shows both answers of a disagreement', () => {
    const { failures } = compareText('cell-01: true', [buildTrueFalse()]);

    expect(failures[0].message).toMatch(/key: +false\s+solver: true/);
  });

  it('shows the comment on an answer that agrees', () => {
    const { failures } = compareText('cell-01: false # ambiguous', [buildTrueFalse()]);

    expect(failures[0].message).toContain('# ambiguous');
  });

  it('reports unanswered items only in chapters that have an answer', () => {
    const { failures } = compareText(
      'cell-01: false',
      [buildTrueFalse(), buildTrueFalse({ id: 'cell-02' }), buildStructured({ id: 'cell-03' })],
      [buildTrueFalse({ id: 'tissue-01' })],
    );

    expect(failures).toMatchObject([{ itemId: 'cell-02', message: 'unanswered' }]);
  });

  it.each([
    ['an unknown id', 'cell-77: A', 'no automatically graded item'],
    ['a repeated id', 'cell-01: true\ncell-01: false', 'duplicate answer'],
  ])('reports %s', (_name, answersText, expectedMessage) => {
    expect(compareText(answersText, [buildTrueFalse()]).failures).toMatchObject([
      { filePath: 'answers.txt', message: expect.stringContaining(expectedMessage) },
    ]);
  });

  it('adds up the chapters of a subject', () => {
    const { totalsByGroup } = compareText(
      'cell-01: false\ntissue-01: true',
      [buildTrueFalse()],
      [buildTrueFalse({ id: 'tissue-01' })],
    );

    expect(totalsByGroup).toEqual({
      biology: { agreed: 1, commented: 0, disagreed: 1, unanswered: 0 },
    });
  });
});
