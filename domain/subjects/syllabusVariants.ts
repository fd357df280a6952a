import type { SubjectId } from './subjectIds';

export const SYLLABUS_VARIANTS = [
  'real',
  'uman',
  'm1',
  'm2',
  'mate-info',
  'natural-sciences',
  'teoretic',
  'tehnologic',
  'mechanics',
  'thermodynamics',
  'direct-current',
  'optics',
  'inorganic',
  'organic',
  'plant-animal',
  'anatomy',
] as const;

export type SyllabusVariant = (typeof SYLLABUS_VARIANTS)[number];

/** One onboarding question: the student selects `selectionCount` of `variants`, or none. */
export type VariantGroup = {
  id:
    | 'romanian'
    | 'mathTrack'
    | 'computerScience'
    | 'physics'
    | 'physicsModules'
    | 'chemistry'
    | 'biology';
  subjectId: SubjectId;
  variants: readonly SyllabusVariant[];
  selectionCount: number;
};

const VARIANT_GROUPS: readonly VariantGroup[] = [
  { id: 'romanian', subjectId: 'romanian', variants: ['real', 'uman'], selectionCount: 1 },
  { id: 'mathTrack', subjectId: 'mathematics', variants: ['m1', 'm2'], selectionCount: 1 },
  {
    id: 'computerScience',
    subjectId: 'computer-science',
    variants: ['mate-info', 'natural-sciences'],
    selectionCount: 1,
  },
  { id: 'physics', subjectId: 'physics', variants: ['teoretic', 'tehnologic'], selectionCount: 1 },
  {
    id: 'physicsModules',
    subjectId: 'physics',
    variants: ['mechanics', 'thermodynamics', 'direct-current', 'optics'],
    selectionCount: 2,
  },
  {
    id: 'chemistry',
    subjectId: 'chemistry',
    variants: ['inorganic', 'organic'],
    selectionCount: 1,
  },
  { id: 'biology', subjectId: 'biology', variants: ['plant-animal', 'anatomy'], selectionCount: 1 },
];

export function getVariantGroups(subjectId: SubjectId): VariantGroup[] {
  return VARIANT_GROUPS.filter((group) => group.subjectId === subjectId);
}

/** Returns `selectedVariants`, plus every variant of each group that has no selection. */
export function getActiveVariants(
  subjectId: SubjectId,
  selectedVariants: readonly SyllabusVariant[],
): SyllabusVariant[] {
  return getVariantGroups(subjectId).flatMap((group) => {
    const selectedInGroup = group.variants.filter((variant) => selectedVariants.includes(variant));
    return selectedInGroup.length > 0 ? selectedInGroup : group.variants;
  });
}

/** Returns true when every variant in `requiredVariants` is in `activeVariants`. */
export function isInSyllabus(
  requiredVariants: readonly SyllabusVariant[],
  activeVariants: readonly SyllabusVariant[],
): boolean {
  return requiredVariants.every((variant) => activeVariants.includes(variant));
}
