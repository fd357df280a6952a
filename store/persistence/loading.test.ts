import { selectRecords } from '@/store/records/recordSelectors';
import { saveRecord, saveRecords } from '@/store/records/recordThunks';
import { createTestServices } from '@/test/createTestServices';
import { buildDraftFields } from '@/test/recordBuilders';
import { startTestStore } from '@/test/startTestStore';

import { flushWrites, loadStudyData } from './persistenceThunks';
import { selectHasDamagedData, selectLoadStatus } from './storageStatusSlice';

/** Holds drafts `a` and `b`. Draft `c` is long enough to get a shard of its own. */
const SHARD_KEY = 'guest/records/drafts/1';
const QUARANTINE_KEY = 'guest/quarantine/records/drafts/1';

let services;
let values;
let validValue;

beforeEach(async () => {
  services = createTestServices();
  const store = await startTestStore(services);
  const drafts = [{ id: 'a' }, { id: 'b' }, { id: 'c', text: 'c'.repeat(20_000) }];
  store.dispatch(saveRecords('drafts', drafts.map(buildDraftFields)));
  await store.dispatch(flushWrites());
  values = services.keyValueStore.values;
  validValue = values.get(SHARD_KEY);
});

function getDraftIds(store) {
  const drafts = selectRecords(store.getState(), 'drafts');
  return drafts.map((draft) => draft.id).sort();
}

async function saveDraft(store, fields) {
  store.dispatch(saveRecord('drafts', buildDraftFields(fields)));
  await store.dispatch(flushWrites());
}

it('reads every collection with one call to the storage', async () => {
  const store = await startTestStore(services);
  store.dispatch(saveRecord('lessonProgress', { id: 'lesson-1', isCovered: true }));
  await store.dispatch(flushWrites());
  const getMany = jest.spyOn(services.keyValueStore, 'getMany');

  await startTestStore(services);

  expect(getMany).toHaveBeenCalledTimes(1);
});

describe.each([
  ['truncated JSON', (value) => value.slice(0, 80), ['c']],
  ['an empty string', () => '', ['c']],
  ['JSON null', () => 'null', ['c']],
  ['an unknown schemaVersion', (value) => value.replace('Version":1', 'Version":2'), ['c']],
  ['one invalid record', (value) => value.replace('"id":"a"', '"id":7'), ['b', 'c']],
])('when a value holds %s', (_description, damageValue, expectedIds) => {
  let damagedValue;

  beforeEach(() => {
    damagedValue = damageValue(validValue);
    values.set(SHARD_KEY, damagedValue);
  });

  it('loads every valid record', async () => {
    expect(getDraftIds(await startTestStore(services))).toEqual(expectedIds);
  });

  it('copies the value to its quarantine key', async () => {
    await startTestStore(services);

    expect(values.get(QUARANTINE_KEY)).toBe(damagedValue);
  });

  it('does not overwrite the value on an edit', async () => {
    await saveDraft(await startTestStore(services), { id: 'b', text: 'edited' });

    expect(values.get(SHARD_KEY)).toBe(damagedValue);
  });
});

describe('after a value is damaged', () => {
  beforeEach(() => {
    values.set(SHARD_KEY, validValue.replace('"id":"a"', '"id":7'));
  });

  it('sets hasDamagedData', async () => {
    const store = await startTestStore(services);

    expect(selectHasDamagedData(store.getState())).toBe(true);
  });

  it('reports it on the first start only', async () => {
    await startTestStore(services);
    await startTestStore(services);

    expect(services.crashReporter.reports).toMatchObject([{ tags: { operation: 'parseValue' } }]);
  });

  it('stores an edit to one of its valid records', async () => {
    await saveDraft(await startTestStore(services), { id: 'b', text: 'edited' });

    const store = await startTestStore(services);

    expect(selectRecords(store.getState(), 'drafts')).toContainEqual(
      expect.objectContaining({ id: 'b', text: 'edited' }),
    );
  });

  it('loads when there is no space for the quarantine copy', async () => {
    services.keyValueStore.capacityBytes = 0;

    expect(getDraftIds(await startTestStore(services))).toEqual(['b', 'c']);
  });
});

describe('when a value fails to read', () => {
  let store;

  beforeEach(async () => {
    services.keyValueStore.unreadableKeys.add(SHARD_KEY);
    store = await startTestStore(services);
  });

  it('fails the load', () => {
    expect(selectLoadStatus(store.getState())).toBe('failed');
  });

  it('loads everything on a retry after a transient failure', async () => {
    services.keyValueStore.unreadableKeys.clear();

    await store.dispatch(loadStudyData());

    expect(getDraftIds(store)).toEqual(['a', 'b', 'c']);
  });

  it('skips the value on a retry that fails again', async () => {
    await store.dispatch(loadStudyData());

    expect(getDraftIds(store)).toEqual(['c']);
    expect(selectHasDamagedData(store.getState())).toBe(true);
  });

  it('merges a skipped value with later work once it is readable', async () => {
    await store.dispatch(loadStudyData());
    await saveDraft(store, { id: 'd' });
    services.keyValueStore.unreadableKeys.clear();

    expect(getDraftIds(await startTestStore(services))).toEqual(['a', 'b', 'c', 'd']);
  });
});

it('fails the load when the keys cannot be listed', async () => {
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  const store = await startTestStore(services);

  expect(selectLoadStatus(store.getState())).toBe('failed');
});
