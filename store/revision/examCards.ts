import { createSelector } from '@reduxjs/toolkit';

import { isInFinalWeeks, listExamCardIds } from '@/domain/revision/examCards';
import type { RootState } from '@/store/createAppStore';
import { selectPackProgress } from '@/store/flashcards/reviewPlan';
import { selectExamPapers, selectTodayStartMs } from '@/store/progress/examPapers';
import { selectRecords } from '@/store/records/recordSelectors';

/** Returns today's share of the cards that would next fall due after their paper. */
export const selectExamCardIds = createSelector(
  [
    selectExamPapers,
    selectPackProgress,
    (state: RootState) => selectRecords(state, 'cardRevisions'),
    selectTodayStartMs,
  ],
  (papers, packs, revisions, todayStartMs): string[] => {
    const revisedAtById = new Map(revisions.map(({ id, revisedAt }) => [id, revisedAt]));
    // An own pack has no subject, so its cards are revised before the first paper.
    const firstSubjectId = papers[0]?.subjectId;
    return papers.filter(isInFinalWeeks).flatMap(({ subjectId, daysLeft }) => {
      const schedules = packs
        .filter(({ pack }) => (pack.subjectId ?? firstSubjectId) === subjectId)
        .flatMap((pack) => pack.schedules);
      return listExamCardIds({ schedules, revisedAtById, daysLeft, todayStartMs });
    });
  },
);
