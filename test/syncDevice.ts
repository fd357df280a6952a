import type { CollectionName, CollectionRecord } from '@/domain/records/collections';
import type { AppServices } from '@/services/appServices';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { closeStore, loadCollection, loadStudyData } from '@/store/persistence/persistenceThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import { saveRecord, saveRecords } from '@/store/records/recordThunks';
import { selectSyncStatus } from '@/store/sync/syncStatusSlice';
import { countPendingChanges, startSync, syncNow } from '@/store/sync/syncThunks';

import { createTestServices, type TestServices } from './createTestServices';
import { MemoryRemoteStore } from './memoryRemoteStore';
import { buildDraftFields } from './recordBuilders';

export const TEST_USER_ID = 'ana';

/** Returns the services of a signed-in device. Pass another device's to share its server. */
export function createSignedInServices(otherServices?: TestServices): TestServices {
  const services = createTestServices();
  services.auth.setUserId(TEST_USER_ID);
  const documentsByPath = otherServices?.remoteStore.documentsByPath;
  const remoteStore = new MemoryRemoteStore(
    services.networkMonitor,
    services.auth,
    documentsByPath,
  );
  return { ...services, remoteStore };
}

/** One installation of the app, without its screens. */
export class SyncDevice<Services extends AppServices = TestServices> {
  store!: AppStore;

  constructor(
    readonly services: Services,
    private readonly ownerId = TEST_USER_ID,
  ) {}

  async start() {
    this.store = createAppStore(this.services, this.ownerId);
    await this.store.dispatch(loadStudyData());
    this.store.dispatch(startSync());
    return this;
  }

  close() {
    return this.store.dispatch(closeStore());
  }

  async restart() {
    await this.close();
    await this.start();
  }

  /** Resolves to the status after the run. */
  async runSync() {
    await this.store.dispatch(syncNow());
    return selectSyncStatus(this.store.getState());
  }

  countPendingChanges() {
    return this.store.dispatch(countPendingChanges());
  }

  /** Resolves to the live records, ordered by id. */
  async loadRecords<Name extends CollectionName>(collection: Name) {
    await this.store.dispatch(loadCollection(collection));
    const records: readonly { id: string }[] = selectRecords(this.store.getState(), collection);
    const sortedRecords = [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
    return sortedRecords as CollectionRecord<Name>[];
  }

  async loadDraftTexts() {
    const drafts = await this.loadRecords('drafts');
    const copies = await this.loadRecords('conflictCopies');
    return {
      drafts: drafts.map(({ text }) => text),
      copies: copies.map(({ textsByField }) => textsByField.text),
    };
  }

  saveDraft(text: string, id = 'exercise-1') {
    this.store.dispatch(saveRecord('drafts', buildDraftFields({ id, text })));
  }

  saveCards(packId: string, cardCount: number) {
    const cards = Array.from({ length: cardCount }, (_, position) => ({
      id: `${packId}-card-${position}`,
      packId,
      front: `Întrebarea ${position}`,
      back: `Răspunsul ${position}`,
      textFormat: 'plain' as const,
      position,
    }));
    this.store.dispatch(saveRecords('cards', cards));
  }

  savePack(id: string, cardCount = 1) {
    this.saveCards(id, cardCount);
    this.store.dispatch(saveRecord('packs', { id, title: id, source: 'user', createdAt: 1 }));
  }
}

/** Starts two devices of one account. The tablet's clock is a minute ahead. */
export async function startTwoDevices() {
  const phone = await new SyncDevice(createSignedInServices()).start();
  const tablet = await new SyncDevice(createSignedInServices(phone.services)).start();
  tablet.services.clock.setNowMs(phone.services.clock.getNowMs() + 60_000);
  return { phone, tablet };
}

export async function syncInOrder(...devices: SyncDevice<AppServices>[]) {
  for (const device of devices) await device.runSync();
}
