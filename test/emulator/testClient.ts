import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { getEmulatorConfig } from '@/dev/emulatorConfig';
import { createFirebaseAuth } from '@/services/auth/firebaseAuth';
import { createFirebaseConnection } from '@/services/firebase/firebaseConnection';
import { createFirebaseFunctionsClient } from '@/services/functionsClient/firebaseFunctionsClient';

import { adminServices } from './testUsers';

/** Connects the app's real services to the emulators, as `user` or, without one, as a guest. */
export async function connectTestClient(user?: { uid: string }) {
  const connection = createFirebaseConnection({ ...getEmulatorConfig(), appName: randomUUID() });
  const auth = createFirebaseAuth(connection, async () => inMemoryPersistence);
  if (user) await auth.signInWithCustomToken(await adminServices.auth.createCustomToken(user.uid));

  return { connection, auth, functionsClient: createFirebaseFunctionsClient(connection) };
}
