import fc from 'fast-check';

import { projectAttempts } from '@/domain/exercises/exerciseProgress';
import { recordAttempt } from '@/store/exercises/attempts';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { buildDraftFields } from '@/test/recordBuilders';
import { startTestStore } from '@/test/startTestStore';

import { flushWrites, loadCollection } from './persistenceThunks';

const IDS = ['a', 'b', 'c', 'd'];

const idArbitrary = fc.constantFrom(...IDS);
const commandArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constant('saveDraft'), idArbitrary, fc.constantFrom(5, 7_000, 20_000)),
  },
  fc.tuple(fc.constant('deleteDraft'), idArbitrary),
  { weight: 2, arbitrary: fc.tuple(fc.constant('recordAnswer'), idArbitrary, fc.boolean()) },
  fc.tuple(fc.constant('offsetClock'), fc.integer()),
  fc.tuple(fc.constant('limitWrites'), fc.constantFrom(0, 1, 2, 3, Infinity)),
  { weight: 2, arbitrary: fc.tuple(fc.constant('flushChanges')) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('restartAndVerify')) },
);

/** Runs commands on a store, and tracks what a restart is allowed to return. */
class DeviceModel {
  services = createTestServices();
  store;
  editCount = 0;
  /** Per draft id, the last acknowledged text and every later one. */
  allowedTexts = new Map();
  attemptCount = 0;
  acknowledgedAttemptCount = 0;

  saveDraft(id, length) {
    this.editCount += 1;
    const text = String(this.editCount).padEnd(length, 'ș');
    this.store.dispatch(saveRecord('drafts', buildDraftFields({ id, text })));
    this.allowedTexts.get(id).push(text);
  }

  deleteDraft(id) {
    this.store.dispatch(deleteRecord('drafts', id));
    this.allowedTexts.get(id).push(undefined);
  }

  recordAnswer(exerciseId, isCorrect) {
    this.store.dispatch(recordAttempt({ exerciseId, isCorrect, answerText: '' }));
    this.attemptCount += 1;
  }

  offsetClock(offsetMs) {
    this.services.clock.setNowMs(TEST_NOW_MS + offsetMs);
  }

  limitWrites(writeCount) {
    this.services.keyValueStore.remainingWriteCount = writeCount;
  }

  async flushChanges() {
    const [result] = await Promise.allSettled([this.store.dispatch(flushWrites())]);
    if (result.status === 'fulfilled') this.acknowledgeState();
  }

  async startStore() {
    this.services = { ...this.services, keyValueStore: this.services.keyValueStore.clone() };
    this.store = await startTestStore(this.services);
  }

  async restartAndVerify() {
    await this.startStore();
    this.allowedTexts.forEach((texts, id) => expect(texts).toContain(this.getDraftText(id)));

    // A second store reads the log, so that this.store keeps appending to an unloaded one.
    const logStore = await startTestStore({
      ...this.services,
      keyValueStore: this.services.keyValueStore.clone(),
    });
    await logStore.dispatch(loadCollection('attempts'));
    const attempts = selectRecords(logStore.getState(), 'attempts');
    expect(attempts.length).toBeGreaterThanOrEqual(this.acknowledgedAttemptCount);
    expect(attempts.length).toBeLessThanOrEqual(this.attemptCount);
    const progress = selectRecords(this.store.getState(), 'exerciseProgress');
    expect(sortById(progress)).toMatchObject(sortById(projectAttempts(attempts)));

    this.attemptCount = attempts.length;
    this.acknowledgeState();
  }

  acknowledgeState() {
    this.allowedTexts = new Map(IDS.map((id) => [id, [this.getDraftText(id)]]));
    this.acknowledgedAttemptCount = this.attemptCount;
  }

  getDraftText(id) {
    return selectRecord(this.store.getState(), 'drafts', id)?.text;
  }
}

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

jest.useFakeTimers();

it('loses no acknowledged change under random edits, write failures and restarts', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const device = new DeviceModel();
    await device.startStore();
    device.acknowledgeState();
    for (const [methodName, ...parameters] of commands) await device[methodName](...parameters);
    await device.restartAndVerify();
  });

  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
