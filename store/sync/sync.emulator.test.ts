import fc from 'fast-check';

import { createRemoteStore } from '@/services/remoteStore/createRemoteStore';
import { saveRecords } from '@/store/records/recordThunks';
import { createTestServices } from '@/test/createTestServices';
import { connectTestClient } from '@/test/emulator/testClient';
import { createTestUser, type TestUser } from '@/test/emulator/testUsers';
import { buildScheduleFields } from '@/test/recordBuilders';
import { SyncDevice, syncInOrder } from '@/test/syncDevice';
import { assertConvergence, stepsArbitrary } from '@/test/syncScenario';

async function startDevice(user: TestUser) {
  const { connection, auth } = await connectTestClient(user);
  const remoteStore = createRemoteStore(connection, auth);
  return new SyncDevice({ ...createTestServices(), auth, remoteStore }, user.uid).start();
}

async function startThreeDevices() {
  const user = await createTestUser();
  return Promise.all([startDevice(user), startDevice(user), startDevice(user)]);
}

it('converges three devices with wrong clocks, restarts and dropped connections', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await assertConvergence(await startThreeDevices(), steps);
    }),
    { seed: 2027, numRuns: 3, endOnFailure: true },
  ));

it('transfers a pack that needs several commits and pages', async () => {
  const [phone, tablet] = await startThreeDevices();
  phone.savePack('imported', 1_050);

  await syncInOrder(phone, tablet);

  expect(await tablet.loadRecords('cards')).toHaveLength(1_050);
});

it('uploads the records around one that the rules refuse', async () => {
  const [phone, tablet] = await startThreeDevices();
  const packIds = ['first', 'x'.repeat(201), 'last'];
  const schedules = packIds.map((packId) => buildScheduleFields({ id: packId, packId }));
  phone.store.dispatch(saveRecords('cardSchedules', schedules));

  await syncInOrder(phone, tablet);

  expect(await tablet.loadRecords('cardSchedules')).toMatchObject([
    { id: 'first' },
    { id: 'last' },
  ]);
});

it.each([
  ['diacritics', 'ș'.repeat(20_000)],
  ['emoji', '😀'.repeat(10_000)],
  ['control characters', 'a\u0000b\r\n\uFEFF'],
])('transfers a draft of %s unchanged', async (_description, text) => {
  const [phone, tablet] = await startThreeDevices();
  phone.saveDraft(text);

  await syncInOrder(phone, tablet);

  expect(await tablet.loadDraftTexts()).toEqual({ drafts: [text], copies: [] });
});
