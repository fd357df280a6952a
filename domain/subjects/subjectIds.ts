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
