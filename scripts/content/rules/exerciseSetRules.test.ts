import { buildExercises, buildList, buildMultipleChoice } from '@/test/contentSourceBuilders';

import { checkExerciseSet } from './exerciseSetRules';

/** Returns 4 items of other types and 20 multiple-choice items, `count` with `overrides`. */
function buildExerciseSet(count, overrides) {
  return [
    ...buildExercises().filter(({ type }) => type !== 'multipleChoice'),
    ...buildList(20, (index) => buildMultipleChoice(index < count ? overrides : {})),
  ];
}

describe('checkExerciseSet', () => {
  it('rejects a set that lacks a type', () => {
    const exercises = buildExercises().filter(({ type }) => type !== 'matching');

    expect(checkExerciseSet(exercises)).toEqual(['no exercise has type matching']);
  });

  it.each([
    ['exactly half at difficulty 1', 12, { difficulty: 1 }],
    ['the longest answer in exactly 35%', 7, { answer: 'reticul endoplasmatic' }],
    ['answers that only tie for the longest', 20, { answer: 'nucleol' }],
  ])('accepts %s', (_name, count, overrides) => {
    expect(checkExerciseSet(buildExerciseSet(count, overrides))).toEqual([]);
  });

  it('rejects more than half at difficulty 1', () => {
    const messages = checkExerciseSet(buildExerciseSet(13, { difficulty: 1 }));

    expect(messages).toEqual([expect.stringMatching(/difficulty.*at least 12, received 11/)]);
  });

  it('rejects the longest answer in more than 35%', () => {
    const messages = checkExerciseSet(buildExerciseSet(8, { answer: 'reticul endoplasmatic' }));

    expect(messages).toEqual([expect.stringMatching(/longest.*at most 7, received 8/)]);
  });
});
