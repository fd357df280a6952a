import { z } from 'zod';

import { BackendError, type BackendFailureReason } from '@/domain/backend/BackendError';
import type { Auth } from '@/services/auth/auth';
import type { FirebaseConnection } from '@/services/firebase/firebaseConnection';
import { memoizeAsync } from '@/services/firebase/memoizeAsync';

import type { RemoteStore } from './remoteStore';

const READ_TIMEOUT_MS = 20_000;

/** For a page or a commit of several hundred records on a slow connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

const REASONS_BY_ERROR_CODE: Record<string, BackendFailureReason> = {
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  // The code of a request that got no HTTP status.
  unknown: 'offline',
};

const firestoreErrorSchema = z.object({ code: z.string() });

function convertToBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  const code = firestoreErrorSchema.safeParse(error).data?.code ?? '';
  return new BackendError(REASONS_BY_ERROR_CODE[code] ?? 'failed', { cause: error });
}

/** Loads the Firestore SDK at the first request, and gives each request a timeout. */
export function createRemoteStore(connection: FirebaseConnection, auth: Auth): RemoteStore {
  const loadStore = memoizeAsync(async () => {
    // Firestore sends an ID token only after Auth has restored the session.
    await auth.getUserId();
    const { createFirestoreRemoteStore } = await import('./firestoreRemoteStore');
    return createFirestoreRemoteStore(await connection.loadApp(), connection.emulators);
  });

  async function sendRequest<Result>(
    timeoutMs: number,
    runRequest: (store: RemoteStore) => Promise<Result>,
  ): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => reject(new BackendError('offline')), timeoutMs);
    });
    try {
      return await Promise.race([loadStore().then(runRequest), timeout]);
    } catch (error) {
      throw convertToBackendError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getDocument: (path) => sendRequest(READ_TIMEOUT_MS, (store) => store.getDocument(path)),
    listDocuments: (path, options) =>
      sendRequest(READ_TIMEOUT_MS, (store) => store.listDocuments(path, options)),
    countDocuments: (path, filters) =>
      sendRequest(READ_TIMEOUT_MS, (store) => store.countDocuments(path, filters)),
    listChanges: (path, range) =>
      sendRequest(TRANSFER_TIMEOUT_MS, (store) => store.listChanges(path, range)),
    commitRevision: (commit) =>
      sendRequest(TRANSFER_TIMEOUT_MS, (store) => store.commitRevision(commit)),
  };
}
