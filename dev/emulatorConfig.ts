import type { FirebaseConfig } from '@/services/firebase/firebaseConnection';

/** Firebase treats a project id that starts with `demo-` as having no real resources. */
export const EMULATOR_PROJECT_ID = 'demo-spor-la-bac';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = { authPort: 9099, firestorePort: 8080, functionsPort: 5001 };

/** Points the Admin SDK at the emulators, and keeps it from the cloud metadata address. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.authPort}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestorePort}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function getEmulatorConfig(host = LOOPBACK_HOST): FirebaseConfig {
  return {
    apiKey: 'emulator-api-key',
    projectId: EMULATOR_PROJECT_ID,
    emulators: { host, ...EMULATOR_PORTS },
  };
}
