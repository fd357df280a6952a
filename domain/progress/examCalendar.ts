import type { SubjectId } from '../subjects/subjectIds';
import { getCalendarDaysBetween } from '../time/localDays';

const JUNE_INDEX = 5;

/** The day of June 2027 of papers E.a and E.c. Every other subject is paper E.d. */
const JUNE_DAY_BY_SUBJECT: Partial<Record<SubjectId, number>> = {
  romanian: 14,
  mathematics: 15,
  history: 15,
};
const ELECTIVE_JUNE_DAY = 17;

export type ExamPaper = { subjectId: SubjectId; dayStartMs: number; daysLeft: number };

/** Returns the papers of `subjectIds` by date. `daysLeft` is negative for a past paper. */
export function listExamPapers(subjectIds: readonly SubjectId[], nowMs: number): ExamPaper[] {
  const papers = subjectIds.map((subjectId) => {
    const juneDay = JUNE_DAY_BY_SUBJECT[subjectId] ?? ELECTIVE_JUNE_DAY;
    const dayStartMs = new Date(2027, JUNE_INDEX, juneDay).getTime();
    return { subjectId, dayStartMs, daysLeft: getCalendarDaysBetween(nowMs, dayStartMs) };
  });
  return papers.sort((first, second) => first.dayStartMs - second.dayStartMs);
}

/** Returns today's or the next paper, or undefined after the last one. */
export function findNextPaper(papers: readonly ExamPaper[]): ExamPaper | undefined {
  return papers.find((paper) => paper.daysLeft >= 0);
}
