import { type AppStore, createAppStore } from '@/store/createAppStore';
import { loadStudyData } from '@/store/persistence/persistenceThunks';

import { createTestServices } from './createTestServices';

/** Starts a store as the app does. A second call with the same `services` is a restart. */
export async function startTestStore(
  services = createTestServices(),
  ownerId?: string,
): Promise<AppStore> {
  const store = createAppStore(services, ownerId);
  await store.dispatch(loadStudyData());
  return store;
}
