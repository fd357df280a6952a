import type { Requirement, Rubric } from '../exercises/rubricSchema';
import {
  type ClaimedPoints,
  isWordThresholdMet,
  listWordThresholds,
  scoreRequirement,
} from '../exercises/selfAssessment';
import { countAnswerWords, hasWriting } from './answers';
import type { ItemResult } from './attemptSchemas';
import type { PaperItem } from './paper';

export type ItemScore = {
  source: 'check' | 'self' | 'correction';
  /** By requirement index. Null: awaits assessment. */
  requirementPoints: (number | null)[];
  awardedPoints: number;
  openPoints: number;
};

/** Returns false for a blank item, and for a wrong final answer with no working. */
export function isAssessable(result: ItemResult | undefined): boolean {
  if (!result) return false;
  const { answer, verdict } = result;
  return hasWriting(answer) || verdict === 'correct' || verdict === 'unparseable';
}

/** Returns null while the length of an answer on paper is unknown. */
export function getWordCount({ answer, assessment }: ItemResult): number | null {
  return assessment?.wordCount === undefined ? countAnswerWords(answer) : assessment.wordCount;
}

export function hasWordThreshold(rubric: Rubric): boolean {
  return listWordThresholds(rubric).length > 0;
}

function removeFullScore(requirement: Requirement): Requirement {
  const levels = requirement.levels?.filter(({ points }) => points < requirement.maxPoints);
  const maxPoints = levels ? (levels[0]?.points ?? 0) : requirement.maxPoints - 1;
  return { ...requirement, maxPoints, levels };
}

/** The last step states the result, so a wrong final answer cannot earn all of its points. */
export function getAttainableRubric({ rubric }: PaperItem, { verdict }: ItemResult): Rubric {
  if (verdict !== 'incorrect') return rubric;
  return rubric.map((requirement, index) =>
    index === rubric.length - 1 ? removeFullScore(requirement) : requirement,
  );
}

/** Returns the unclamped points by requirement. A correct final answer claims each in full. */
export function getClaimedPoints({ rubric }: PaperItem, result: ItemResult): ClaimedPoints {
  return rubric.map(({ maxPoints }, index) => {
    const checkedPoints = result.verdict === 'correct' ? maxPoints : null;
    return result.assessment?.requirementPoints[index] ?? checkedPoints;
  });
}

function resolvePoints(
  requirement: Requirement,
  claimedPoints: number | null,
  wordCount: number | null,
): number | null {
  if (hasWordThreshold([requirement]) && wordCount === null) return null;

  const knownWordCount = wordCount ?? 0;
  if (claimedPoints === null) return isWordThresholdMet(requirement, knownWordCount) ? null : 0;
  return scoreRequirement(requirement, claimedPoints, knownWordCount);
}

function getSource({ verdict, assessment }: ItemResult): ItemScore['source'] {
  if (assessment?.source === 'correction') return 'correction';
  return verdict === 'correct' ? 'check' : 'self';
}

/** Scores a graded item. Assessed points are clamped to the scale's levels and word thresholds. */
export function scoreItem(item: PaperItem, result: ItemResult | undefined): ItemScore {
  if (!result || !isAssessable(result)) {
    const requirementPoints = item.rubric.map(() => 0);
    return { source: 'check', requirementPoints, awardedPoints: 0, openPoints: 0 };
  }

  const wordCount = hasWordThreshold(item.rubric) ? getWordCount(result) : null;
  const claimedPoints = getClaimedPoints(item, result);
  const source = getSource(result);
  const score: ItemScore = { source, requirementPoints: [], awardedPoints: 0, openPoints: 0 };
  getAttainableRubric(item, result).forEach((requirement, index) => {
    const points = resolvePoints(requirement, claimedPoints[index] ?? null, wordCount);
    score.requirementPoints.push(points);
    if (points === null) score.openPoints += requirement.maxPoints;
    else score.awardedPoints += points;
  });
  return score;
}
