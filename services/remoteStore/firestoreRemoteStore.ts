import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  documentId,
  type DocumentSnapshot,
  getCount,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  setLogLevel,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import type { RemoteDocument } from '@/domain/sync/syncProtocol';
import type { EmulatorHosts } from '@/services/firebase/firebaseConnection';

import type { ListOptions, RemoteStore } from './remoteStore';

function createConstraints(options: ListOptions): QueryConstraint[] {
  return [
    ...(options.where ?? []).map((filter) => where(...filter)),
    ...(options.orderBy ?? []).map((order) => orderBy(...order)),
    ...(options.limit === undefined ? [] : [limit(options.limit)]),
  ];
}

function convertSnapshot(snapshot: DocumentSnapshot): RemoteDocument {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Uses the lite SDK, which rejects when offline. The full SDK returns empty query results. */
export function createFirestoreRemoteStore(
  app: FirebaseApp,
  emulators: EmulatorHosts | undefined,
): RemoteStore {
  const firestore = getFirestore(app);
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
  // The SDK logs the body of each failed request, which holds the student's text.
  setLogLevel('silent');

  async function runQuery(path: string, constraints: QueryConstraint[]): Promise<RemoteDocument[]> {
    const snapshot = await getDocs(query(collection(firestore, path), ...constraints));
    return snapshot.docs.map(convertSnapshot);
  }

  return {
    async getDocument(path) {
      const snapshot = await getDoc(doc(firestore, path));
      return snapshot.exists() ? convertSnapshot(snapshot) : null;
    },

    listDocuments: (path, options = {}) => runQuery(path, createConstraints(options)),

    async countDocuments(path, filters) {
      const constraints = createConstraints({ where: filters });
      const snapshot = await getCount(query(collection(firestore, path), ...constraints));
      return snapshot.data().count;
    },

    listChanges: (path, range) =>
      runQuery(path, [
        where('revision', '>', range.afterRevision),
        where('revision', '<=', range.throughRevision),
        orderBy('revision'),
        orderBy(documentId()),
        ...(range.startAfter ? [startAfter(range.startAfter.revision, range.startAfter.id)] : []),
        limit(range.limit),
      ]),

    async commitRevision({ headPath, revision, writes }) {
      const batch = writeBatch(firestore).set(doc(firestore, headPath), { revision });
      for (const { path, fields } of writes) {
        batch.set(doc(firestore, path), { ...fields, revision });
      }
      await batch.commit();
    },
  };
}
