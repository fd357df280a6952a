import type { Continuation } from '@/store/account/pendingSignIn';
import { ObservableState } from '@/store/ObservableState';

/** Set by the paywall once Premium is active. The action's screen runs it on regaining focus. */
export const unlockedAction = new ObservableState<Continuation['action']>(undefined);
