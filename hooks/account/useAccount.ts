import type { Account } from '@/domain/account/accountSchema';

import { useAccountContext } from './useAccountContext';

/** Returns the account whose data is open, also after its sign-in expired, or null for a guest. */
export function useAccount(): Account | null {
  return useAccountContext().session.account;
}
