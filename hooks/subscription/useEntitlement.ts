import {
  type Entitlement,
  type EntitlementStatus,
  getEntitlementStatus,
} from '@/domain/subscription/entitlement';
import { GET_ENTITLEMENT } from '@/domain/subscription/subscriptionContracts';
import { useAccount } from '@/hooks/account/useAccount';
import { usePersistedQuery } from '@/hooks/sync/usePersistedQuery';
import { useClockValue } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';

const STALE_TIME_MS = 5 * 60_000;

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

type EntitlementState = {
  /** `free` for a guest, and until the first result arrives. */
  status: EntitlementStatus;
  isPremium: boolean;
  entitlement: Entitlement | null;
  isLoading: boolean;
  refetch: () => void;
};

/** Returns the account's subscription. Offline, it returns the last result from the server. */
export function useEntitlement({ staleTimeMs = STALE_TIME_MS } = {}): EntitlementState {
  const { functionsClient } = useServices();
  const isSignedIn = useAccount() !== null;
  const { data, isLoading, refetch } = usePersistedQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    schema: GET_ENTITLEMENT.outputSchema,
    queryFn: () => functionsClient.callFunction(GET_ENTITLEMENT, {}),
    enabled: isSignedIn,
    staleTime: staleTimeMs,
  });
  const entitlement = data?.entitlement ?? null;
  const status = useClockValue((nowMs) => getEntitlementStatus(entitlement, nowMs));

  return {
    status,
    isPremium: status === 'premium',
    entitlement,
    isLoading: isSignedIn && isLoading,
    refetch: () => {
      if (isSignedIn) refetch();
    },
  };
}
