import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import {
  type LoadStatus,
  selectCollectionLoadStatus,
} from '@/store/persistence/storageStatusSlice';

export function useNotesLoad(): { loadStatus: LoadStatus; retryLoad: () => void } {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => selectCollectionLoadStatus(state, 'notes'));

  useEffect(() => {
    if (loadStatus === 'idle') void dispatch(loadCollection('notes'));
  }, [dispatch, loadStatus]);

  return { loadStatus, retryLoad: () => void dispatch(loadCollection('notes')) };
}
