import type { App } from 'firebase-admin/app';

import { createAdminServices } from '@/functions/src/platform/createAdminServices';
import type { ServerServices } from '@/functions/src/serverServices';

import { devSignInSettings } from './devSignInSettings';
import { fakeLanguageModel } from './fakeLanguageModel';
import { fakeObjectStore } from './fakeObjectStore';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

/** The services of the emulated functions and of the emulator tests. */
export function createDevServerServices(app: App): ServerServices {
  return {
    ...createAdminServices(app),
    signInSettings: devSignInSettings,
    receiptVerifier: fakeReceiptVerifier,
    objectStore: fakeObjectStore,
    languageModel: fakeLanguageModel,
  };
}
