import {
  assertFails,
  assertSucceeds,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { type Firestore as AdminFirestore, getFirestore } from 'firebase-admin/firestore';

import { createEmulatorAdminApp } from '@/dev/functions/createEmulatorAdminApp';
import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';
import { commitRecord, createRulesEnvironment } from '@/test/emulator/rulesEnvironment';
import { createSampleDocuments } from '@/test/schemaSamples';

type Firestore = Parameters<typeof commitRecord>[0];

const ALL_CALLERS = ['owner', 'otherUser', 'guest', 'deletedUser'];

let environment: RulesTestEnvironment;
let serverFirestore: AdminFirestore;
let ownerFirestore: Firestore;
/** Each caller's connection, and the user whose data it asks for. */
let callers: Record<string, { firestore: Firestore; ownerId: string }>;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  const connectUser = (uid: string) => environment.authenticatedContext(uid).firestore();
  serverFirestore = getFirestore(createEmulatorAdminApp(environment.projectId));
  ownerFirestore = connectUser('ana');
  callers = {
    owner: { firestore: ownerFirestore, ownerId: 'ana' },
    otherUser: { firestore: connectUser('dan'), ownerId: 'eva' },
    guest: { firestore: environment.unauthenticatedContext().firestore(), ownerId: 'ion' },
    deletedUser: { firestore: connectUser('deleted'), ownerId: 'deleted' },
  };
});

beforeEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());

/** Sends a request about the data of `ownerId` as each kind of caller, and returns those allowed. */
async function listAllowedCallers(
  sendRequest: (firestore: Firestore, ownerId: string) => Promise<unknown>,
) {
  await serverFirestore.doc('deletedUsers/deleted').set({});

  const allowedCallers: string[] = [];
  for (const [name, { firestore, ownerId }] of Object.entries(callers)) {
    await sendRequest(firestore, ownerId).then(
      () => allowedCallers.push(name),
      (error) => expect(error).toMatchObject({ code: 'permission-denied' }),
    );
  }
  return allowedCallers;
}

describe.each(SYNCED_COLLECTION_NAMES)('the synced collection %s', (collection) => {
  const { largest, valid, invalid } = createSampleDocuments(collection);
  const getPath = (ownerId: string) => `users/${ownerId}/${collection}/${collection}`;

  function commitAsOwner(fields: Record<string, unknown>) {
    return commitRecord(ownerFirestore, getPath('ana'), fields);
  }

  it('is read only by its owner', async () => {
    const allowedCallers = await listAllowedCallers((firestore, ownerId) =>
      firestore.collection(`users/${ownerId}/${collection}`).get(),
    );

    expect(allowedCallers).toEqual(['owner']);
  });

  it('is written only by its owner', async () => {
    const allowedCallers = await listAllowedCallers((firestore, ownerId) =>
      commitRecord(firestore, getPath(ownerId), largest),
    );

    expect(allowedCallers).toEqual(['owner']);
  });

  it.each(Object.keys(valid))('accepts %s', (name) => assertSucceeds(commitAsOwner(valid[name]!)));

  it.each(Object.keys(invalid))('denies %s', (name) => assertFails(commitAsOwner(invalid[name]!)));
});

describe.each([
  ['users/{uid}', { role: 'admin' }, []],
  ['users/{uid}/entitlements/premium', { isPremium: true }, ['owner']],
  ['users/{uid}/usageCounters/2027-02', { correctionCount: 0 }, ['owner']],
  ['users/{uid}/simulationAttempts/1', { scaleScore: 100 }, ['owner']],
  ['users/{uid}/simulationResults/1', { itemResults: {} }, ['owner']],
  ['users/{uid}/corrections/1', { status: 'done' }, ['owner']],
  ['users/{uid}/photoPages/1', { storageKey: 'key' }, ['owner']],
  ['users/{uid}/tutorMessages/1', { role: 'tutor' }, ['owner']],
  ['users/{uid}/competitionSubmissions/2027-W07', { answers: {} }, ['owner']],
  ['competitions/2027-W07/entries/{uid}', { score: 10 }, ['owner', 'otherUser']],
  ['simulations/{uid}', { title: 'M1' }, ALL_CALLERS],
  ['pastPapers/{uid}', { year: 2026 }, ALL_CALLERS],
  ['onlineContent/{uid}', { version: 1 }, ALL_CALLERS],
  ['signInCodes/{uid}', { uid: 'ana' }, []],
  ['purchases/{uid}', { uid: 'ana' }, []],
  ['purchaseAccounts/{uid}', { accountToken: 'token' }, []],
  ['deletedUsers/other-{uid}', { deletedAt: 1 }, []],
  ['roles/{uid}', { role: 'admin' }, []],
])("the server's document %s", (pathTemplate, fields, expectedReaders) => {
  const getPath = (ownerId: string) => pathTemplate.replace('{uid}', ownerId);

  function listCallersOfExisting(
    sendRequest: (document: ReturnType<Firestore['doc']>) => Promise<unknown>,
  ) {
    return listAllowedCallers(async (firestore, ownerId) => {
      await serverFirestore.doc(getPath(ownerId)).set({});
      await sendRequest(firestore.doc(getPath(ownerId)));
    });
  }

  it(`is read by ${expectedReaders.join(', ') || 'no client'}`, async () => {
    expect(await listCallersOfExisting((document) => document.get())).toEqual(expectedReaders);
  });

  it('is created by no client', async () => {
    const allowedCallers = await listAllowedCallers((firestore, ownerId) =>
      firestore.doc(getPath(ownerId)).set(fields),
    );

    expect(allowedCallers).toEqual([]);
  });

  it('is updated by no client', async () => {
    expect(await listCallersOfExisting((document) => document.update(fields))).toEqual([]);
  });

  it('is deleted by no client', async () => {
    expect(await listCallersOfExisting((document) => document.delete())).toEqual([]);
  });
});

describe('the head', () => {
  it('is read only by its owner', async () => {
    const allowedCallers = await listAllowedCallers((firestore, ownerId) =>
      firestore.doc(`users/${ownerId}/sync/head`).get(),
    );

    expect(allowedCallers).toEqual(['owner']);
  });

  it('is written only by its owner', async () => {
    const allowedCallers = await listAllowedCallers((firestore, ownerId) =>
      firestore.doc(`users/${ownerId}/sync/head`).set({ revision: 1 }),
    );

    expect(allowedCallers).toEqual(['owner']);
  });
});

describe('a profile at revision 1', () => {
  const profile = { ...createSampleDocuments('profile').largest, updatedAt: 100 };
  const path = 'users/ana/profile/profile';

  function commitUpdate(changes: object, headRevision = 2) {
    return commitRecord(
      ownerFirestore,
      path,
      { ...profile, updatedAt: 101, ...changes },
      headRevision,
    );
  }

  beforeEach(() => commitRecord(ownerFirestore, path, profile));

  it('accepts a later version at revision 2', () => assertSucceeds(commitUpdate({})));

  it.each([1, 3])('denies head revision %d', (revision) => assertFails(commitUpdate({}, revision)));

  it("denies a revision other than the head's", () => assertFails(commitUpdate({ revision: 1 })));

  it.each([99, 100])('denies updatedAt %d', (updatedAt) =>
    assertFails(commitUpdate({ updatedAt })),
  );

  it.each([{ isPremium: true }, { role: 'admin' }])('denies %j', (changes) =>
    assertFails(commitUpdate(changes)),
  );

  it('denies a delete without a tombstone', () => assertFails(ownerFirestore.doc(path).delete()));
});
