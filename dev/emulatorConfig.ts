import type { FirebaseConfig } from '@/services/firebase/firebaseConnection';

/** Firebase treats a project id that starts with `demo-` as having no real resources. */
export const EMULATOR_PROJECT_ID = 'demo-spor-la-bac';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = { authPort: 9099, firestorePort: 8080, functionsPort: 5001 };

export function getEmulatorConfig(host = LOOPBACK_HOST): FirebaseConfig {
  return {
    apiKey: 'emulator-api-key',
    projectId: EMULATOR_PROJECT_ID,
    emulators: { host, ...EMULATOR_PORTS },
  };
}
