import { createSelector } from '@reduxjs/toolkit';

import type { CardContent, CardRecord } from '@/domain/records/cardSchema';
import type { ProgressOptions } from '@/services/createCheckpoint';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord, saveRecords } from '@/store/records/recordThunks';

import { buildCardFields, createPackWithCards, type NewPack } from './packCreation';
import { listLoadedCards, refreshPackSummary, updatePackSummary } from './packSummaries';

export type PackTarget = { packId: string } | NewPack;

function compareCards(first: CardRecord, second: CardRecord): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

/** Returns the cards of an own pack in study order. `refreshPackSummary` loads them. */
export const selectPackCards = createSelector(
  [
    (state: RootState) => selectRecords(state, 'cards'),
    (_state: RootState, packId: string) => packId,
  ],
  (cards, packId) => cards.filter((card) => card.packId === packId).sort(compareCards),
);

/**
 * Appends `contents` to an existing pack or creates one with them, and resolves to the pack id.
 * Adds nothing when it rejects. `options` applies to a new pack.
 */
export function addCards(
  target: PackTarget,
  contents: readonly CardContent[],
  options: ProgressOptions = {},
): AppThunk<Promise<string>> {
  if (!('packId' in target)) return createPackWithCards(target, contents, options);

  return async (dispatch, getState) => {
    const { packId } = target;
    if (!selectRecord(getState(), 'packs', packId)) {
      throw new RangeError(`packId ${packId} is not an own pack`);
    }
    await dispatch(refreshPackSummary(packId));
    const nextPosition = listLoadedCards(getState(), packId).reduce(
      (maximum, { position }) => Math.max(maximum, position + 1),
      0,
    );
    dispatch(saveRecords('cards', buildCardFields(packId, contents, nextPosition)));
    dispatch(updatePackSummary(packId));
    return packId;
  };
}

/** Replaces a loaded card, or restores a deleted one with its schedule. */
export function saveCard(card: CardRecord): AppThunk {
  return (dispatch) => {
    dispatch(saveRecord('cards', card));
    dispatch(updatePackSummary(card.packId));
  };
}

export function deleteCard({ id, packId }: CardRecord): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecord('cards', id));
    dispatch(updatePackSummary(packId));
  };
}
