import { BackendError, getFailureReason } from '@/domain/backend/BackendError';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import type { AppThunk } from '@/store/createAppStore';
import { GUEST_OWNER_ID } from '@/store/persistence/storageKeys';

import { assertSession } from './assertSession';
import { loadOutbox } from './outbox';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { selectWaitingRequests, sendWaitingRequests } from './requestQueue';
import { syncStatusChanged } from './syncStatusSlice';

/** After this many lost races against other devices, the run fails and backoff applies. */
const MAX_PUSH_ATTEMPT_COUNT = 5;

function exchangeChanges(): AppThunk<Promise<SyncStatus>> {
  return async (dispatch, _getState, { recordRepository, refusedVersions }) => {
    await dispatch(assertSession());
    for (let attemptIndex = 0; attemptIndex < MAX_PUSH_ATTEMPT_COUNT; attemptIndex += 1) {
      await dispatch(pullChanges());
      if ((await dispatch(pushChanges())) === 'outdated') continue;

      const outbox = await dispatch(loadOutbox());
      await recordRepository.markSyncedShards();
      return outbox.some(({ record }) => refusedVersions.has(record)) ? 'refused' : 'synced';
    }
    return 'failed';
  };
}

/** Resolves to false when the run must be retried. */
function syncRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { crashReporter, recordRepository }) => {
    dispatch(syncStatusChanged('syncing'));
    const status = await dispatch(exchangeChanges()).catch((error: unknown) => {
      const isExpected = error instanceof BackendError || recordRepository.isClosed;
      if (!isExpected) crashReporter.reportError(error, { operation: 'syncRecords' });
      return getFailureReason(error);
    });
    dispatch(syncStatusChanged(status));
    return status !== 'offline' && status !== 'failed';
  };
}

/** Enables sync, or returns false for a guest. The study data must be loaded. */
export function startSync(): AppThunk<boolean> {
  return (dispatch, _getState, { ownerId, recordScheduler, requestScheduler }) => {
    if (ownerId === GUEST_OWNER_ID) return false;
    recordScheduler.start(() => dispatch(syncRecords()));
    requestScheduler.start(() => dispatch(sendWaitingRequests()));
    return true;
  };
}

export function stopSync(): AppThunk {
  return (_dispatch, _getState, { recordScheduler, requestScheduler }) => {
    recordScheduler.stop();
    requestScheduler.stop();
  };
}

/** Syncs the records and sends the queued requests. Never rejects: see `selectSyncStatus`. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { recordScheduler, requestScheduler }) => {
    await Promise.all([recordScheduler.requestRun(), requestScheduler.requestRun()]);
  };
}

/** Runs `syncNow`, and includes the records that the server refused earlier. */
export function retrySync(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { refusedVersions }) => {
    refusedVersions.clear();
    return dispatch(syncNow());
  };
}

/** Resolves to the number of records and requests that the server has not received. */
export function countPendingChanges(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const outbox = await dispatch(loadOutbox());
    return outbox.length + selectWaitingRequests(getState()).length;
  };
}
