import { nanoid } from '@reduxjs/toolkit';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName, type RecordFields } from '@/domain/records/collections';
import type { ConflictCopy } from '@/domain/records/conflictCopySchema';
import { getTexts, hasLostText } from '@/domain/sync/recordVersions';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { findRecord } from '@/store/records/recordTable';
import { selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord, saveRecords } from '@/store/records/recordThunks';

/** Returns the conflict copies of one record, newest first, in a new array. */
export function selectConflictCopies(
  state: RootState,
  collection: CollectionName,
  recordId: string,
): ConflictCopy[] {
  return selectRecords(state, 'conflictCopies')
    .filter((copy) => copy.collection === collection && copy.recordId === recordId)
    .sort((first, second) => second.editedAt - first.editedAt);
}

export function selectHasConflictCopy(
  state: RootState,
  collection: CollectionName,
  record: BaseRecord,
): boolean {
  const texts = Object.entries(getTexts(record, COLLECTIONS[collection].textFields ?? []));
  return selectConflictCopies(state, collection, record.id).some(({ textsByField }) =>
    texts.every(([field, text]) => textsByField[field] === text),
  );
}

/** Resolves when the text of `records` is stored. Only then may the records be replaced. */
export function saveConflictCopies(
  collection: CollectionName,
  records: BaseRecord[],
): AppThunk<Promise<void>> {
  return (dispatch) => {
    const copies = records.map((record) => ({
      id: nanoid(),
      collection,
      recordId: record.id,
      textsByField: getTexts(record, COLLECTIONS[collection].textFields ?? []),
      editedAt: record.updatedAt,
    }));
    dispatch(saveRecords('conflictCopies', copies));
    return dispatch(flushWrites());
  };
}

/**
 * Puts the text of `copy` into its record, which must be loaded and may be deleted. The replaced
 * text becomes a conflict copy. Rejects when a write fails, with both texts kept.
 */
export function restoreConflictCopy(
  collection: CollectionName,
  copy: ConflictCopy,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = findRecord(getState().records[collection], copy.recordId);
    if (!record) throw new Error(`Record ${copy.recordId} of ${collection} is not loaded`);

    const restoredRecord = { ...record, ...copy.textsByField, deletedAt: undefined };
    if (hasLostText({ winner: restoredRecord, loser: record }, Object.keys(copy.textsByField))) {
      await dispatch(saveConflictCopies(collection, [record]));
    }
    dispatch(saveRecord(collection, restoredRecord as RecordFields<CollectionName>));
    await dispatch(flushWrites());
    dispatch(deleteRecord('conflictCopies', copy.id));
  };
}
