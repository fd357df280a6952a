import { millisecondsInDay } from 'date-fns/constants';

import { deleteRecord, saveRecord } from '@/store/records/recordThunks';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { buildScheduleFields } from '@/test/recordBuilders';
import { startTwoDevices, type SyncDevice, syncInOrder } from '@/test/syncDevice';

import { repairOwnPacks } from './packCreation';

jest.useFakeTimers();

let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  ({ phone, tablet } = await startTwoDevices());
  phone.savePack('deleted');
  phone.savePack('kept');
  await phone.store.dispatch(repairOwnPacks());
});

async function restartPhoneAfter(dayCount: number) {
  phone.services.clock.setNowMs(TEST_NOW_MS + dayCount * millisecondsInDay);
  await phone.restart();
  await phone.store.dispatch(repairOwnPacks());
}

async function listCardPackIds(device: SyncDevice) {
  return (await device.loadRecords('cards')).map(({ packId }) => packId);
}

describe('a pack deleted before its upload', () => {
  beforeEach(async () => {
    phone.store.dispatch(deleteRecord('packs', 'deleted'));
    await syncInOrder(phone, tablet);
  });

  it('uploads no cards', async () => {
    expect(await listCardPackIds(tablet)).toEqual(['kept']);
  });

  it('uploads its cards when the delete is undone', async () => {
    phone.savePack('deleted', 0);

    await syncInOrder(phone, tablet);

    expect(await listCardPackIds(tablet)).toEqual(['deleted', 'kept']);
  });
});

describe('a pack deleted after its upload', () => {
  beforeEach(async () => {
    const schedule = buildScheduleFields({ id: 'deleted-card-0', packId: 'deleted' });
    phone.store.dispatch(saveRecord('cardSchedules', schedule));
    await phone.runSync();
    phone.store.dispatch(deleteRecord('packs', 'deleted'));
    await phone.runSync();
  });

  it('keeps its cards on the device for 29 days', async () => {
    await restartPhoneAfter(29);

    expect(await listCardPackIds(phone)).toEqual(['deleted', 'kept']);
  });

  it('leaves no key on the device after 30 days', async () => {
    await restartPhoneAfter(30);

    expect(phone.services.keyValueStore.findKeys('/deleted/')).toEqual([]);
  });

  it('does not erase the cards of another pack', async () => {
    await restartPhoneAfter(30);

    expect(await listCardPackIds(phone)).toContain('kept');
  });
});

it('keeps the cards while the delete is unsent, because a later rename may outrank it', async () => {
  await phone.runSync();
  phone.store.dispatch(deleteRecord('packs', 'deleted'));

  await restartPhoneAfter(30);

  expect(await listCardPackIds(phone)).toEqual(['deleted', 'kept']);
});
