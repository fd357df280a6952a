import type { Requirement, Rubric } from './rubricSchema';

/** The share of the points from which a self-assessed answer counts as correct. */
export const PASSING_RATIO = 0.75;

export type WordThreshold = Pick<Requirement, 'minWordCount' | 'maxWordCount'>;

/** The points that the student chose, by requirement index. Null or absent: not assessed yet. */
export type ClaimedPoints = readonly (number | null)[];

type RubricScore = { awardedPoints: number; maxPoints: number; isComplete: boolean };

/** Returns the scores that the scale allows, highest first and ending with 0. */
export function listAllowedPoints({ maxPoints, levels }: Requirement): number[] {
  if (levels) return [...levels.map(({ points }) => points), 0];
  return Array.from({ length: maxPoints + 1 }, (_, index) => maxPoints - index);
}

export function isWordThresholdMet(
  { minWordCount = 0, maxWordCount = Infinity }: WordThreshold,
  wordCount: number,
): boolean {
  return wordCount >= minWordCount && wordCount <= maxWordCount;
}

/** Returns the distinct word thresholds of `rubric`, in its order. */
export function listWordThresholds(rubric: readonly WordThreshold[]): WordThreshold[] {
  const thresholdsByRange = new Map<string, WordThreshold>();
  for (const { minWordCount, maxWordCount } of rubric) {
    if (minWordCount === undefined && maxWordCount === undefined) continue;
    thresholdsByRange.set(`${minWordCount}-${maxWordCount}`, { minWordCount, maxWordCount });
  }
  return [...thresholdsByRange.values()];
}

/** Returns the highest allowed score up to `claimedPoints`, or 0 outside the word threshold. */
export function scoreRequirement(
  requirement: Requirement,
  claimedPoints: number,
  wordCount: number,
): number {
  if (!isWordThresholdMet(requirement, wordCount)) return 0;
  return listAllowedPoints(requirement).find((points) => points <= claimedPoints) ?? 0;
}

/** A requirement that `wordCount` zeroes needs no claim for the score to be complete. */
export function scoreRubric(
  rubric: Rubric,
  claimedPoints: ClaimedPoints,
  wordCount: number,
): RubricScore {
  const score = { awardedPoints: 0, maxPoints: 0, isComplete: true };
  rubric.forEach((requirement, index) => {
    const points = claimedPoints[index] ?? null;
    score.awardedPoints += scoreRequirement(requirement, points ?? 0, wordCount);
    score.maxPoints += requirement.maxPoints;
    if (points === null && isWordThresholdMet(requirement, wordCount)) score.isComplete = false;
  });
  return score;
}
