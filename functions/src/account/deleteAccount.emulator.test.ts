import { callHandler, createTestServerServices } from '@/test/emulator/testServer';
import { createTestUser } from '@/test/emulator/testUsers';

import { cleanUpAccounts, DELETED_USER_RETENTION_MS } from './cleanUpAccounts';
import { deleteAccount } from './deleteAccount';
import { getDeletedUsers } from './deletedUsers';
import { exportAccountData } from './exportAccountData';

jest.mock('firebase-functions/logger');

async function createStudent(services = createTestServerServices()) {
  const { uid } = await createTestUser({ services, isPremium: true });
  const userDocument = services.firestore.doc(`users/${uid}`);
  await userDocument.collection('drafts').add({ text: 'Eseu' });
  return { services, uid, userDocument };
}

async function hasAuthUser({ services, uid }) {
  const { users } = await services.auth.getUsers([{ uid }]);
  return users.length > 0;
}

async function hasDeletionRecord({ services, uid }) {
  const deletedUser = await getDeletedUsers(services.firestore).doc(uid).get();
  return deletedUser.exists;
}

function deleteStudent({ services, uid }) {
  return callHandler(deleteAccount, services, { uid });
}

function runCleanupAfter({ services }, delayMs) {
  services.clock.setNowMs(services.clock.getNowMs() + delayMs);
  return cleanUpAccounts.runJob(services);
}

describe('deleteAccount', () => {
  it('removes the Auth user', async () => {
    const student = await createStudent();

    await deleteStudent(student);

    expect(await hasAuthUser(student)).toBe(false);
  });

  it('removes every collection of the user', async () => {
    const student = await createStudent();

    await deleteStudent(student);

    expect(await student.userDocument.listCollections()).toEqual([]);
  });

  it('keeps the data of another user', async () => {
    const student = await createStudent();
    const otherStudent = await createStudent(student.services);

    await deleteStudent(student);

    expect(await otherStudent.userDocument.listCollections()).toHaveLength(2);
  });
});

describe('cleanUpAccounts', () => {
  it('finishes a deletion whose step failed', async () => {
    const student = await createStudent();
    jest.spyOn(student.services.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    await deleteStudent(student);

    await runCleanupAfter(student, 1);

    expect(await hasAuthUser(student)).toBe(false);
    expect(await student.userDocument.listCollections()).toEqual([]);
  });

  it('removes a document that was written after the deletion', async () => {
    const student = await createStudent();
    await deleteStudent(student);
    await student.userDocument.collection('corrections').add({ status: 'done' });

    await runCleanupAfter(student, 1);

    expect(await student.userDocument.listCollections()).toEqual([]);
  });

  it.each([
    { delayMs: DELETED_USER_RETENTION_MS - 1, isRecordExpected: true },
    { delayMs: DELETED_USER_RETENTION_MS, isRecordExpected: false },
  ])(
    'keeps the deletedUsers record after $delayMs ms: $isRecordExpected',
    async ({ delayMs, isRecordExpected }) => {
      const student = await createStudent();
      await deleteStudent(student);

      await runCleanupAfter(student, delayMs);

      expect(await hasDeletionRecord(student)).toBe(isRecordExpected);
    },
  );

  it('keeps the deletedUsers record while a step still fails', async () => {
    const student = await createStudent();
    jest.spyOn(student.services.auth, 'deleteUser').mockRejectedValue(new Error('Unavailable'));
    await deleteStudent(student);

    await runCleanupAfter(student, DELETED_USER_RETENTION_MS);

    expect(await hasDeletionRecord(student)).toBe(true);
  });
});

it('exportAccountData returns only the caller’s server-written documents', async () => {
  const { services, uid } = await createStudent();
  await createStudent(services);

  const { documents } = await callHandler(exportAccountData, services, { uid });

  expect(Object.keys(documents)).toEqual([`users/${uid}/entitlements/premium`]);
});

it('exportAccountData includes a simulation result, which a device may never have opened', async () => {
  const { services, uid, userDocument } = await createStudent();
  const result = await userDocument.collection('simulationResults').add({ itemResults: {} });

  const { documents } = await callHandler(exportAccountData, services, { uid });

  expect(Object.keys(documents)).toContain(result.path);
});
