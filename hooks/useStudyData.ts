import { useEffect } from 'react';

import { repairOwnPacks } from '@/store/flashcards/packCreation';
import { flushWrites, loadStudyData } from '@/store/persistence/persistenceThunks';
import { type LoadStatus, selectLoadStatus } from '@/store/persistence/storageStatusSlice';

import { useAppStateChange } from './useAppStateChange';
import { useAppDispatch, useAppSelector } from './useStore';

/** Loads the stored records at start, and flushes pending writes when the app's state changes. */
export function useStudyData(): { loadStatus: LoadStatus; retryLoad: () => void } {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);

  useEffect(() => {
    void dispatch(loadStudyData());
  }, [dispatch]);

  useEffect(() => {
    if (loadStatus === 'loaded') void dispatch(repairOwnPacks());
  }, [dispatch, loadStatus]);

  useAppStateChange(() => {
    // `selectSaveStatus` reports a failure, and the repository retries it.
    dispatch(flushWrites()).catch(() => undefined);
  });

  return { loadStatus, retryLoad: () => void dispatch(loadStudyData()) };
}
