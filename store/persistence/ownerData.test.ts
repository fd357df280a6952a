import { recordAttempt } from '@/store/exercises/attempts';
import { updateProfile } from '@/store/profile/profile';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { createSignedInServices, SyncDevice, syncInOrder, TEST_USER_ID } from '@/test/syncDevice';

import { eraseOwnerData, mergeGuestData } from './ownerData';
import { GUEST_OWNER_ID } from './storageKeys';

jest.useFakeTimers();

const biology = { id: 'biology' as const, syllabusVariants: [] };
const logic = { id: 'logic' as const, syllabusVariants: [] };

let account: SyncDevice;
/** On another device, with a later clock. */
let guest: SyncDevice;

beforeEach(async () => {
  account = await new SyncDevice(createSignedInServices()).start();
  guest = await new SyncDevice(createSignedInServices(account.services), GUEST_OWNER_ID).start();
  guest.services.clock.setNowMs(TEST_NOW_MS + 60_000);
});

/** Signs the guest in, syncs both devices, and returns the guest's device. */
async function signInGuest() {
  await guest.close();
  await mergeGuestData(guest.services, TEST_USER_ID);
  const device = await new SyncDevice(guest.services).start();
  await syncInOrder(account, device, account);
  return device;
}

describe('an account with 3 packs and a guest with 2', () => {
  beforeEach(() => {
    ['a', 'b', 'c'].forEach((id) => account.savePack(id));
    ['d', 'e'].forEach((id) => guest.savePack(id));
  });

  it('end with 5 packs on both devices', async () => {
    const device = await signInGuest();

    expect(await device.loadRecords('packs')).toHaveLength(5);
    expect(await account.loadRecords('packs')).toHaveLength(5);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'lose nothing when a merge died after %d writes',
    async (writeCount) => {
      await guest.close();
      guest.services.keyValueStore.remainingWriteCount = writeCount;
      await expect(mergeGuestData(guest.services, TEST_USER_ID)).rejects.toThrow();
      guest.services.keyValueStore.remainingWriteCount = Infinity;

      await signInGuest();

      expect(await account.loadRecords('packs')).toHaveLength(5);
      expect(await account.loadRecords('cards')).toHaveLength(5);
    },
  );

  it('leave no guest record for the next account', async () => {
    await signInGuest();

    expect(guest.services.keyValueStore.findKeys('guest/')).toEqual([]);
  });

  it('keep an unreadable guest value and merge the rest', async () => {
    const { keyValueStore } = guest.services;
    await guest.close();
    const [unreadableKey] = keyValueStore.findKeys('/cards/d/');
    keyValueStore.unreadableKeys.add(unreadableKey!);

    await signInGuest();

    expect(keyValueStore.findKeys('guest/')).toEqual([unreadableKey]);
    expect(await account.loadRecords('cards')).toHaveLength(4);
  });
});

it("does not apply a guest's tombstone to the account", async () => {
  account.store.dispatch(saveSubjectChoices([biology]));
  guest.store.dispatch(saveSubjectChoices([biology]));
  guest.store.dispatch(saveSubjectChoices([logic]));

  await signInGuest();

  expect(await account.loadRecords('chosenSubjects')).toMatchObject([biology, logic]);
});

it("keeps the account's syllabus variant", async () => {
  account.store.dispatch(saveSubjectChoices([{ id: 'biology', syllabusVariants: ['anatomy'] }]));
  guest.store.dispatch(saveSubjectChoices([biology]));

  const device = await signInGuest();

  expect(await device.loadRecords('chosenSubjects')).toMatchObject([
    { syllabusVariants: ['anatomy'] },
  ]);
});

it('adds a subject that the account once removed', async () => {
  account.store.dispatch(saveSubjectChoices([biology]));
  account.store.dispatch(saveSubjectChoices([logic]));
  guest.store.dispatch(saveSubjectChoices([biology]));

  await signInGuest();

  expect(await account.loadRecords('chosenSubjects')).toMatchObject([biology, logic]);
});

it("keeps the account's settings", async () => {
  account.store.dispatch(updateProfile({ newCardsPerDay: 50 }));
  guest.store.dispatch(updateProfile({}));

  const device = await signInGuest();

  expect(await device.loadRecords('profile')).toMatchObject([{ newCardsPerDay: 50 }]);
});

it("gives a new account the guest's settings", async () => {
  guest.store.dispatch(updateProfile({ language: 'en' }));

  await signInGuest();

  expect(await account.loadRecords('profile')).toMatchObject([{ language: 'en' }]);
});

it('keeps a lesson covered that the guest left uncovered', async () => {
  account.store.dispatch(saveRecord('lessonProgress', { id: 'cell', isCovered: true }));
  guest.store.dispatch(saveRecord('lessonProgress', { id: 'cell', isCovered: false }));

  const device = await signInGuest();

  expect(await device.loadRecords('lessonProgress')).toMatchObject([{ isCovered: true }]);
});

it.each([
  ['Guest', { drafts: ['Guest'], copies: ['Account'] }],
  ['', { drafts: ['Account'], copies: [] }],
])("keeps the account's text when the guest's draft is %j", async (guestText, expectedTexts) => {
  account.saveDraft('Account');
  guest.saveDraft(guestText);

  await signInGuest();

  expect(await account.loadDraftTexts()).toEqual(expectedTexts);
});

it('counts the attempts of both', async () => {
  const answer = { exerciseId: 'cell', isCorrect: true, answerText: 'a' };
  account.store.dispatch(recordAttempt(answer));
  guest.store.dispatch(recordAttempt(answer));

  const device = await signInGuest();

  expect(await device.loadRecords('exerciseProgress')).toMatchObject([{ attemptCount: 2 }]);
});

it('leaves out the cards of a pack that the guest deleted', async () => {
  guest.savePack('pack');
  guest.store.dispatch(deleteRecord('packs', 'pack'));

  const device = await signInGuest();

  expect(await device.loadRecords('cards')).toEqual([]);
});

it("erases one owner's keys and no other's", async () => {
  const { keyValueStore } = account.services;
  keyValueStore.values.set('anabela/cursor', '');
  account.savePack('pack');
  await account.runSync();
  await account.close();

  await eraseOwnerData(account.services, TEST_USER_ID);

  expect(await keyValueStore.getAllKeys()).toEqual(['anabela/cursor']);
});
