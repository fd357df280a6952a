import { useCallback, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshPackSummary } from '@/store/flashcards/packSummaries';
import {
  type LoadStatus,
  selectCollectionLoadStatus,
} from '@/store/persistence/storageStatusSlice';

/** Loads the cards of an own pack. Does nothing while `packId` is undefined. */
export function usePackLoad(packId: string | undefined): {
  loadStatus: LoadStatus;
  retryLoad: () => void;
} {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => selectCollectionLoadStatus(state, 'cards', packId));

  const loadCards = useCallback((): void => {
    // `loadStatus` reports a failure.
    if (packId !== undefined) dispatch(refreshPackSummary(packId)).catch(() => undefined);
  }, [dispatch, packId]);

  useEffect(loadCards, [loadCards]);
  return { loadStatus, retryLoad: loadCards };
}
