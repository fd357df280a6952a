import { isAffirmative, isDistributed, isUniversal } from './proposition';
import { buildSyllogism, type Syllogism, type SyllogismForm } from './syllogism';

/** The general laws of the syllogism, in textbook order. Each is named after its violation. */
export const SYLLOGISM_RULES = [
  'middleTermUndistributed',
  'illicitMajor',
  'illicitMinor',
  'twoNegativePremises',
  'negativeFromAffirmatives',
  'affirmativeFromNegative',
  'twoParticularPremises',
  'universalFromParticular',
] as const;

export type SyllogismRule = (typeof SYLLOGISM_RULES)[number];

export type SyllogismVerdict = { isValid: boolean; violatedRules: SyllogismRule[] };

function findViolations({ major, minor, conclusion }: Syllogism): Record<SyllogismRule, boolean> {
  const negativeCount = [major, minor].filter(({ type }) => !isAffirmative(type)).length;
  const particularCount = [major, minor].filter(({ type }) => !isUniversal(type)).length;

  return {
    middleTermUndistributed: !isDistributed(major, 'M') && !isDistributed(minor, 'M'),
    illicitMajor: isDistributed(conclusion, 'P') && !isDistributed(major, 'P'),
    illicitMinor: isDistributed(conclusion, 'S') && !isDistributed(minor, 'S'),
    twoNegativePremises: negativeCount === 2,
    negativeFromAffirmatives: negativeCount === 0 && !isAffirmative(conclusion.type),
    affirmativeFromNegative: negativeCount > 0 && isAffirmative(conclusion.type),
    twoParticularPremises: particularCount === 2,
    universalFromParticular: particularCount > 0 && isUniversal(conclusion.type),
  };
}

/** Applies the general laws. As in the official scales, no term is empty. */
export function checkSyllogism(form: SyllogismForm): SyllogismVerdict {
  const violations = findViolations(buildSyllogism(form));
  const violatedRules = SYLLOGISM_RULES.filter((rule) => violations[rule]);
  return { isValid: violatedRules.length === 0, violatedRules };
}
