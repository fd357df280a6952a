import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName, getPartitionId } from '@/domain/records/collections';
import { createAccountVersion } from '@/domain/sync/recordVersions';
import { TRANSFER_ORDER } from '@/domain/sync/syncedCollections';
import type { AppServices } from '@/services/appServices';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { type AppThunk, createAppStore } from '@/store/createAppStore';
import type { RecordBatch } from '@/store/records/recordsReducer';
import { mergeIncomingRecords } from '@/store/sync/mergeIncomingRecords';
import { rebuildProjections } from '@/store/sync/rebuildProjections';

import { closeStore, loadStudyData } from './persistenceThunks';
import { RecordRepository } from './RecordRepository';
import {
  getCursorKey,
  getJournalPrefix,
  getQueryPrefix,
  getRecordsPrefix,
  GUEST_OWNER_ID,
} from './storageKeys';
import { selectLoadStatus } from './storageStatusSlice';

type GuestData = { batches: RecordBatch[]; unreadableKeys: ReadonlySet<string> };

async function findKeys(keyValueStore: KeyValueStore, prefixes: string[]): Promise<string[]> {
  const allKeys = await keyValueStore.getAllKeys();
  return allKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Omits tombstones, and the records whose parent is deleted or was never saved. */
async function loadLiveRecords(
  repository: RecordRepository,
  collection: CollectionName,
): Promise<BaseRecord[]> {
  // The second attempt skips the values that are still unreadable.
  const records = await repository
    .loadRecords(collection)
    .catch(() => repository.loadRecords(collection));
  const liveRecords = records.filter(({ deletedAt }) => deletedAt === undefined);

  const definition = COLLECTIONS[collection];
  if (definition.parentCollection === undefined) return liveRecords;
  const parents = await loadLiveRecords(repository, definition.parentCollection as CollectionName);
  const parentIds = new Set<string | undefined>(parents.map(({ id }) => id));
  return liveRecords.filter((record) => parentIds.has(getPartitionId(definition, record)));
}

async function loadGuestData({ keyValueStore, crashReporter }: AppServices): Promise<GuestData> {
  const repository = new RecordRepository({
    ownerId: GUEST_OWNER_ID,
    collections: COLLECTIONS,
    keyValueStore,
    crashReporter,
    onSaveStatusChange: () => undefined,
    onDamage: async () => undefined,
  });
  try {
    const batches: RecordBatch[] = [];
    for (const collection of TRANSFER_ORDER) {
      batches.push({ collection, records: await loadLiveRecords(repository, collection) });
    }
    return { batches, unreadableKeys: repository.getUnreadableKeys() };
  } finally {
    await repository.close();
  }
}

function mergeGuestBatches(batches: RecordBatch[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStudyData());
    if (selectLoadStatus(getState()) === 'failed') await dispatch(loadStudyData());
    for (const { collection, records } of batches) {
      const incoming = records.map((record) => ({
        record: createAccountVersion(record, COLLECTIONS[collection]),
        isOwnUpload: false,
      }));
      await dispatch(mergeIncomingRecords(collection, incoming));
    }
    await dispatch(rebuildProjections(batches));
  };
}

/** A guest's queries hold public data, which the account can also read offline. */
async function copyGuestQueries(keyValueStore: KeyValueStore, userId: string): Promise<void> {
  const guestPrefix = getQueryPrefix(GUEST_OWNER_ID);
  for (const guestKey of await findKeys(keyValueStore, [guestPrefix])) {
    const userKey = getQueryPrefix(userId) + guestKey.slice(guestPrefix.length);
    const [guestValue, userValue] = await keyValueStore.getMany([guestKey, userKey]);
    if (guestValue && !userValue) await keyValueStore.setMany([[userKey, guestValue]]);
  }
}

/**
 * Moves the guest's records into the outbox of `userId`, offline too. No store of either owner may
 * be open. The guest's values are erased last, so after a rejection or a crash, call it again.
 */
export async function mergeGuestData(services: AppServices, userId: string): Promise<void> {
  const { keyValueStore } = services;
  const guestPrefixes = [getRecordsPrefix(GUEST_OWNER_ID), getJournalPrefix(GUEST_OWNER_ID)];
  if ((await findKeys(keyValueStore, guestPrefixes)).length === 0) return;

  const { batches, unreadableKeys } = await loadGuestData(services);
  const { dispatch } = createAppStore(services, userId);
  try {
    await dispatch(mergeGuestBatches(batches));
  } finally {
    await dispatch(closeStore());
  }
  await copyGuestQueries(keyValueStore, userId);

  const guestKeys = await findKeys(keyValueStore, guestPrefixes);
  const mergedKeys = guestKeys.filter((key) => !unreadableKeys.has(key));
  if (mergedKeys.length > 0) await keyValueStore.removeMany(mergedKeys);
}

/** Removes every key of `ownerId`. Close the owner's store first. */
export async function eraseOwnerData(
  { keyValueStore }: Pick<AppServices, 'keyValueStore'>,
  ownerId: string,
): Promise<void> {
  // The cursor goes first: if it outlived an interrupted erase, no pull would restore the records.
  await keyValueStore.removeMany([getCursorKey(ownerId)]);
  const keys = await findKeys(keyValueStore, [`${ownerId}/`]);
  if (keys.length > 0) await keyValueStore.removeMany(keys);
}
