import { createSelector } from '@reduxjs/toolkit';

import { listExamPapers } from '@/domain/progress/examCalendar';
import type { RootState } from '@/store/createAppStore';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

export const selectTodayStartMs = (_state: RootState, todayStartMs: number): number => todayStartMs;

export const selectExamPapers = createSelector(
  [selectChosenSubjects, selectTodayStartMs],
  (subjects, todayStartMs) => {
    const subjectIds = subjects.map(({ id }) => id);
    return listExamPapers(subjectIds, todayStartMs);
  },
);

/** Returns the papers after today, by date. */
export const selectUpcomingPapers = createSelector([selectExamPapers], (papers) =>
  papers.filter(({ daysLeft }) => daysLeft > 0),
);
