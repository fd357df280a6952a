import { createContext, useContext } from 'react';

import type { OwnerSession, SessionManager } from '@/store/account/SessionManager';
import type { SignInFlow } from '@/store/account/SignInFlow';

export type AccountContextValue = {
  session: OwnerSession;
  sessionManager: SessionManager;
  signInFlow: SignInFlow;
};

export const AccountContext = createContext<AccountContextValue | null>(null);

export function useAccountContext(): AccountContextValue {
  const value = useContext(AccountContext);
  if (value === null) throw new Error('useAccountContext requires an AccountContext provider');
  return value;
}
