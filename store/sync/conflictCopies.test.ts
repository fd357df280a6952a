import { deleteRecord } from '@/store/records/recordThunks';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { startTwoDevices, type SyncDevice, syncInOrder } from '@/test/syncDevice';
import { dropNextCommitResponse } from '@/test/syncScenario';

import { restoreConflictCopy } from './conflictCopies';

jest.useFakeTimers();

let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  ({ phone, tablet } = await startTwoDevices());
});

describe('a draft changed on two devices', () => {
  beforeEach(() => {
    phone.saveDraft('Earlier');
    tablet.saveDraft('Later');
  });

  it('keeps a copy of the local text when the remote one is later', async () => {
    await syncInOrder(tablet, phone);

    expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Later'], copies: ['Earlier'] });
  });

  it('returns the overwritten remote text to its device as a copy', async () => {
    await syncInOrder(phone, tablet, phone);

    expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Later'], copies: ['Earlier'] });
  });

  it.each([0, 1, 2, 3, 4])(
    'keeps both texts when the app dies after %d writes',
    async (writeCount) => {
      await tablet.runSync();
      phone.services.keyValueStore.remainingWriteCount = writeCount;
      await phone.runSync();
      await phone.restart();
      phone.services.keyValueStore.remainingWriteCount = Infinity;

      await phone.runSync();

      expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Later'], copies: ['Earlier'] });
    },
  );

  it('swaps the two texts when the copy is restored', async () => {
    await syncInOrder(tablet, phone);
    const [copy] = await phone.loadRecords('conflictCopies');

    await phone.store.dispatch(restoreConflictCopy('drafts', copy!));

    expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Earlier'], copies: ['Later'] });
  });
});

it('lets the remote version win a tie', async () => {
  tablet.services.clock.setNowMs(TEST_NOW_MS);
  phone.saveDraft('Remote');
  tablet.saveDraft('Local');

  await syncInOrder(phone, tablet);

  expect(await tablet.loadDraftTexts()).toEqual({ drafts: ['Remote'], copies: ['Local'] });
});

it('keeps a copy of an edit that loses against a delete', async () => {
  phone.saveDraft('First');
  await syncInOrder(phone, tablet);
  phone.saveDraft('Second');
  tablet.store.dispatch(deleteRecord('drafts', 'exercise-1'));

  await syncInOrder(tablet, phone);

  expect(await phone.loadDraftTexts()).toEqual({ drafts: [], copies: ['Second'] });
});

it('keeps both texts when one device was restored from a backup of the other', async () => {
  await phone.runSync();
  await tablet.services.keyValueStore.setMany([...phone.services.keyValueStore.values]);
  await tablet.restart();
  phone.saveDraft('Earlier');
  tablet.saveDraft('Later');

  await syncInOrder(phone, tablet);

  expect(await tablet.loadDraftTexts()).toEqual({ drafts: ['Later'], copies: ['Earlier'] });
});

it('makes no copy when one device continues the text of another', async () => {
  phone.saveDraft('First');
  await syncInOrder(phone, tablet);
  tablet.saveDraft('Second');

  await syncInOrder(tablet, phone);

  expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Second'], copies: [] });
});

it("makes no copy of the device's own upload after a dropped response", async () => {
  phone.saveDraft('First');
  dropNextCommitResponse(phone.services.remoteStore);
  await phone.runSync();
  phone.saveDraft('Second');

  await phone.runSync();

  expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Second'], copies: [] });
});

it.each(['Later', ' '])('makes no copy of the losing text %j', async (text) => {
  phone.saveDraft(text);
  tablet.saveDraft('Later');

  await syncInOrder(tablet, phone);

  expect(await phone.loadDraftTexts()).toEqual({ drafts: ['Later'], copies: [] });
});
