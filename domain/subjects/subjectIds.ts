/** The 13 subjects, in display order. */
export const SUBJECT_IDS = [
  'romanian',
  'mathematics',
  'computer-science',
  'physics',
  'chemistry',
  'biology',
  'history',
  'geography',
  'logic',
  'psychology',
  'sociology',
  'philosophy',
  'economics',
] as const;

export type SubjectId = (typeof SUBJECT_IDS)[number];

/** The subjects whose numeric answers are years and counts, which need no mathematical notation. */
export const HUMANITIES_SUBJECT_IDS: readonly SubjectId[] = [
  'romanian',
  'history',
  'psychology',
  'sociology',
  'philosophy',
];
