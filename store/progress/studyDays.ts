import { createSelector } from '@reduxjs/toolkit';

import { listDayKeys } from '@/domain/progress/studyDays';
import { getLocalDayKey } from '@/domain/time/localDays';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

export function recordReviewDay(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const id = getLocalDayKey(clock.getNowMs());
    if (!selectRecord(getState(), 'reviewDays', id)) dispatch(saveRecord('reviewDays', { id }));
  };
}

/** Returns the local dates with any study. `attempts` must be loaded. */
export const selectStudyDayKeys = createSelector(
  [
    (state: RootState) => selectRecords(state, 'attempts'),
    (state: RootState) => selectRecords(state, 'lessonProgress'),
    (state: RootState) => selectRecords(state, 'simulationAttempts'),
    (state: RootState) => selectRecords(state, 'reviewDays'),
  ],
  (attempts, lessons, simulationAttempts, reviewDays): ReadonlySet<string> => {
    const instantsMs = [
      ...attempts.map(({ answeredAt }) => answeredAt),
      ...lessons.filter(({ isCovered }) => isCovered).map(({ updatedAt }) => updatedAt),
      ...simulationAttempts.map(({ startedAt }) => startedAt),
    ];
    return new Set([...listDayKeys(instantsMs), ...reviewDays.map(({ id }) => id)]);
  },
);
