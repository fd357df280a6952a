import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerServices } from '../serverServices';

/** Builds the services that every entry point uses. Call it once for each `app`. */
export function createAdminServices(
  app: App,
): Pick<ServerServices, 'auth' | 'firestore' | 'clock'> {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), firestore, clock: { getNowMs: () => Date.now() } };
}
