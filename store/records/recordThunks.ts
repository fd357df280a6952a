import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName, type RecordFields } from '@/domain/records/collections';
import type { AppThunk, RootState } from '@/store/createAppStore';

import { selectRecord } from './recordSelectors';
import { findRecord } from './recordTable';
import { type RecordBatch, recordsMerged } from './recordsReducer';

/**
 * Adds metadata to each item of `fieldsList`; the last item with a given id wins. Throws a ZodError
 * on invalid fields, so that nothing is stored that could not be read back.
 */
export function createRecordBatch<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  fieldsList: readonly RecordFields<Name>[],
  nowMs: number,
): RecordBatch {
  const { schema, isDeviceOnly } = COLLECTIONS[collection];
  const recordsById = new Map<string, BaseRecord>();
  for (const fields of fieldsList) {
    const previous = findRecord(state.records[collection], fields.id);
    // updatedAt must grow even when the clock is set back.
    const updatedAt = previous ? Math.max(nowMs, previous.updatedAt + 1) : nowMs;
    recordsById.set(fields.id, schema.parse({ ...fields, updatedAt, isDirty: !isDeviceOnly }));
  }
  return { collection, records: [...recordsById.values()] };
}

/** Updates the state synchronously and starts the write. Several batches are stored atomically. */
export function commitRecordBatches(batches: RecordBatch[]): AppThunk {
  return (dispatch, _getState, { recordRepository, recordScheduler }) => {
    recordRepository.saveBatches(batches);
    dispatch(recordsMerged(batches));
    for (const { collection, records } of batches) {
      if (COLLECTIONS[collection].isDeviceOnly) continue;
      recordScheduler.addChanges(records.map(({ id }) => `${collection}/${id}`));
    }
  };
}

/** Creates or replaces records. Dispatch `flushWrites` to wait until they are stored. */
export function saveRecords<Name extends CollectionName>(
  collection: Name,
  fieldsList: readonly RecordFields<Name>[],
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const batch = createRecordBatch(getState(), collection, fieldsList, clock.getNowMs());
    dispatch(commitRecordBatches([batch]));
  };
}

export function saveRecord<Name extends CollectionName>(
  collection: Name,
  fields: RecordFields<Name>,
): AppThunk {
  return saveRecords(collection, [fields]);
}

/** Replaces loaded records with tombstones, and ignores other `ids`. */
export function deleteRecords(collection: CollectionName, ids: readonly string[]): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const nowMs = clock.getNowMs();
    const liveRecords = ids.flatMap((id) => selectRecord(state, collection, id) ?? []);
    const { records } = createRecordBatch(state, collection, liveRecords, nowMs);
    const tombstones = records.map((record) => ({ ...record, deletedAt: nowMs }));
    dispatch(commitRecordBatches([{ collection, records: tombstones }]));
  };
}

export function deleteRecord(collection: CollectionName, id: string): AppThunk {
  return deleteRecords(collection, [id]);
}
