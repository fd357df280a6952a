import type { SubjectId } from '@/domain/subjects/subjectIds';

type Minimums = { chapterCount: number; lessonCount: number; figureCount: number };

export type MinimumsBySubject = Partial<Record<SubjectId, Minimums>>;

/** One lesson a syllabus topic. The figure counts add up to 80. */
export const SUBJECT_MINIMUMS: Record<SubjectId, Minimums> = {
  romanian: { chapterCount: 14, lessonCount: 20, figureCount: 3 },
  mathematics: { chapterCount: 20, lessonCount: 24, figureCount: 14 },
  'computer-science': { chapterCount: 12, lessonCount: 15, figureCount: 6 },
  physics: { chapterCount: 14, lessonCount: 19, figureCount: 12 },
  chemistry: { chapterCount: 14, lessonCount: 22, figureCount: 6 },
  biology: { chapterCount: 18, lessonCount: 23, figureCount: 14 },
  history: { chapterCount: 10, lessonCount: 12, figureCount: 4 },
  geography: { chapterCount: 12, lessonCount: 18, figureCount: 6 },
  logic: { chapterCount: 8, lessonCount: 14, figureCount: 5 },
  psychology: { chapterCount: 10, lessonCount: 16, figureCount: 3 },
  sociology: { chapterCount: 6, lessonCount: 12, figureCount: 2 },
  philosophy: { chapterCount: 6, lessonCount: 11, figureCount: 1 },
  economics: { chapterCount: 8, lessonCount: 14, figureCount: 4 },
};
