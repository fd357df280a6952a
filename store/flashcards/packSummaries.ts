import { shallowEqual } from 'react-redux';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import type { CardRecord } from '@/domain/records/cardSchema';
import { COLLECTIONS, getPartitionId } from '@/domain/records/collections';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import { selectCollectionLoadStatus } from '@/store/persistence/storageStatusSlice';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

/** Recomputes the summary of a pack whose cards are loaded. Writes only when it differs. */
export function updatePackSummary(packId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const cardIds = new Set(listLoadedCards(state, packId).map(({ id }) => id));
    const deletedCardIds = selectRecords(state, 'cardSchedules')
      .filter((schedule) => schedule.packId === packId && !cardIds.has(schedule.id))
      .map(({ id }) => id);

    const summary = selectRecord(state, 'packSummaries', packId);
    const isCurrent =
      summary?.cardCount === cardIds.size && shallowEqual(summary.deletedCardIds, deletedCardIds);
    if (isCurrent) return;
    dispatch(saveRecord('packSummaries', { id: packId, cardCount: cardIds.size, deletedCardIds }));
  };
}

/** Returns the loaded cards of a pack, in unspecified order. */
export function listLoadedCards(state: RootState, packId: string): CardRecord[] {
  return selectRecords(state, 'cards').filter((card) => card.packId === packId);
}

/** Loads the cards of an own pack and recomputes its summary. Rejects when they fail to load. */
export function refreshPackSummary(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadCollection('cards', packId));
    const loadStatus = selectCollectionLoadStatus(getState(), 'cards', packId);
    if (loadStatus !== 'loaded') {
      throw new Error(`cards of packId ${packId} must be loaded, status is ${loadStatus}`);
    }
    dispatch(updatePackSummary(packId));
  };
}

/** Returns the distinct `packId` values of `cards`, which may include tombstones. */
export function listPackIds(cards: readonly BaseRecord[]): string[] {
  return [...new Set(cards.flatMap((card) => getPartitionId(COLLECTIONS.cards, card) ?? []))];
}
