import type { Page } from '@playwright/test';

import type { CollectionName } from '@/domain/records/collections';
import type { AppDispatch } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';
import { createTestServices } from '@/test/createTestServices';
import { MemoryKeyValueStore } from '@/test/memoryKeyValueStore';
import { startTestStore } from '@/test/startTestStore';

declare const idbKeyval: typeof import('idb-keyval');

type SeedOptions = {
  subjects: Parameters<typeof saveSubjectChoices>[0];
  seedStore?: (dispatch: AppDispatch) => unknown;
};

/** Opens a blank page on the app's origin, with the library of the app's web `keyValueStore`. */
async function openStoragePage(page: Page) {
  const storagePage = await page.context().newPage();
  await storagePage.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await storagePage.goto('/');
  await storagePage.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });
  return storagePage;
}

/** Stores a guest's records, with the options of `renderApp`. Call it before `page.goto`. */
export async function seedRecords(page: Page, { subjects, seedStore }: SeedOptions) {
  const services = createTestServices();
  const { dispatch } = await startTestStore(services);
  dispatch(saveSubjectChoices(subjects));
  await seedStore?.(dispatch);
  await dispatch(flushWrites());

  const entries = [...services.keyValueStore.values];
  const storagePage = await openStoragePage(page);
  await storagePage.evaluate((values) => idbKeyval.setMany(values), entries);
  await storagePage.close();
}

/** Returns the guest's stored records of a collection that loads at start. */
export async function readRecords<Name extends CollectionName>(page: Page, collection: Name) {
  const storagePage = await openStoragePage(page);
  const entries = await storagePage.evaluate(() => idbKeyval.entries<string, string>());
  await storagePage.close();

  const keyValueStore = new MemoryKeyValueStore(entries);
  const store = await startTestStore(createTestServices({ keyValueStore }));
  return selectRecords(store.getState(), collection);
}
