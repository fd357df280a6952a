import { useEffect, useEffectEvent } from 'react';

import type { RequestFailure } from '@/domain/corrections/requestFailure';
import { PREMIUM_REQUIRED_CODE } from '@/domain/subscription/subscriptionContracts';
import { useEntitlement } from '@/hooks/subscription/useEntitlement';

/** Fetches the entitlement after the server refused it, so that a retry opens the paywall. */
export function useEntitlementRefresh(failures: (RequestFailure | undefined)[]): void {
  const refetchEntitlement = useEffectEvent(useEntitlement().refetch);
  const isRefused = failures.includes(PREMIUM_REQUIRED_CODE);

  useEffect(() => {
    if (isRefused) refetchEntitlement();
  }, [isRefused]);
}
