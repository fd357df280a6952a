import { randomUUID } from 'node:crypto';

import { connectTestClient } from '@/test/emulator/testClient';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';

import { createRemoteStore } from './createRemoteStore';
import type { RemoteStore } from './remoteStore';

const entriesPath = `competitions/${randomUUID()}/entries`;

let remoteStore: RemoteStore;

beforeAll(async () => {
  const { connection, auth } = await connectTestClient(await createTestUser());
  remoteStore = createRemoteStore(connection, auth);
  for (const [id, score] of Object.entries({ ana: 7, dan: 9, eva: 4, ion: 10 })) {
    await adminServices.firestore.doc(`${entriesPath}/${id}`).set({ score });
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('gets a document with its id', async () => {
  expect(await remoteStore.getDocument(`${entriesPath}/ana`)).toEqual({ id: 'ana', score: 7 });
});

it('gets null for a missing document', async () => {
  expect(await remoteStore.getDocument(`${entriesPath}/missing`)).toBeNull();
});

it('lists documents with where, orderBy and limit', async () => {
  const documents = await remoteStore.listDocuments(entriesPath, {
    where: [['score', '<', 10]],
    orderBy: [['score', 'desc']],
    limit: 2,
  });

  expect(documents.map(({ id }) => id)).toEqual(['dan', 'ana']);
});

it('counts the matching documents', async () => {
  expect(await remoteStore.countDocuments(entriesPath, [['score', '>', 7]])).toBe(2);
});

it('rejects as refused when the rules deny a read', async () => {
  await expect(remoteStore.getDocument('purchases/1')).rejects.toMatchObject({ reason: 'refused' });
});

it('rejects as offline when the connection fails', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(remoteStore.listDocuments(entriesPath)).rejects.toMatchObject({ reason: 'offline' });
});

it('rejects as offline when no response arrives in 20 s', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));

  const failure = remoteStore.listDocuments(entriesPath).catch((error) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ reason: 'offline' });
});
