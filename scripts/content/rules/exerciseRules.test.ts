import {
  buildDistractors,
  buildFillInBlank,
  buildList,
  buildMatching,
  buildMultipleChoice,
  buildStructured,
} from '@/test/contentSourceBuilders';

import { checkExercise } from './exerciseRules';

const buildBlanks = (count) => buildList(count, () => ({ kind: 'text', value: 'nucleu' }));

describe('checkExercise', () => {
  it('rejects a distractor that equals the answer', () => {
    const exercise = buildMultipleChoice({ answer: 'ribozom' });

    expect(checkExercise(exercise)).toEqual(['duplicate option "ribozom"']);
  });

  it('accepts options that differ only in case', () => {
    const distractors = buildDistractors('Aa', 'aa', 'Ab');

    expect(checkExercise(buildMultipleChoice({ answer: 'AA', distractors }))).toEqual([]);
  });

  it.each(['left', 'right'])('rejects a repeated %s side', (side) => {
    const exercise = buildMatching();
    exercise.pairs[1][side] = exercise.pairs[0][side];

    expect(checkExercise(exercise)).toEqual([expect.stringContaining(`duplicate ${side} side`)]);
  });

  it.each([
    'Toate cele de mai sus',
    'niciuna dintre variantele anterioare',
    'Varianta B este corectă.',
    'Vezi răspunsul c).',
    'Ultima opțiune este falsă.',
  ])('rejects the position reference "%s"', (explanation) => {
    const messages = checkExercise(buildMultipleChoice({ explanation }));

    expect(messages).toEqual([expect.stringContaining('refers to a position')]);
  });

  it.each([
    'Prima variantă a poemului',
    'Răspunsul Cătălinei',
    'Varianta C++',
    'Textul de mai sus',
  ])('accepts the phrase "%s"', (explanation) => {
    expect(checkExercise(buildMultipleChoice({ explanation }))).toEqual([]);
  });

  it.each([
    ['Cum se numește?', 1],
    ['{{1}} și {{2}}', 2],
  ])('accepts the prompt "%s" for %i blanks', (prompt, blankCount) => {
    expect(checkExercise(buildFillInBlank({ prompt, blanks: buildBlanks(blankCount) }))).toEqual(
      [],
    );
  });

  it.each([
    ['Cum se numesc?', 2],
    ['{{2}} și {{1}}', 2],
    ['{{1}} și {{2}}', 1],
    ['$x={{1}}$', 1],
  ])('rejects the prompt "%s" for %i blanks', (prompt, blankCount) => {
    const messages = checkExercise(buildFillInBlank({ prompt, blanks: buildBlanks(blankCount) }));

    expect(messages).toEqual([expect.stringContaining('markers')]);
  });

  it('rejects a cedilla in a typed key', () => {
    const exercise = buildFillInBlank({ blanks: [{ kind: 'text', value: 'ţesut' }] });

    expect(checkExercise(exercise)).toEqual([expect.stringContaining('cedilla')]);
  });

  it.each([
    ['rubric total', { points: 6 }, 'add up to 5'],
    ['rubric text', { rubric: [{ requirement: '$x', maxPoints: 5 }] }, 'unbalanced $'],
    ['key', { finalAnswer: { kind: 'number', value: '(' } }, 'its own key'],
    ['prompt', { prompt: '$2+3$', finalAnswer: { kind: 'number', value: '5' } }, "prompt's own"],
  ])('checks the %s of a structured item', (_name, overrides, expectedMessage) => {
    const messages = checkExercise(buildStructured(overrides));

    expect(messages).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
