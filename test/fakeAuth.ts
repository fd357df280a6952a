import { BackendError } from '@/domain/backend/BackendError';
import type { Auth } from '@/services/auth/auth';
import type { NetworkMonitor } from '@/services/networkMonitor';

/** An in-memory session. A custom token is the uid itself. */
export class FakeAuth implements Auth {
  private uid: string | null = null;
  private readonly listeners = new Set<(uid: string | null) => void>();

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  /** Pass null to expire the session. */
  setUserId(uid: string | null) {
    this.uid = uid;
    this.listeners.forEach((listener) => listener(uid));
  }

  async getUserId() {
    return this.uid;
  }

  onUserChange(listener: (uid: string | null) => void) {
    this.listeners.add(listener);
    listener(this.uid);
    return () => void this.listeners.delete(listener);
  }

  async getSignInPageUrl() {
    if (!this.networkMonitor.isOnline()) throw new BackendError('offline');
    return 'https://functions.test/signInPage';
  }

  async signInWithCustomToken(customToken: string) {
    this.setUserId(customToken);
  }

  async signOut() {
    this.setUserId(null);
  }
}
