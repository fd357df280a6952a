import type { Rubric } from '../exercises/rubricSchema';
import {
  isWordThresholdMet,
  scoreRequirement,
  type WordThreshold,
} from '../exercises/selfAssessment';
import type { CorrectionItem } from './correctionSchemas';

/** What the language model proposes for one requirement. */
export type RequirementGrade = { points: number; comment: string };

type ScoringInput = {
  rubric: Rubric;
  /** `rubric` without the scores that a wrong final answer excludes. */
  attainableRubric?: Rubric;
  /** By requirement index. */
  grades: readonly RequirementGrade[];
  wordCount: number;
};

// A correction is study content, so its comments are Romanian in both interface languages.
const WRONG_FINAL_ANSWER_COMMENT =
  'Răspunsul final nu este corect, așa că acest pas nu primește punctajul întreg.';

function describeMissedThreshold(
  { minWordCount = 0, maxWordCount }: WordThreshold,
  wordCount: number,
): string {
  const limit = wordCount < minWordCount ? `cel puțin ${minWordCount}` : `cel mult ${maxWordCount}`;
  return `Numărul de cuvinte din răspunsul tău este ${wordCount}, iar baremul cere ${limit}.`;
}

/** Clamps `grades` to the rubric. Where a rule overrides a grade, the comment states that rule. */
export function scoreCorrection({
  rubric,
  attainableRubric,
  grades,
  wordCount,
}: ScoringInput): CorrectionItem[] {
  return rubric.map((requirement, index) => {
    const grade = grades[index];
    if (!grade) throw new RangeError(`grades has no entry at index ${index}`);

    const attainable = attainableRubric?.[index] ?? requirement;
    const item = {
      requirement: requirement.requirement,
      awardedPoints: scoreRequirement(attainable, grade.points, wordCount),
      maxPoints: requirement.maxPoints,
    };
    if (!isWordThresholdMet(requirement, wordCount)) {
      return { ...item, comment: describeMissedThreshold(requirement, wordCount) };
    }
    const isCapped = Math.min(grade.points, requirement.maxPoints) > attainable.maxPoints;
    return { ...item, comment: isCapped ? WRONG_FINAL_ANSWER_COMMENT : grade.comment };
  });
}
