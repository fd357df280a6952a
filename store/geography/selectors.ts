import { createSelector } from '@reduxjs/toolkit';

import type { ProgressById } from '@/domain/geography/practice';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

export function selectIsGeographyChosen(state: RootState): boolean {
  return selectChosenSubjects(state).some(({ id }) => id === 'geography');
}

export const selectProgressById = createSelector(
  [(state: RootState) => selectRecords(state, 'exerciseProgress')],
  (records): ProgressById => new Map(records.map((record) => [record.id, record])),
);
