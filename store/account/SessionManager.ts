import { nanoid } from '@reduxjs/toolkit';

import { ACCOUNT_DELETED_CODE, DELETE_ACCOUNT } from '@/domain/account/accountContracts';
import type { Account } from '@/domain/account/accountSchema';
import { BackendError } from '@/domain/backend/BackendError';
import type { AppServices } from '@/services/appServices';
import { bindFunctionsClient } from '@/services/functionsClient/bindFunctionsClient';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { ObservableState } from '@/store/ObservableState';
import { mergeGuestData } from '@/store/persistence/ownerData';
import { closeStore, flushWrites } from '@/store/persistence/persistenceThunks';

import { eraseAccountData } from './eraseAccountData';
import type { Continuation } from './pendingSignIn';
import { loadStoredOwner, saveStoredOwner, type StoredOwner } from './storedOwner';

/** How a session begins: what to restore, and the change of owner to announce. */
type SessionStart = Continuation & { change?: 'signedIn' | 'signedOut' | 'deleted' };

/** Everything that belongs to one owner. */
export type OwnerSession = Pick<SessionStart, 'navigationState' | 'change'> & {
  id: string;
  /** Null for a guest. */
  account: Account | null;
  services: AppServices;
  store: AppStore;
};

type SessionState =
  | { status: 'starting' | 'switching' | 'failed'; session?: undefined }
  | { status: 'open'; session: OwnerSession };

/** Opens the stored owner's data, without Firebase or a connection, and switches owners. */
export class SessionManager {
  readonly state = new ObservableState<SessionState>({ status: 'starting' });
  /** Distinguishes a Firebase session that the student is ending from one that expired. */
  isSigningOut = false;
  private pendingAction: Continuation['action'];
  private lastTransition: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(private readonly services: AppServices) {}

  getSession(): OwnerSession {
    const { status, session } = this.state.getValue();
    if (!session) throw new Error(`The session status must be open, received ${status}`);
    return session;
  }

  /** Finishes an interrupted erase or merge first. Never rejects: a failure sets `state`. */
  openSession(start: SessionStart = {}): Promise<void> {
    return this.enqueueTransition(() => this.createSession(start));
  }

  /** Resolves when a merge, an erase and the store's writes have ended. No session opens later. */
  close(): Promise<void> {
    return this.enqueueTransition(async () => {
      this.isClosed = true;
      const store = this.state.getValue().session?.store;
      // The repository has reported a failure, and the data must be released regardless.
      await store?.dispatch(flushWrites()).catch(() => undefined);
      await store?.dispatch(closeStore());
    });
  }

  /** Returns the action that asked for sign-in, once, if its id is `actionId`. */
  takePendingAction(actionId: string): Continuation['action'] {
    const action = this.pendingAction;
    if (action?.id !== actionId) return undefined;
    this.pendingAction = undefined;
    return action;
  }

  /** The data of an earlier account whose sign-in expired stays under that account's keys. */
  async switchToAccount(account: Account, continuation: Continuation): Promise<void> {
    const previousSession = this.getSession();
    await previousSession.store.dispatch(flushWrites());

    const isSameStudent = !previousSession.account || previousSession.account.uid === account.uid;
    await this.switchOwner({ account }, { ...(isSameStudent && continuation), change: 'signedIn' });
  }

  signOut(): Promise<void> {
    return this.switchToGuest('signedOut');
  }

  /** Rejects, and erases nothing, unless the server has recorded the deletion. */
  async deleteAccount(): Promise<void> {
    const { functionsClient } = this.getSession().services;
    await functionsClient.callFunction(DELETE_ACCOUNT, {}).catch((error: unknown) => {
      const isDeleted = error instanceof BackendError && error.refusalCode === ACCOUNT_DELETED_CODE;
      if (!isDeleted) throw error;
    });
    await this.switchToGuest('deleted');
  }

  private async switchToGuest(change: SessionStart['change']): Promise<void> {
    const uidToErase = this.getSession().account?.uid;
    this.isSigningOut = true;
    try {
      await this.services.auth.signOut();
      await this.switchOwner({ account: null, uidToErase }, { change });
    } finally {
      this.isSigningOut = false;
    }
  }

  private switchOwner(owner: StoredOwner, start: SessionStart): Promise<void> {
    return this.enqueueTransition(async () => {
      const { store } = this.getSession();
      await saveStoredOwner(this.services.keyValueStore, owner);
      this.state.setValue({ status: 'switching' });
      await store.dispatch(closeStore());
      await this.createSession(start);
    });
  }

  /** Runs `runTransition` after the earlier transitions, unless one of them was `close`. */
  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = this.lastTransition.then(() =>
      this.isClosed ? undefined : runTransition(),
    );
    this.lastTransition = transition.catch(() => undefined);
    return transition;
  }

  private async createSession({ navigationState, action, change }: SessionStart): Promise<void> {
    const { keyValueStore, crashReporter } = this.services;
    try {
      const { account, uidToErase } = await loadStoredOwner(keyValueStore);
      if (uidToErase) {
        await eraseAccountData(this.services, uidToErase);
        await saveStoredOwner(keyValueStore, { account });
      }
      if (account) await mergeGuestData(this.services, account.uid);

      const functionsClient = bindFunctionsClient(this.services, account?.uid);
      const services = { ...this.services, functionsClient };
      const store = createAppStore(services, account?.uid);
      const session = { id: nanoid(), account, services, store, navigationState, change };
      this.pendingAction = action;
      this.state.setValue({ status: 'open', session });
    } catch (error) {
      crashReporter.reportError(error, { operation: 'openSession' });
      this.state.setValue({ status: 'failed' });
    }
  }
}
