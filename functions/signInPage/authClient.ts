import { FirebaseError, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';

import type { CREATE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import type { SignInRequest } from '@/domain/account/signInRequest';
import type { signInPage } from '@/locales/ro/signInPage';

type CodeOutput = z.infer<typeof CREATE_SIGN_IN_CODE.outputSchema>;

export type ErrorKey = keyof typeof signInPage.errors;

const ERROR_KEYS_BY_CODE: Record<string, ErrorKey> = {
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
};

export function getErrorKey(error: unknown): ErrorKey {
  const errorKey = error instanceof FirebaseError ? ERROR_KEYS_BY_CODE[error.code] : undefined;
  return errorKey ?? 'unreachable';
}

/** The session is in memory only, so that the next user of a shared browser is not signed in. */
export function createPageAuth({ apiKey, authEmulatorPort }: DOMStringMap, language: string): Auth {
  const auth = initializeAuth(initializeApp({ apiKey }), { persistence: inMemoryPersistence });
  auth.languageCode = language;
  if (authEmulatorPort) {
    const emulatorUrl = `http://${location.hostname}:${authEmulatorPort}`;
    connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  }
  return auth;
}

/** Resolves to the app's address with a one-time code for the signed-in user of `auth`. */
export async function fetchCallbackUrl(
  auth: Auth,
  functionUrl: string,
  request: SignInRequest,
): Promise<string> {
  const createCode = httpsCallableFromURL<SignInRequest, CodeOutput>(
    getFunctions(auth.app),
    functionUrl,
  );
  const { data } = await createCode(request);
  return data.callbackUrl;
}
