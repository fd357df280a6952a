import type { SubjectId } from '@/domain/subjects/subjectIds';

type Minimums = { chapterCount: number; lessonCount: number; figureCount: number };

export type MinimumsBySubject = Partial<Record<SubjectId, Minimums>>;

/** A subject without an entry has no minimum size. */
export const SUBJECT_MINIMUMS: MinimumsBySubject = {
  mathematics: { chapterCount: 4, lessonCount: 4, figureCount: 1 },
  biology: { chapterCount: 4, lessonCount: 4, figureCount: 1 },
};
