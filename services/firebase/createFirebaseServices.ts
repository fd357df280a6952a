import type { AppServices } from '@/services/appServices';
import { createFirebaseAuth } from '@/services/auth/firebaseAuth';
import { createFirebaseFunctionsClient } from '@/services/functionsClient/firebaseFunctionsClient';
import { createRemoteStore } from '@/services/remoteStore/createRemoteStore';

import { createFirebaseConnection, type FirebaseConfig } from './firebaseConnection';

/** Builds the services that use the back end. None loads the Firebase SDK until it is called. */
export function createFirebaseServices(
  config: FirebaseConfig | undefined,
): Pick<AppServices, 'auth' | 'functionsClient' | 'remoteStore'> {
  const connection = createFirebaseConnection(config);
  const auth = createFirebaseAuth(
    connection,
    async () => (await import('@/services/auth/authPersistence')).authPersistence,
  );

  return {
    auth,
    functionsClient: createFirebaseFunctionsClient(connection),
    remoteStore: createRemoteStore(connection, auth),
  };
}
