import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByCardId } from '@/store/subjects/syllabus';

/** Returns the schedules of the reviewed cards in the student's syllabus. */
export const selectActiveSchedules = createSelector(
  [(state: RootState) => selectRecords(state, 'cardSchedules'), selectSyllabusLessonsByCardId],
  (schedules, lessonsByCardId) => schedules.filter(({ id }) => lessonsByCardId.has(id)),
);
