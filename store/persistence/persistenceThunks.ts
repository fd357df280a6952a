import { COLLECTION_NAMES, COLLECTIONS, type CollectionName } from '@/domain/records/collections';
import type { AppThunk } from '@/store/createAppStore';
import { recordsMerged } from '@/store/records/recordsReducer';

import { getPartitionPath } from './storageKeys';
import { loadStatusChanged, STUDY_DATA_SCOPE } from './storageStatusSlice';

function loadScope(
  scope: string,
  collections: CollectionName[],
  partitionId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordRepository, crashReporter }) => {
    if (getState().storageStatus.loadStatuses[scope] === 'loaded') return;

    dispatch(loadStatusChanged({ scope, status: 'loading' }));
    try {
      dispatch(recordsMerged(await recordRepository.loadBatches(collections, partitionId)));
      dispatch(loadStatusChanged({ scope, status: 'loaded' }));
    } catch (error) {
      crashReporter.reportError(error, { operation: 'loadRecords' });
      dispatch(loadStatusChanged({ scope, status: 'failed' }));
    }
  };
}

/** Loads every collection that is not lazy. Never rejects: see `selectLoadStatus`. */
export function loadStudyData(): AppThunk<Promise<void>> {
  const collections = COLLECTION_NAMES.filter((collection) => !COLLECTIONS[collection].isLazy);
  return loadScope(STUDY_DATA_SCOPE, collections);
}

/** Loads a lazy collection, or one partition of it. Never rejects: see `selectCollectionLoadStatus`. */
export function loadCollection(
  collection: CollectionName,
  partitionId?: string,
): AppThunk<Promise<void>> {
  return loadScope(getPartitionPath(collection, partitionId), [collection], partitionId);
}

/** Writes without waiting for a retry. Resolves when every change is stored, rejects on failure. */
export function flushWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { recordRepository }) => recordRepository.flushWrites();
}

/** Stops sync and finishes the started writes. Later changes and responses are not stored. */
export function closeStore(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { recordRepository, recordScheduler, requestScheduler }) => {
    recordScheduler.stop();
    requestScheduler.stop();
    return recordRepository.close();
  };
}
