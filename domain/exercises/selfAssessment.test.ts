import { STRUCTURED } from '@/test/exerciseFixtures';

import {
  listAllowedPoints,
  listWordThresholds,
  scoreRequirement,
  scoreRubric,
} from './selfAssessment';

const { rubric } = STRUCTURED;
const levelRequirement = rubric[0]!;
const lengthRequirement = rubric[1]!;

it('allows every whole score when a requirement has no levels', () => {
  expect(listAllowedPoints({ requirement: 'Text', maxPoints: 2 })).toEqual([2, 1, 0]);
});

it.each([
  [99, 3],
  [3, 3],
  [2, 1],
  [0.5, 0],
  [-1, 0],
  [NaN, 0],
])('clamps a claim of %d to the level %d', (claimedPoints, expectedPoints) => {
  expect(scoreRequirement(levelRequirement, claimedPoints, 0)).toBe(expectedPoints);
});

it.each([
  [2, 0],
  [3, 1],
  [5, 1],
  [6, 0],
])('scores %d words against a threshold of 3 to 5 as %d', (wordCount, expectedPoints) => {
  expect(scoreRequirement(lengthRequirement, 1, wordCount)).toBe(expectedPoints);
});

it('zeroes only the requirements whose word threshold is unmet', () => {
  expect(scoreRubric(rubric, [3, 1], 2)).toMatchObject({ awardedPoints: 3, maxPoints: 4 });
});

it('is incomplete while a requirement has no claim', () => {
  expect(scoreRubric(rubric, [3, null], 4).isComplete).toBe(false);
});

it('needs no claim for a zeroed requirement', () => {
  expect(scoreRubric(rubric, [0], 2).isComplete).toBe(true);
});

it('lists a shared word threshold once', () => {
  expect(listWordThresholds([...rubric, lengthRequirement])).toEqual([
    { minWordCount: 3, maxWordCount: 5 },
  ]);
});
