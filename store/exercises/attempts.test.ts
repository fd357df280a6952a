import { flushWrites, loadCollection } from '@/store/persistence/persistenceThunks';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { startTestStore } from '@/test/startTestStore';

import { rebuildExerciseProgress, recordAttempt } from './attempts';

const WRONG_ANSWER = { exerciseId: 'exercise-1', isCorrect: false, answerText: 'a' };
const CORRECT_ANSWER = { ...WRONG_ANSWER, isCorrect: true };

jest.useFakeTimers();

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  const firstStore = await startTestStore(services);
  firstStore.dispatch(recordAttempt(WRONG_ANSWER));
  await firstStore.dispatch(flushWrites());
  store = await startTestStore(services);
});

function getProgress() {
  return selectRecord(store.getState(), 'exerciseProgress', WRONG_ANSWER.exerciseId);
}

describe('recordAttempt', () => {
  it('stores progress that loads without the log', () => {
    expect(getProgress()).toMatchObject({ attemptCount: 1, missedQueueEntry: { streak: 0 } });
    expect(selectRecords(store.getState(), 'attempts')).toEqual([]);
  });

  it('does not mark the device-only projection dirty', () => {
    expect(getProgress().isDirty).toBe(false);
  });

  it('appends without reading any value', async () => {
    const getMany = jest.spyOn(services.keyValueStore, 'getMany');

    store.dispatch(recordAttempt(CORRECT_ANSWER));
    await store.dispatch(flushWrites());

    expect(getMany).not.toHaveBeenCalled();
  });

  it('removes its journal entry after the write', () => {
    expect(services.keyValueStore.findKeys('/journal/')).toEqual([]);
  });

  it.each([
    { writeCount: 0, attemptCount: 1 },
    { writeCount: 1, attemptCount: 2 },
    { writeCount: 2, attemptCount: 2 },
    { writeCount: 3, attemptCount: 2 },
  ])(
    'keeps the log and the projection equal after a crash at write $writeCount',
    async ({ writeCount, attemptCount }) => {
      services.keyValueStore.remainingWriteCount = writeCount;
      store.dispatch(recordAttempt(CORRECT_ANSWER));
      await expect(store.dispatch(flushWrites())).rejects.toThrow();

      store = await startTestStore({ ...services, keyValueStore: services.keyValueStore.clone() });
      await store.dispatch(loadCollection('attempts'));

      expect(selectRecords(store.getState(), 'attempts')).toHaveLength(attemptCount);
      expect(getProgress().attemptCount).toBe(attemptCount);
    },
  );
});

describe('rebuildExerciseProgress', () => {
  it('includes an attempt that the projection has not seen', async () => {
    const attempt = { ...CORRECT_ANSWER, id: 'remote', answeredAt: TEST_NOW_MS + 1 };
    store.dispatch(saveRecord('attempts', attempt));

    await store.dispatch(rebuildExerciseProgress());

    expect(getProgress()).toMatchObject({ attemptCount: 2, missedQueueEntry: { streak: 1 } });
  });

  it('keeps the order of answers given while the clock was set back', async () => {
    services.clock.setNowMs(TEST_NOW_MS - 60_000);
    store.dispatch(recordAttempt(CORRECT_ANSWER));

    await store.dispatch(rebuildExerciseProgress());

    expect(getProgress().lastIsCorrect).toBe(true);
  });

  it('rejects and keeps the projection when the log fails to load', async () => {
    const [key] = services.keyValueStore.findKeys('/attempts/');
    services.keyValueStore.unreadableKeys.add(key);

    await expect(store.dispatch(rebuildExerciseProgress())).rejects.toThrow('must be loaded');
    expect(getProgress().attemptCount).toBe(1);
  });
});
