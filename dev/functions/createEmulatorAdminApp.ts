import { randomUUID } from 'node:crypto';

import { type App, initializeApp } from 'firebase-admin/app';

import { EMULATOR_ENVIRONMENT, EMULATOR_PROJECT_ID } from '../emulatorConfig';

/** Creates an Admin SDK app that reaches only the emulators. */
export function createEmulatorAdminApp(projectId = EMULATOR_PROJECT_ID): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  // Without `serviceAccountId`, the SDK requests one from the cloud metadata address.
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, serviceAccountId }, randomUUID());
}
