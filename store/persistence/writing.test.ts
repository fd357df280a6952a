import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';
import { createAppStore } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { saveRecord, saveRecords } from '@/store/records/recordThunks';
import { createTestServices } from '@/test/createTestServices';
import { buildDraftFields, buildScheduleFields } from '@/test/recordBuilders';
import { startTestStore } from '@/test/startTestStore';

import { flushWrites, loadStudyData } from './persistenceThunks';
import { selectSaveStatus } from './storageStatusSlice';

jest.useFakeTimers();

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await startTestStore(services);
  saveDraft('first');
  await store.dispatch(flushWrites());
});

function saveDraft(text) {
  store.dispatch(saveRecord('drafts', buildDraftFields({ text })));
}

async function readStoredDrafts() {
  const restartedStore = await startTestStore(services);
  return selectRecords(restartedStore.getState(), 'drafts');
}

it('writes a change without a delay', async () => {
  saveDraft('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredDrafts()).toMatchObject([{ text: 'second' }]);
});

it('reports saving until the change is stored', async () => {
  saveDraft('second');
  expect(selectSaveStatus(store.getState())).toBe('saving');

  await store.dispatch(flushWrites());
  expect(selectSaveStatus(store.getState())).toBe('saved');
});

it('coalesces synchronous changes into one write', async () => {
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');

  ['a', 'ab', 'abc'].forEach(saveDraft);
  await store.dispatch(flushWrites());

  expect(setMany).toHaveBeenCalledTimes(1);
});

it('stores a change made while a write is in progress', async () => {
  jest.spyOn(services.keyValueStore, 'setMany').mockImplementationOnce((entries) => {
    saveDraft('third');
    return services.keyValueStore.setMany(entries);
  });

  saveDraft('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredDrafts()).toMatchObject([{ text: 'third' }]);
});

it('keeps stored records when a change is saved before the load', async () => {
  const unloadedStore = createAppStore(services);

  unloadedStore.dispatch(saveRecord('drafts', buildDraftFields({ id: 'exercise-2' })));
  await unloadedStore.dispatch(flushWrites());

  expect(await readStoredDrafts()).toHaveLength(2);
});

it("does not load another owner's records", async () => {
  const accountStore = createAppStore(services, 'user-1');

  await accountStore.dispatch(loadStudyData());

  expect(selectRecords(accountStore.getState(), 'drafts')).toEqual([]);
});

it('writes no value short enough for the iOS manifest', () => {
  const [value] = services.keyValueStore.values.values();

  expect(value.length).toBeGreaterThan(1_024);
});

it('stores 12 MB of drafts although values over 2 MB are refused', async () => {
  // JSON escapes a control character as six characters.
  const text = '\u0001'.repeat(MAX_ANSWER_LENGTH);
  const drafts = Array.from({ length: 100 }, (_, index) =>
    buildDraftFields({ id: `exercise-${index}`, text }),
  );

  store.dispatch(saveRecords('drafts', drafts));
  await store.dispatch(flushWrites());

  expect((await readStoredDrafts()).filter((draft) => draft.text === text)).toHaveLength(100);
});

it('writes at most 64 KB for one review among 20,000 cards', async () => {
  const schedules = Array.from({ length: 20_000 }, (_, index) =>
    buildScheduleFields({ id: `card-${index}` }),
  );
  store.dispatch(saveRecords('cardSchedules', schedules));
  await store.dispatch(flushWrites());
  services.keyValueStore.writtenBytes = 0;

  store.dispatch(saveRecord('cardSchedules', { ...schedules[0], intervalDays: 2.5 }));
  await store.dispatch(flushWrites());

  expect(services.keyValueStore.writtenBytes).toBeLessThanOrEqual(64 * 1_024);
});

describe('when storage is full', () => {
  beforeEach(async () => {
    services.keyValueStore.capacityBytes = 0;
    saveDraft('second');
    await jest.advanceTimersByTimeAsync(0);
  });

  it('rejects flushWrites', async () => {
    await expect(store.dispatch(flushWrites())).rejects.toThrow('full');
  });

  it('keeps the failed status during further edits', () => {
    saveDraft('third');

    expect(selectSaveStatus(store.getState())).toBe('failed');
  });

  it('keeps the unsaved change in the state', () => {
    expect(selectRecords(store.getState(), 'drafts')).toMatchObject([{ text: 'second' }]);
  });

  it('keeps the previous version in storage', async () => {
    expect(await readStoredDrafts()).toMatchObject([{ text: 'first' }]);
  });

  it('stores the change on a retry once there is space', async () => {
    services.keyValueStore.capacityBytes = Infinity;

    await jest.advanceTimersByTimeAsync(1_000);

    expect(await readStoredDrafts()).toMatchObject([{ text: 'second' }]);
    expect(selectSaveStatus(store.getState())).toBe('saved');
  });

  it('doubles the retry delay up to 30 seconds', async () => {
    const setMany = jest.spyOn(services.keyValueStore, 'setMany');

    await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 30 + 30) * 1_000);

    expect(setMany).toHaveBeenCalledTimes(7);
  });

  it('reports consecutive failures once', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.crashReporter.reports).toHaveLength(1);
  });
});
