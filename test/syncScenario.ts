import fc from 'fast-check';

import { BackendError } from '@/domain/backend/BackendError';
import type { CollectionName } from '@/domain/records/collections';
import { SYNCED_COLLECTION_NAMES } from '@/domain/sync/syncedCollections';
import type { AppServices } from '@/services/appServices';
import type { RemoteStore } from '@/services/remoteStore/remoteStore';
import { recordAttempt } from '@/store/exercises/attempts';
import { selectRecord } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

import { TEST_NOW_MS, type TestServices } from './createTestServices';
import { buildScheduleFields } from './recordBuilders';
import { type SyncDevice, syncInOrder } from './syncDevice';

type Device = SyncDevice<AppServices & Pick<TestServices, 'clock'>>;

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [-YEAR_MS, 0, YEAR_MS];

/** Makes the next commit reach the server, and its response get lost. */
export function dropNextCommitResponse(remoteStore: RemoteStore) {
  const commitRevision = remoteStore.commitRevision.bind(remoteStore);
  return jest.spyOn(remoteStore, 'commitRevision').mockImplementationOnce(async (commit) => {
    await commitRevision(commit);
    throw new BackendError('offline');
  });
}

/** Performs a student's actions on several devices, and tracks what must survive them. */
class SyncScenario {
  /** The texts that the student wrote and did not replace or delete while seeing them. */
  readonly expectedTexts = new Set<string | undefined>();
  readonly expectedUpdatedAtByCardId: Record<string, number> = {};
  readonly expectedPackIds = new Set<string>();
  expectedAttemptCount = 0;
  private uniqueNumber = 0;

  constructor(private readonly devices: Device[]) {}

  editDraft(device: Device, variant: number) {
    const text = `text-${(this.uniqueNumber += 1)}`;
    this.forgetVisibleText(device, variant);
    this.expectedTexts.add(text);
    device.saveDraft(text, `exercise-${variant % 2}`);
  }

  deleteDraft(device: Device, variant: number) {
    this.forgetVisibleText(device, variant);
    device.store.dispatch(deleteRecord('drafts', `exercise-${variant % 2}`));
  }

  reviewCard({ store }: Device, variant: number) {
    const id = `card-${variant}`;
    const repetitionCount = (this.uniqueNumber += 1);
    store.dispatch(saveRecord('cardSchedules', buildScheduleFields({ id, repetitionCount })));
    const { updatedAt } = selectRecord(store.getState(), 'cardSchedules', id)!;
    this.expectedUpdatedAtByCardId[id] = Math.max(
      updatedAt,
      this.expectedUpdatedAtByCardId[id] ?? 0,
    );
  }

  answerExercise({ store }: Device, variant: number) {
    store.dispatch(
      recordAttempt({ exerciseId: 'exercise', isCorrect: variant > 0, answerText: '' }),
    );
    this.expectedAttemptCount += 1;
  }

  createPack(device: Device) {
    const id = `pack-${(this.uniqueNumber += 1)}`;
    device.savePack(id);
    this.expectedPackIds.add(id);
  }

  async deletePack(device: Device) {
    const [pack] = await device.loadRecords('packs');
    if (!pack) return;
    device.store.dispatch(deleteRecord('packs', pack.id));
    this.expectedPackIds.delete(pack.id);
  }

  setClock({ services }: Device, variant: number) {
    services.clock.setNowMs(TEST_NOW_MS + CLOCK_OFFSETS_MS[variant]!);
  }

  restartDevice(device: Device) {
    return device.restart();
  }

  syncDevice(device: Device) {
    return device.runSync();
  }

  syncConcurrently() {
    return Promise.all(this.devices.map((device) => device.runSync()));
  }

  async syncWithDroppedConnection(device: Device, variant: number) {
    const { remoteStore } = device.services;
    const error = new BackendError('offline');
    const injectFault = [
      () => jest.spyOn(remoteStore, 'listChanges').mockRejectedValueOnce(error),
      () => jest.spyOn(remoteStore, 'commitRevision').mockRejectedValueOnce(error),
      () => dropNextCommitResponse(remoteStore),
    ][variant]!;
    const spy = injectFault();
    await device.runSync();
    spy.mockRestore();
  }

  private forgetVisibleText({ store }: Device, variant: number) {
    const draft = selectRecord(store.getState(), 'drafts', `exercise-${variant % 2}`);
    this.expectedTexts.delete(draft?.text);
  }
}

const ACTIONS = [
  'editDraft',
  'deleteDraft',
  'reviewCard',
  'answerExercise',
  'createPack',
  'deletePack',
  'setClock',
  'restartDevice',
  'syncDevice',
  'syncConcurrently',
  'syncWithDroppedConnection',
] as const;

type Step = { action: (typeof ACTIONS)[number]; deviceIndex: number; variant: number };

export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), deviceIndex: fc.nat(2), variant: fc.nat(2) }),
  { maxLength: 80, size: 'max' },
);

/** Omits the cards of deleted packs, which do not upload. */
async function loadVisibleRecords(device: Device, collection: CollectionName) {
  if (collection !== 'cards') return device.loadRecords(collection);
  const cards = await device.loadRecords('cards');
  return cards.filter(({ packId }) => selectRecord(device.store.getState(), 'packs', packId));
}

async function loadSnapshot(device: Device) {
  const progress = await device.loadRecords('exerciseProgress');
  return {
    pendingCount: await device.countPendingChanges(),
    progress: progress.map((record) => ({ ...record, updatedAt: undefined })),
    records: await Promise.all(
      SYNCED_COLLECTION_NAMES.map((name) => loadVisibleRecords(device, name)),
    ),
  };
}

async function assertNoDataLoss(device: Device, scenario: SyncScenario) {
  const { drafts, copies } = await device.loadDraftTexts();
  const schedules = await device.loadRecords('cardSchedules');
  const packIds = (await device.loadRecords('packs')).map(({ id }) => id);
  const cards = await device.loadRecords('cards');

  expect([...drafts, ...copies]).toEqual(expect.arrayContaining([...scenario.expectedTexts]));
  expect(Object.fromEntries(schedules.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
    scenario.expectedUpdatedAtByCardId,
  );
  expect(new Set(packIds)).toEqual(scenario.expectedPackIds);
  expect(cards.map(({ packId }) => packId)).toEqual(expect.arrayContaining(packIds));
  expect(await device.loadRecords('attempts')).toHaveLength(scenario.expectedAttemptCount);
}

/** Runs `steps` on three devices, lets them sync, and asserts that they agree with nothing lost. */
export async function assertConvergence(devices: Device[], steps: Step[]) {
  const scenario = new SyncScenario(devices);
  try {
    for (const { action, deviceIndex, variant } of steps) {
      await scenario[action](devices[deviceIndex]!, variant);
    }
    await syncInOrder(...devices, ...devices);

    const snapshots = await Promise.all(devices.map(loadSnapshot));
    expect(snapshots).toEqual(devices.map(() => ({ ...snapshots[0], pendingCount: 0 })));
    await assertNoDataLoss(devices[0]!, scenario);
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}
