import { COLLECTIONS, type CollectionName } from '@/domain/records/collections';
import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';
import {
  getCollectionPath,
  getHeadPath,
  getRecordPath,
  headSchema,
  type RemoteDocument,
  type RevisionRange,
  syncMetadataSchema,
} from '@/domain/sync/syncProtocol';
import type { AppThunk } from '@/store/createAppStore';
import type { RecordBatch } from '@/store/records/recordsReducer';

import { type IncomingRecord, mergeIncomingRecords } from './mergeIncomingRecords';
import { rebuildProjections } from './rebuildProjections';

const PAGE_SIZE = 1_000;

export function fetchHeadRevision(): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { remoteStore, ownerId }) => {
    const head = await remoteStore.getDocument(getHeadPath(ownerId));
    return head ? headSchema.parse(head).revision : 0;
  };
}

/** Skips an invalid document, such as one that only a later release can parse. */
function mergeDocuments(
  collection: CollectionName,
  documents: RemoteDocument[],
): AppThunk<Promise<RecordBatch>> {
  return async (dispatch, _getState, { syncCursor, crashReporter }) => {
    const { writerId } = syncCursor;
    const incoming: IncomingRecord[] = [];
    for (const document of documents) {
      const record = COLLECTIONS[collection].schema.safeParse({ ...document, isDirty: false }).data;
      if (record) incoming.push({ record, isOwnUpload: document.writerId === writerId });
    }
    if (incoming.length < documents.length) {
      syncCursor.markIncomplete(collection);
      const error = new Error(`A document of ${collection} is invalid`);
      crashReporter.reportError(error, { operation: 'pullChanges', collection });
    }
    if (incoming.length > 0) await dispatch(mergeIncomingRecords(collection, incoming));
    return { collection, records: incoming.map(({ record }) => record) };
  };
}

function pullCollection(
  collection: CollectionName,
  range: RevisionRange,
): AppThunk<Promise<RecordBatch[]>> {
  return async (dispatch, _getState, { remoteStore, ownerId }) => {
    const documents = await remoteStore.listChanges(getCollectionPath(ownerId, collection), range);
    const batch = await dispatch(mergeDocuments(collection, documents));
    if (documents.length < range.limit) return [batch];

    const startAfter = syncMetadataSchema.parse(documents.at(-1));
    return [batch, ...(await dispatch(pullCollection(collection, { ...range, startAfter })))];
  };
}

/** Merges every record that changed on the server after the cursor, then advances the cursor. */
export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncCursor }) => {
    const cursor = await syncCursor.loadState();
    const headRevision = await dispatch(fetchHeadRevision());
    if (headRevision === cursor.revision) return;

    // The head is behind the cursor after the database is restored from a backup.
    const afterRevision = headRevision < cursor.revision ? 0 : cursor.revision;
    const range = { afterRevision, throughRevision: headRevision, limit: PAGE_SIZE };
    const batches: RecordBatch[] = [];
    for (const collection of SYNCED_COLLECTION_NAMES) {
      batches.push(...(await dispatch(pullCollection(collection, range))));
    }
    await dispatch(rebuildProjections(batches));
    await syncCursor.setRevision(cursor, headRevision);
  };
}

/** Merges the server's version of one record, whatever the cursor. */
export function pullRecord(collection: CollectionName, id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { remoteStore, ownerId }) => {
    const document = await remoteStore.getDocument(getRecordPath(ownerId, collection, id));
    if (!document) return;
    const batch = await dispatch(mergeDocuments(collection, [document]));
    await dispatch(rebuildProjections([batch]));
  };
}
