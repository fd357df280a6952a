import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByCardId } from '@/store/subjects/syllabus';

/** Returns the schedules of the reviewed cards in the student's syllabus and own packs. */
export const selectActiveSchedules = createSelector(
  [
    (state: RootState) => selectRecords(state, 'cardSchedules'),
    selectSyllabusLessonsByCardId,
    (state: RootState) => selectRecords(state, 'packs'),
    (state: RootState) => selectRecords(state, 'packSummaries'),
  ],
  (schedules, lessonsByCardId, ownPacks, summaries) => {
    const ownPackIds = new Set(ownPacks.map(({ id }) => id));
    const deletedCardIds = new Set(summaries.flatMap((summary) => summary.deletedCardIds));
    return schedules.filter(({ id, packId }) =>
      ownPackIds.has(packId) ? !deletedCardIds.has(id) : lessonsByCardId.has(id),
    );
  },
);
