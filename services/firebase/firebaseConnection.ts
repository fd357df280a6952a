import type { FirebaseApp } from 'firebase/app';

import { BackendError } from '@/domain/backend/BackendError';
import { FUNCTIONS_REGION } from '@/domain/backend/callableContract';

import { memoizeAsync } from './memoizeAsync';

export type EmulatorHosts = {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
};

export type FirebaseConfig = {
  apiKey: string;
  projectId: string;
  /** Separates several connections in one process. */
  appName?: string;
  emulators?: EmulatorHosts;
};

export type FirebaseConnection = {
  emulators: EmulatorHosts | undefined;
  /** Loads the Firebase SDK and creates the app, on the first call only. */
  loadApp(): Promise<FirebaseApp>;
  getFunctionUrl(functionName: string): string;
};

/** Without `config`, the back end is unreachable: each method fails with the reason `offline`. */
export function createFirebaseConnection(config: FirebaseConfig | undefined): FirebaseConnection {
  function requireConfig(): FirebaseConfig {
    if (!config) throw new BackendError('offline', { cause: 'The build has no Firebase config' });
    return config;
  }

  return {
    emulators: config?.emulators,

    loadApp: memoizeAsync(async () => {
      const { apiKey, projectId, appName } = requireConfig();
      const { initializeApp } = await import('firebase/app');
      return initializeApp({ apiKey, projectId }, appName);
    }),

    getFunctionUrl(functionName) {
      const { projectId, emulators } = requireConfig();
      const baseUrl = emulators
        ? `http://${emulators.host}:${emulators.functionsPort}/${projectId}/${FUNCTIONS_REGION}`
        : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
      return `${baseUrl}/${functionName}`;
    },
  };
}
