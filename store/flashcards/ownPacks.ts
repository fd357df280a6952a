import { createSelector, nanoid } from '@reduxjs/toolkit';

import type { PackOutline } from '@/domain/flashcards/flashcardTypes';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

/** Returns the student's own packs, the newest first, without loading their cards. */
export const selectOwnPacks = createSelector(
  [
    (state: RootState) => selectRecords(state, 'packs'),
    (state: RootState) => selectRecords(state, 'packSummaries'),
  ],
  (packs, summaries): PackOutline[] => {
    const cardCountsById = new Map(summaries.map(({ id, cardCount }) => [id, cardCount]));
    return [...packs]
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(({ id, title, source }) => ({
        id,
        title,
        source,
        subjectId: null,
        cardCount: cardCountsById.get(id) ?? 0,
        coveredCardIds: [],
      }));
  },
);

/** Returns the id of the new pack. */
export function createEmptyPack(title: string): AppThunk<string> {
  return (dispatch, _getState, { clock }) => {
    const id = nanoid();
    dispatch(saveRecord('packs', { id, title, source: 'user', createdAt: clock.getNowMs() }));
    return id;
  };
}
