import { EXPORT_ACCOUNT_DATA } from '@/domain/account/accountContracts';
import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';

import { listCompetitionEntries } from '../competition/entries';
import { defineCallable } from '../platform/defineCallable';

/** The device exports its own copy of the synced records, which can exceed a response's size limit. */
const OMITTED_COLLECTIONS = new Set<string>([...SYNCED_COLLECTION_NAMES, 'sync']);

export const exportAccountData = defineCallable(
  EXPORT_ACCOUNT_DATA,
  async ({ uid }, { firestore }) => {
    const collections = await firestore.doc(`users/${uid}`).listCollections();
    const snapshots = await Promise.all(
      collections
        .filter(({ id }) => !OMITTED_COLLECTIONS.has(id))
        .map((collection) => collection.get()),
    );
    const documents = [
      ...snapshots.flatMap(({ docs }) => docs),
      ...(await listCompetitionEntries(firestore, uid)),
    ];
    const entries = documents.map((document) => [document.ref.path, document.data()]);
    return { documents: Object.fromEntries(entries) };
  },
);
