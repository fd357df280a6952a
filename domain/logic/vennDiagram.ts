import { describesOverlap, isUniversal, type Proposition } from './proposition';
import type { Syllogism } from './syllogism';

export const VENN_CIRCLES = ['S', 'P', 'M'] as const;

/** A region is named by the circles that contain it. */
const REGIONS = ['S', 'P', 'M', 'SP', 'SM', 'PM', 'SPM'] as const;

export type VennCircle = (typeof VENN_CIRCLES)[number];
export type VennRegion = (typeof REGIONS)[number];

/** An x that has two `regions` is undecided, and is drawn on their boundary. */
export type VennStep =
  | { kind: 'shade' | 'mark'; regions: VennRegion[]; line: 'major' | 'minor' }
  | { kind: 'assumeExistence'; regions: VennRegion[]; circle: VennCircle };

/** Returns the regions that a universal proposition empties, or that a particular one occupies. */
function getRegions({ type, subject, predicate }: Proposition): VennRegion[] {
  const isInsidePredicate = describesOverlap(type);
  return REGIONS.filter(
    (region) =>
      region.includes(subject.symbol) && region.includes(predicate.symbol) === isInsidePredicate,
  );
}

function removeShadedRegions(
  regions: readonly VennRegion[],
  steps: readonly VennStep[],
): VennRegion[] {
  const shadedRegions = steps.flatMap((step) => (step.kind === 'shade' ? step.regions : []));
  return regions.filter((region) => !shadedRegions.includes(region));
}

export function isConclusionShown(steps: readonly VennStep[], conclusion: Proposition): boolean {
  const conclusionRegions = getRegions(conclusion);
  if (isUniversal(conclusion.type)) {
    return removeShadedRegions(conclusionRegions, steps).length === 0;
  }
  return steps.some(
    ({ kind, regions }) =>
      kind !== 'shade' && regions.every((region) => conclusionRegions.includes(region)),
  );
}

function buildPremiseSteps(syllogism: Syllogism): VennStep[] {
  const lines = ['major', 'minor'] as const;
  const shadeSteps = lines
    .filter((line) => isUniversal(syllogism[line].type))
    .map((line): VennStep => ({ kind: 'shade', line, regions: getRegions(syllogism[line]) }));
  const markSteps = lines
    .filter((line) => !isUniversal(syllogism[line].type))
    .map((line): VennStep => ({
      kind: 'mark',
      line,
      regions: removeShadedRegions(getRegions(syllogism[line]), shadeSteps),
    }));
  return [...shadeSteps, ...markSteps];
}

/**
 * Draws the premises, universal ones first. Adds an x for a term that is assumed not to be empty
 * only when the conclusion depends on it.
 */
export function buildVennSteps(syllogism: Syllogism): VennStep[] {
  const premiseSteps = buildPremiseSteps(syllogism);
  if (isConclusionShown(premiseSteps, syllogism.conclusion)) return premiseSteps;

  const existenceStep = VENN_CIRCLES.map((circle): VennStep => {
    const circleRegions = REGIONS.filter((region) => region.includes(circle));
    return {
      kind: 'assumeExistence',
      circle,
      regions: removeShadedRegions(circleRegions, premiseSteps),
    };
  }).find((step) => isConclusionShown([...premiseSteps, step], syllogism.conclusion));
  return existenceStep ? [...premiseSteps, existenceStep] : premiseSteps;
}
