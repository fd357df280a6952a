import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName, getPartitionId } from '@/domain/records/collections';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectCollectionLoadStatus } from '@/store/persistence/storageStatusSlice';
import { findRecord } from '@/store/records/recordTable';
import { recordsMerged } from '@/store/records/recordsReducer';

function isRequestedInState(
  state: RootState,
  collection: CollectionName,
  record: BaseRecord,
): boolean {
  const definition = COLLECTIONS[collection];
  return (
    !definition.isLazy ||
    selectCollectionLoadStatus(state, collection) !== 'idle' ||
    selectCollectionLoadStatus(state, collection, getPartitionId(definition, record)) !== 'idle' ||
    findRecord(state.records[collection], record.id) !== undefined
  );
}

/** Stores `records` with their metadata as given. Those of an unloaded partition skip Redux. */
export function storeVersions(collection: CollectionName, records: BaseRecord[]): AppThunk {
  return (dispatch, getState, { recordRepository }) => {
    if (records.length === 0) return;
    recordRepository.saveBatches([{ collection, records }]);
    const state = getState();
    const stateRecords = records.filter((record) => isRequestedInState(state, collection, record));
    dispatch(recordsMerged([{ collection, records: stateRecords }]));
  };
}
