import { useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';

import { useEntitlement } from './useEntitlement';
import { usePurchaseVerification } from './usePurchaseVerification';

/** Keeps a signed-in student's entitlement current, whichever screen is open. */
export function useSubscriptionRefresh(): void {
  const { billing } = useServices();
  const { entitlement, isPremium, refetch } = useEntitlement();
  const verification = usePurchaseVerification();
  const hasPeriodEnded = entitlement?.isPremium === true && !isPremium;

  const refetchEntitlement = useEffectEvent(refetch);
  const verifyPurchase = useEffectEvent(verification.refetch);

  useEffect(() => billing.onChange(() => verifyPurchase()), [billing]);

  useEffect(() => {
    if (hasPeriodEnded) refetchEntitlement();
  }, [hasPeriodEnded]);

  useAppStateChange((isActive) => {
    if (!isActive) return;
    refetch();
    verification.refetch();
  });
}
