import type { Persistence } from 'firebase/auth';

import { SIGN_IN_PAGE_FUNCTION_NAME } from '@/domain/account/signInRequest';
import { BackendError } from '@/domain/backend/BackendError';
import type { FirebaseConnection } from '@/services/firebase/firebaseConnection';
import { memoizeAsync } from '@/services/firebase/memoizeAsync';

import type { Auth } from './auth';

const PAGE_CHECK_TIMEOUT_MS = 15_000;

/** Rejects unless `url` responds, so that the student never lands on a browser error page. */
async function assertReachable(url: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PAGE_CHECK_TIMEOUT_MS);
  try {
    await fetch(url, { method: 'HEAD', mode: 'no-cors', signal: controller.signal });
  } catch (error) {
    throw new BackendError('offline', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

export function createFirebaseAuth(
  connection: FirebaseConnection,
  loadPersistence: () => Promise<Persistence>,
): Auth {
  const loadAuth = memoizeAsync(async () => {
    const app = await connection.loadApp();
    const [sdk, persistence] = await Promise.all([import('firebase/auth'), loadPersistence()]);
    const auth = sdk.initializeAuth(app, { persistence });
    if (connection.emulators) {
      const { host, authPort } = connection.emulators;
      sdk.connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    }
    await auth.authStateReady();
    return { sdk, auth };
  });

  return {
    async getUserId() {
      const { auth } = await loadAuth();
      return auth.currentUser?.uid ?? null;
    },

    onUserChange(listener) {
      const subscription = loadAuth().then(
        ({ sdk, auth }) => sdk.onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
        // A failure to load the SDK says nothing about the session.
        () => undefined,
      );
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },

    async getSignInPageUrl() {
      const pageUrl = connection.getFunctionUrl(SIGN_IN_PAGE_FUNCTION_NAME);
      await assertReachable(pageUrl);
      return pageUrl;
    },

    async signInWithCustomToken(customToken) {
      const { sdk, auth } = await loadAuth();
      await sdk.signInWithCustomToken(auth, customToken).catch((error: { code?: string }) => {
        const isOffline = error.code === sdk.AuthErrorCodes.NETWORK_REQUEST_FAILED;
        throw new BackendError(isOffline ? 'offline' : 'refused', { cause: error });
      });
    },

    async signOut() {
      const { sdk, auth } = await loadAuth();
      await sdk.signOut(auth);
    },
  };
}
