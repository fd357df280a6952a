import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getVerificationOutcome,
  type PurchaseOutcome,
} from '@/domain/subscription/purchaseOutcome';
import { VERIFY_PURCHASE } from '@/domain/subscription/subscriptionContracts';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';
import type { BillingStatus } from '@/services/billing/billing';

import { useSaveEntitlement } from './useSaveEntitlement';

const QUERY_KEY = ['purchaseVerification'];
const RETRY_INTERVAL_MS = 30_000;

type PurchaseVerification = {
  /** Null once Premium is verified, and before the first result. */
  outcome: PurchaseOutcome | null;
  isVerifying: boolean;
  /** Verifies a status that the store has just returned. Never rejects. */
  verifyStatus: (status: BillingStatus) => Promise<PurchaseOutcome | null>;
  refetch: () => void;
};

/**
 * Sends the subscription of the device's store account to the server, until that succeeds. The
 * store keeps the receipt, so a purchase survives a failed call, a crash and a reinstallation.
 */
export function usePurchaseVerification(): PurchaseVerification {
  const { billing, functionsClient } = useServices();
  const queryClient = useQueryClient();
  const saveEntitlement = useSaveEntitlement();
  const isSignedIn = useAccount() !== null;

  async function sendStatus({ state, receipt }: BillingStatus): Promise<PurchaseOutcome | null> {
    if (!receipt) return state === 'pending' ? 'pending' : 'noSubscription';
    const isPaid = state === 'premium';
    try {
      const { entitlement } = await functionsClient.callFunction(VERIFY_PURCHASE, receipt);
      await saveEntitlement(entitlement);
      if (entitlement?.isPremium) return null;
      // The store's server API can lag behind a purchase on the device.
      return isPaid ? 'unverified' : 'noSubscription';
    } catch (error) {
      return getVerificationOutcome(error, isPaid);
    }
  }

  const { data, isFetching, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => sendStatus(await billing.getStatus()),
    enabled: isSignedIn,
    retry: false,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.data === 'unverified' && RETRY_INTERVAL_MS,
  });

  return {
    outcome: data ?? null,
    isVerifying: isFetching,
    async verifyStatus(status) {
      const outcome = await sendStatus(status);
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, outcome);
      return outcome;
    },
    refetch: () => void refetch(),
  };
}
