import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

import { useAccount } from './useAccount';

/** Returns true once Firebase has ended the account's session. Being offline never ends it. */
export function useIsSignInExpired(): boolean {
  const { auth } = useServices();
  const account = useAccount();
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    if (!account) return undefined;
    return auth.onUserChange((uid) => setIsExpired(uid !== account.uid));
  }, [account, auth]);

  return isExpired;
}
