import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { countPendingChanges, syncNow } from '@/store/sync/syncThunks';

const SYNC_TIMEOUT_MS = 8_000;

/** Returns true when the device holds photographed pages or generated cards, which never sync. */
export function selectHasDeviceOnlyWork(state: RootState): boolean {
  return (
    selectRecords(state, 'correctionDrafts').some(({ pages }) => pages.length > 0) ||
    selectRecords(state, 'cardGenerations').some(({ draftCards }) => draftCards.length > 0)
  );
}

/** Sends the waiting changes, and counts those that a sign-out would still lose. */
export function prepareSignOut(): AppThunk<Promise<{ pendingCount: number }>> {
  return async (dispatch) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<void>((resolve) => {
      timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    });
    await Promise.race([dispatch(syncNow()), timeout]);
    clearTimeout(timer);

    return { pendingCount: await dispatch(countPendingChanges()) };
  };
}
