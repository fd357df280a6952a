import { createURL } from 'expo-linking';

import { EXCHANGE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import { parseSignInCallback } from '@/domain/account/signInCallback';
import { SIGN_IN_CALLBACK_PATH, type SignInRequest } from '@/domain/account/signInRequest';
import { BackendError, getFailureReason } from '@/domain/backend/BackendError';
import type { AppServices } from '@/services/appServices';
import { openSignInPage } from '@/services/auth/openSignInPage';
import { createCodeChallenge, createRandomToken } from '@/services/auth/pkce';
import { ObservableState } from '@/store/ObservableState';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { selectProfile } from '@/store/profile/profile';

import {
  type Continuation,
  loadPendingSignIn,
  type PendingSignIn,
  removePendingSignIn,
  savePendingSignIn,
} from './pendingSignIn';
import type { SessionManager } from './SessionManager';

const STATUSES_BY_REASON = {
  offline: 'unreachable',
  unauthenticated: 'refused',
  refused: 'refused',
  failed: 'failed',
} as const;

export type SignInStatus =
  'idle' | 'opening' | 'completing' | 'cancelled' | 'refused' | 'unreachable' | 'failed';

/** The app's side of the browser sign-in. No method rejects: a failure sets `status`. */
export class SignInFlow {
  readonly status = new ObservableState<SignInStatus>('idle');
  /** The attempt whose callback has not arrived yet. */
  private pendingSignIn: PendingSignIn | undefined;
  private continuation: Continuation = {};

  constructor(
    private readonly services: AppServices,
    private readonly sessionManager: SessionManager,
  ) {}

  /** Opens the first session, and finishes a sign-in whose callback launched the app. */
  async handleLaunch(getLaunchUrl: () => Promise<string | null>): Promise<void> {
    this.pendingSignIn = await loadPendingSignIn(this.services.keyValueStore);
    const launchUrl = this.pendingSignIn ? await getLaunchUrl() : null;
    if (this.pendingSignIn && parseSignInCallback(launchUrl)) {
      this.continuation = this.pendingSignIn.continuation;
    }
    await this.sessionManager.openSession({ navigationState: this.continuation.navigationState });
    await this.handleUrl(launchUrl);
  }

  async startSignIn(continuation: Continuation): Promise<void> {
    if (this.hasStatus('opening') || this.hasStatus('completing')) return;
    this.continuation = continuation;
    this.status.setValue('opening');
    const attempt = { state: createRandomToken(), codeVerifier: createRandomToken(), continuation };
    this.pendingSignIn = attempt;
    const isCurrent = (): boolean => this.pendingSignIn === attempt && this.hasStatus('opening');

    try {
      const pageUrl = await this.services.auth.getSignInPageUrl();
      const request = await this.createRequest(attempt);
      if (!isCurrent()) return;
      await savePendingSignIn(this.services.keyValueStore, attempt);
      await this.sessionManager.getSession().store.dispatch(flushWrites());

      const requestUrl = `${pageUrl}?${new URLSearchParams(request)}`;
      await this.handleUrl(await openSignInPage(requestUrl, request.redirectUri));
      // The attempt stays pending, because Android can deliver the callback after a dismissal.
      if (isCurrent()) this.status.setValue('cancelled');
    } catch (error) {
      if (isCurrent()) this.handleFailure(error);
    }
  }

  retrySignIn(): Promise<void> {
    return this.startSignIn(this.continuation);
  }

  /** Abandons the step in progress, or dismisses the last failure. */
  cancelSignIn(): void {
    this.status.setValue('idle');
  }

  /** Ignores any link but the first callback of a pending attempt. Android delivers it twice. */
  async handleUrl(url: string | null): Promise<void> {
    const callback = parseSignInCallback(url);
    const attempt = this.pendingSignIn;
    if (!callback || !attempt) return;
    if (callback.state !== attempt.state) {
      this.status.setValue('refused');
      return;
    }

    this.pendingSignIn = undefined;
    this.continuation = attempt.continuation;
    this.status.setValue(callback.code ? 'completing' : 'cancelled');
    try {
      await removePendingSignIn(this.services.keyValueStore);
      if (callback.code) await this.exchangeCode(callback.code, attempt);
    } catch (error) {
      if (this.hasStatus('completing')) this.handleFailure(error);
    }
  }

  private async createRequest({ state, codeVerifier }: PendingSignIn): Promise<SignInRequest> {
    const { store } = this.sessionManager.getSession();
    const { language, themePreference } = selectProfile(store.getState());
    const redirectUri = createURL(SIGN_IN_CALLBACK_PATH);
    const codeChallenge = await createCodeChallenge(codeVerifier);
    return { redirectUri, state, codeChallenge, language, themePreference };
  }

  private async exchangeCode(
    code: string,
    { codeVerifier, continuation }: PendingSignIn,
  ): Promise<void> {
    const { auth, functionsClient } = this.services;
    const { customToken, account } = await functionsClient.callFunction(EXCHANGE_SIGN_IN_CODE, {
      code,
      codeVerifier,
    });
    if (!this.hasStatus('completing')) return;

    await auth.signInWithCustomToken(customToken);
    await this.sessionManager.switchToAccount(account, continuation);
    this.status.setValue('idle');
  }

  private hasStatus(status: SignInStatus): boolean {
    return this.status.getValue() === status;
  }

  private handleFailure(error: unknown): void {
    if (!(error instanceof BackendError)) {
      this.services.crashReporter.reportError(error, { operation: 'signIn' });
    }
    this.status.setValue(STATUSES_BY_REASON[getFailureReason(error)]);
  }
}
