import { nanoid } from '@reduxjs/toolkit';

import type { CardContent } from '@/domain/records/cardSchema';
import type { RecordFields } from '@/domain/records/collections';
import type { Pack } from '@/domain/records/packSchema';
import { createCheckpoint, type ProgressOptions } from '@/services/createCheckpoint';
import type { AppThunk } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import {
  commitRecordBatches,
  createRecordBatch,
  deleteRecord,
  saveRecord,
} from '@/store/records/recordThunks';

import { purgeDeletedPacks } from './deletedPacks';
import { listPackIds, refreshPackSummary } from './packSummaries';

const CARDS_PER_WRITE = 500;

export type NewPack = Pick<Pack, 'title' | 'source'>;

export function buildCardFields(
  packId: string,
  contents: readonly CardContent[],
  firstPosition: number,
): RecordFields<'cards'>[] {
  return contents.map((content, index) => ({
    ...content,
    id: nanoid(),
    packId,
    position: firstPosition + index,
  }));
}

function eraseIncompletePack(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordRepository }) => {
    // Lists partitions from storage, so that one whose pack failed to load is retained too.
    const cards = await recordRepository.loadRecords('cards');
    const retainedIds = new Set([
      ...selectRecords(getState(), 'packSummaries').map(({ id }) => id),
      ...listPackIds(cards),
    ]);
    retainedIds.delete(packId);
    await recordRepository.prunePartitions('cards', [...retainedIds]);
    dispatch(deleteRecord('packSummaries', packId));
  };
}

/** Stores the cards first and the pack last, so that no partial pack is ever visible. */
export function createPackWithCards(
  newPack: NewPack,
  contents: readonly CardContent[],
  options: ProgressOptions,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { clock, recordRepository }) => {
    const id = nanoid();
    const nowMs = clock.getNowMs();
    const checkpoint = createCheckpoint(options);
    const summary = { id, cardCount: contents.length, deletedCardIds: [] };
    try {
      dispatch(saveRecord('packSummaries', { ...summary, isIncomplete: true }));
      await dispatch(flushWrites());
      for (let offset = 0; offset < contents.length; offset += CARDS_PER_WRITE) {
        const cards = buildCardFields(id, contents.slice(offset, offset + CARDS_PER_WRITE), offset);
        // The cards stay out of Redux, from which a rollback could not remove them.
        recordRepository.saveBatches([createRecordBatch(getState(), 'cards', cards, nowMs)]);
        await dispatch(flushWrites());
        await checkpoint((offset + cards.length) / contents.length);
      }
    } catch (error) {
      await dispatch(eraseIncompletePack(id));
      throw error;
    }

    dispatch(
      commitRecordBatches([
        createRecordBatch(getState(), 'packs', [{ ...newPack, id, createdAt: nowMs }], nowMs),
        createRecordBatch(getState(), 'packSummaries', [summary], nowMs),
      ]),
    );
    return id;
  };
}

/** Erases interrupted and long-deleted packs, and adds missing summaries. Run it at start. */
export function repairOwnPacks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const state = getState();
    const erasures = selectRecords(state, 'packSummaries')
      .filter(({ id, isIncomplete }) => isIncomplete && !selectRecord(state, 'packs', id))
      .map(({ id }) => dispatch(eraseIncompletePack(id)));
    const refreshes = selectRecords(state, 'packs')
      .filter(({ id }) => !selectRecord(state, 'packSummaries', id))
      .map(({ id }) => dispatch(refreshPackSummary(id)));
    const purge = dispatch(purgeDeletedPacks());
    await Promise.all([...erasures, ...refreshes, purge]).catch((error: unknown) =>
      crashReporter.reportError(error, { operation: 'repairOwnPacks' }),
    );
  };
}
