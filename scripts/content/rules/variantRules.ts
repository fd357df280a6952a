import type { SubjectId } from '@/domain/subjects/subjectIds';
import { getVariantGroups, type SyllabusVariant } from '@/domain/subjects/syllabusVariants';

export function checkVariantsOfSubject(
  variants: SyllabusVariant[],
  subjectId: SubjectId,
): string[] {
  const subjectVariants = getVariantGroups(subjectId).flatMap((group) => group.variants);
  return variants
    .filter((variant) => !subjectVariants.includes(variant))
    .map((variant) => `syllabus variant ${variant} does not belong to ${subjectId}`);
}

/** Material requires all its variants, so `[m1, m2]` would hide it from both tracks. */
export function checkVariantsCompatible(
  variants: SyllabusVariant[],
  subjectId: SubjectId,
): string[] {
  return getVariantGroups(subjectId).flatMap((group) => {
    const requiredVariants = group.variants.filter((variant) => variants.includes(variant));
    if (requiredVariants.length <= group.selectionCount) return [];
    return `no student follows all of the syllabus variants ${requiredVariants.join(', ')}`;
  });
}
