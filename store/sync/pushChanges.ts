import { BackendError, getFailureReason } from '@/domain/backend/BackendError';
import {
  getHeadPath,
  getRecordPath,
  getRemoteFields,
  splitIntoCommits,
} from '@/domain/sync/syncProtocol';
import type { AppThunk } from '@/store/createAppStore';

import { storeVersions } from './localVersions';
import { loadOutbox, type OutboxEntry } from './outbox';
import { fetchHeadRevision, pullRecord } from './pullChanges';

/** `outdated`: another device committed first, so the caller must pull and push again. */
type PushResult = 'finished' | 'outdated';

function isUnchanged({ collection, record }: OutboxEntry): AppThunk<boolean> {
  return (_dispatch, _getState, { recordRepository }) =>
    recordRepository.findVersion(collection, record) === record;
}

function clearDirtyFlags(entries: OutboxEntry[]): AppThunk {
  return (dispatch) => {
    for (const collection of new Set(entries.map((entry) => entry.collection))) {
      const records = entries
        .filter((entry) => entry.collection === collection && dispatch(isUnchanged(entry)))
        .map(({ record }) => ({ ...record, isDirty: false }));
      dispatch(storeVersions(collection, records));
    }
  };
}

/** Resolves to false when the server refuses `request`, and rejects on any other failure. */
async function isAccepted(request: Promise<void>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (getFailureReason(error) === 'refused') return false;
    throw error;
  }
}

function commitEntries(entries: OutboxEntry[]): AppThunk<Promise<PushResult | 'refused'>> {
  return async (dispatch, _getState, { remoteStore, recordRepository, syncCursor, ownerId }) => {
    // An upload must be stored first, or a later local version might not descend from it.
    await recordRepository.flushWrites();
    const cursor = await syncCursor.loadState();
    const revision = cursor.revision + 1;
    const writes = entries.map(({ collection, record }) => ({
      path: getRecordPath(ownerId, collection, record.id),
      fields: getRemoteFields(record, syncCursor.writerId),
    }));

    const commit = remoteStore.commitRevision({ headPath: getHeadPath(ownerId), revision, writes });
    if (!(await isAccepted(commit))) {
      const headRevision = await dispatch(fetchHeadRevision());
      return headRevision === cursor.revision ? 'refused' : 'outdated';
    }
    dispatch(clearDirtyFlags(entries));
    await recordRepository.flushWrites();
    await syncCursor.setRevision(cursor, revision);
    return 'finished';
  };
}

/** The server also refuses a valid record when it holds a newer version, which a merge resolves. */
function handleRefusal(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter, refusedVersions }) => {
    const { collection, record } = entry;
    const isPulled = await isAccepted(dispatch(pullRecord(collection, record.id)));
    if (isPulled && !dispatch(isUnchanged(entry))) return;
    refusedVersions.add(record);
    crashReporter.reportError(new BackendError('refused'), {
      operation: 'pushChanges',
      collection,
    });
  };
}

/** Bisects a refused commit, so that an invalid record blocks no other. */
function pushEntries(entries: OutboxEntry[]): AppThunk<Promise<PushResult>> {
  return async (dispatch) => {
    const result = await dispatch(commitEntries(entries));
    if (result !== 'refused') return result;

    const [firstEntry] = entries;
    if (firstEntry && entries.length === 1) {
      await dispatch(handleRefusal(firstEntry));
      return 'finished';
    }
    const middleIndex = Math.floor(entries.length / 2);
    for (const half of [entries.slice(0, middleIndex), entries.slice(middleIndex)]) {
      if ((await dispatch(pushEntries(half))) === 'outdated') return 'outdated';
    }
    return 'finished';
  };
}

/** Uploads the outbox, except `refusedVersions`, to which it adds. */
export function pushChanges(): AppThunk<Promise<PushResult>> {
  return async (dispatch, _getState, { refusedVersions }) => {
    const outbox = await dispatch(loadOutbox());
    const entries = outbox.filter(({ record }) => !refusedVersions.has(record));
    for (const group of splitIntoCommits(entries)) {
      if ((await dispatch(pushEntries(group))) === 'outdated') return 'outdated';
    }
    return 'finished';
  };
}
