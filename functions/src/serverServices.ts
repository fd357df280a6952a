import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { LanguageModel } from './languageModel/languageModel';
import type { ObjectStore } from './media/objectStore';
import type { ReceiptVerifier } from './subscription/receiptVerifier';

export type SignInSettings = {
  /** Returns the project's public web API key. */
  getApiKey(): string;
  isRedirectAllowed(redirectUri: string): boolean;
  /** The page then uses the Auth emulator on the host that served it. */
  authEmulatorPort?: number;
};

/** The server's outside dependencies. An entry point passes them to `createFunctions`. */
export type ServerServices = {
  auth: Auth;
  firestore: Firestore;
  clock: { getNowMs(): number };
  signInSettings: SignInSettings;
  receiptVerifier: ReceiptVerifier;
  objectStore: ObjectStore;
  languageModel: LanguageModel;
};
