import { recordAttempt } from '@/store/exercises/attempts';
import { selectDraft, updateDraft } from '@/store/exercises/drafts';
import { eraseOwnerData } from '@/store/persistence/ownerData';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord } from '@/store/records/recordThunks';
import { startTwoDevices, type SyncDevice, syncInOrder } from '@/test/syncDevice';

jest.useFakeTimers();

let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  ({ phone, tablet } = await startTwoDevices());
});

it('costs one read when nothing changed', async () => {
  phone.saveDraft('Celula');
  await phone.runSync();
  phone.services.remoteStore.readCount = 0;

  await phone.runSync();

  expect(phone.services.remoteStore.readCount).toBe(1);
});

it('pages through more records than one query returns', async () => {
  phone.savePack('pack', 1_100);

  await syncInOrder(phone, tablet);

  expect(await tablet.loadRecords('cards')).toHaveLength(1_100);
});

it('applies a delete from another device', async () => {
  phone.savePack('pack');
  await syncInOrder(phone, tablet);
  phone.store.dispatch(deleteRecord('packs', 'pack'));

  await syncInOrder(phone, tablet);

  expect(await tablet.loadRecords('packs')).toEqual([]);
});

it('continues a self-assessment from another device', async () => {
  const draft = { text: 'Celula', isSubmitted: true, claimedPoints: [2, null] };
  phone.store.dispatch(updateDraft('exercise', draft));

  await syncInOrder(phone, tablet);

  expect(selectDraft(tablet.store.getState(), 'exercise')).toMatchObject(draft);
});

it('adds pulled records to a partition that is loaded', async () => {
  await tablet.store.dispatch(loadCollection('cards', 'pack'));
  phone.savePack('pack', 2);

  await syncInOrder(phone, tablet);

  expect(selectRecords(tablet.store.getState(), 'cards')).toHaveLength(2);
});

it('rebuilds exerciseProgress from the attempts of both devices', async () => {
  phone.store.dispatch(recordAttempt({ exerciseId: 'cell', isCorrect: false, answerText: 'a' }));
  tablet.store.dispatch(recordAttempt({ exerciseId: 'cell', isCorrect: true, answerText: 'b' }));

  await syncInOrder(phone, tablet);

  expect(await tablet.loadRecords('exerciseProgress')).toMatchObject([
    { attemptCount: 2, missedQueueEntry: { streak: 1 } },
  ]);
});

it('pulls again when the app died before the records were stored', async () => {
  await tablet.runSync();
  phone.saveDraft('Celula');
  tablet.services.keyValueStore.capacityBytes = 1_000;
  await syncInOrder(phone, tablet);
  await tablet.restart();
  tablet.services.keyValueStore.capacityBytes = Infinity;

  await tablet.runSync();

  expect(await tablet.loadRecords('drafts')).toMatchObject([{ text: 'Celula' }]);
});

it("restores the server's copy of a quarantined value", async () => {
  const { keyValueStore } = phone.services;
  phone.saveDraft('Celula');
  await phone.runSync();
  keyValueStore.values.set(keyValueStore.findKeys('/drafts/')[0]!, '{"truncated');

  await phone.restart();
  await phone.restart();
  await phone.runSync();

  expect(await phone.loadRecords('drafts')).toMatchObject([{ text: 'Celula' }]);
});

it('discards a response that arrives after sign-out', async () => {
  const { remoteStore, keyValueStore } = tablet.services;
  phone.saveDraft('Celula');
  jest.spyOn(remoteStore, 'listChanges').mockImplementationOnce(async () => {
    await tablet.close();
    await eraseOwnerData(tablet.services, 'ana');
    return [];
  });

  await syncInOrder(phone, tablet);

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

describe('a document that fails to parse', () => {
  let document: Record<string, unknown>;

  beforeEach(async () => {
    phone.savePack('first');
    phone.savePack('second');
    await phone.runSync();
    document = phone.services.remoteStore.documentsByPath.get('users/ana/packs/first')!;
    document.source = 'laterRelease';
    await tablet.runSync();
  });

  it('blocks no other document', async () => {
    expect(await tablet.loadRecords('packs')).toMatchObject([{ id: 'second' }]);
  });

  it('is fetched again after a restart', async () => {
    document.source = 'user';

    await tablet.restart();
    await tablet.runSync();

    expect(await tablet.loadRecords('packs')).toHaveLength(2);
  });
});
