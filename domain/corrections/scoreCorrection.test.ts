import { STRUCTURED } from '@/test/exerciseFixtures';

import type { Requirement } from '../exercises/rubricSchema';
import { scoreCorrection } from './scoreCorrection';

const [REQUIREMENT_WITH_LEVELS, LENGTH_REQUIREMENT] = STRUCTURED.rubric;
const OPEN_REQUIREMENT = { requirement: 'Calcul', maxPoints: 4 };

function scoreGrade(requirement: Requirement, points: number, options = {}) {
  const grades = [{ points, comment: 'Comentariu' }];
  return scoreCorrection({ rubric: [requirement], grades, wordCount: 4, ...options })[0];
}

it.each([
  [-2, 0],
  [2.9, 2],
  [4, 4],
  [100, 4],
])('clamps %d points to %d', (points, expectedPoints) => {
  expect(scoreGrade(OPEN_REQUIREMENT, points)).toMatchObject({
    awardedPoints: expectedPoints,
    comment: 'Comentariu',
  });
});

it('lowers points to a level that the rubric allows', () => {
  expect(scoreGrade(REQUIREMENT_WITH_LEVELS!, 2)?.awardedPoints).toBe(1);
});

it.each([
  [2, 'cel puțin 3'],
  [6, 'cel mult 5'],
])('awards 0 at wordCount %i and names the threshold', (wordCount, expectedLimit) => {
  expect(scoreGrade(LENGTH_REQUIREMENT!, 1, { wordCount })).toMatchObject({
    awardedPoints: 0,
    comment: expect.stringContaining(expectedLimit),
  });
});

it('caps points at attainableRubric and names the wrong final answer', () => {
  const attainableRubric = [{ ...OPEN_REQUIREMENT, maxPoints: 3 }];

  expect(scoreGrade(OPEN_REQUIREMENT, 4, { attainableRubric })).toMatchObject({
    awardedPoints: 3,
    maxPoints: 4,
    comment: expect.stringContaining('Răspunsul final'),
  });
});
