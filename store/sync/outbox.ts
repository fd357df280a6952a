import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName, getPartitionId } from '@/domain/records/collections';
import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';

export type OutboxEntry = { collection: CollectionName; record: BaseRecord };

/** Returns true for a record of an unfinished or interrupted bulk write, or of a deleted parent. */
function isParentMissing(state: RootState, { collection, record }: OutboxEntry): boolean {
  const definition = COLLECTIONS[collection];
  const parentId = getPartitionId(definition, record);
  if (definition.parentCollection === undefined || parentId === undefined) return false;
  return !selectRecord(state, definition.parentCollection as CollectionName, parentId);
}

/** Resolves to the dirty records, loaded or not, in upload order. */
export function loadOutbox(): AppThunk<Promise<OutboxEntry[]>> {
  return async (_dispatch, getState, { recordRepository }) => {
    await recordRepository.loadUnsyncedShards(SYNCED_COLLECTION_NAMES);
    return SYNCED_COLLECTION_NAMES.flatMap((collection) =>
      recordRepository.getDirtyRecords(collection).map((record) => ({ collection, record })),
    ).filter((entry) => !isParentMissing(getState(), entry));
  };
}
