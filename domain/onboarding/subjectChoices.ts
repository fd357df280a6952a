import type { SubjectId } from '../subjects/subjectIds';
import {
  getVariantGroups,
  type SyllabusVariant,
  type VariantGroup,
} from '../subjects/syllabusVariants';

/** The state of the subject form. A variant belongs to one subject, so one list holds them all. */
export type SubjectSelection = { subjectIds: SubjectId[]; variants: SyllabusVariant[] };

type SubjectChoice = { id: SubjectId; syllabusVariants: SyllabusVariant[] };

/** The compulsory papers of each school profile, with one elective that the student can change. */
export const PROFILE_PRESETS = [
  {
    id: 'mateInfo',
    subjectIds: ['romanian', 'mathematics', 'computer-science'],
    variants: ['real', 'm1', 'mate-info', 'teoretic'],
  },
  {
    id: 'naturalSciences',
    subjectIds: ['romanian', 'mathematics', 'biology'],
    variants: ['real', 'm2', 'natural-sciences', 'teoretic'],
  },
  { id: 'humanities', subjectIds: ['romanian', 'history', 'geography'], variants: ['uman'] },
  { id: 'vocational', subjectIds: ['romanian', 'history', 'geography'], variants: ['real'] },
] as const satisfies ({ id: string } & SubjectSelection)[];

export function toggleSubject(selection: SubjectSelection, subjectId: SubjectId): SubjectSelection {
  const otherIds = selection.subjectIds.filter((id) => id !== subjectId);
  const wasSelected = selection.subjectIds.includes(subjectId);
  return { ...selection, subjectIds: wasSelected ? otherIds : [...otherIds, subjectId] };
}

export function getSelectedVariants(
  selection: SubjectSelection,
  group: VariantGroup,
): SyllabusVariant[] {
  return selection.variants.filter((variant) => group.variants.includes(variant));
}

export function clearVariants(selection: SubjectSelection, group: VariantGroup): SubjectSelection {
  return {
    ...selection,
    variants: selection.variants.filter((variant) => !group.variants.includes(variant)),
  };
}

/**
 * Selects `variant`. In a full group it replaces the earliest selection. In a group that takes
 * several variants, selecting one again removes it.
 */
export function selectVariant(
  selection: SubjectSelection,
  group: VariantGroup,
  variant: SyllabusVariant,
): SubjectSelection {
  const otherVariants = getSelectedVariants(selection, group).filter(
    (selected) => selected !== variant,
  );
  const isRemoval = group.selectionCount > 1 && selection.variants.includes(variant);
  const groupVariants = isRemoval
    ? otherVariants
    : [...otherVariants, variant].slice(-group.selectionCount);
  return {
    ...selection,
    variants: [...clearVariants(selection, group).variants, ...groupVariants],
  };
}

/** The Mathematics track selects the student's papers, so it cannot stay open. */
export function isGroupRequired(group: VariantGroup): boolean {
  return group.id === 'mathTrack';
}

export function isGroupComplete(selection: SubjectSelection, group: VariantGroup): boolean {
  const selectedCount = getSelectedVariants(selection, group).length;
  return selectedCount === group.selectionCount || (selectedCount === 0 && !isGroupRequired(group));
}

export function convertToChoices(selection: SubjectSelection): SubjectChoice[] {
  return selection.subjectIds.map((id) => ({
    id,
    syllabusVariants: getVariantGroups(id).flatMap((group) =>
      getSelectedVariants(selection, group),
    ),
  }));
}

export function convertToSelection(choices: readonly SubjectChoice[]): SubjectSelection {
  return {
    subjectIds: choices.map(({ id }) => id),
    variants: choices.flatMap(({ syllabusVariants }) => syllabusVariants),
  };
}
