import { useEffect } from 'react';

import type { CollectionName } from '@/domain/records/collections';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import {
  type LoadStatus,
  selectCollectionLoadStatus,
} from '@/store/persistence/storageStatusSlice';

import { useAppDispatch, useAppSelector } from './useStore';

/** Loads a lazy collection that has no partitions. */
export function useCollectionLoad(collection: CollectionName): {
  loadStatus: LoadStatus;
  retryLoad: () => void;
} {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => selectCollectionLoadStatus(state, collection));

  useEffect(() => {
    if (loadStatus === 'idle') void dispatch(loadCollection(collection));
  }, [dispatch, collection, loadStatus]);

  return { loadStatus, retryLoad: () => void dispatch(loadCollection(collection)) };
}
