import { useMutation } from '@tanstack/react-query';

import { BackendError, getFailureReason } from '@/domain/backend/BackendError';
import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import type { PurchaseOutcome } from '@/domain/subscription/purchaseOutcome';
import { GET_ENTITLEMENT, PREPARE_PURCHASE } from '@/domain/subscription/subscriptionContracts';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useServices } from '@/hooks/useServices';

import { usePurchaseVerification } from './usePurchaseVerification';
import { useSaveEntitlement } from './useSaveEntitlement';

type PurchaseStep = 'purchase' | 'restore';

export type PurchaseFlow = {
  outcome: PurchaseOutcome | null;
  /** The student has started a step on this screen. */
  hasStarted: boolean;
  runningStep: PurchaseStep | undefined;
  isVerifying: boolean;
  startPurchase: () => void;
  startRestore: () => void;
  retryVerification: () => void;
};

export function usePurchaseFlow(): PurchaseFlow {
  const { billing, functionsClient, crashReporter } = useServices();
  const verification = usePurchaseVerification();
  const saveEntitlement = useSaveEntitlement();

  /** Calls the server first, so that nobody pays while it is down or for a second subscription. */
  async function purchasePremium(): Promise<PurchaseOutcome | null> {
    const { accountToken, entitlement } = await functionsClient.callFunction(PREPARE_PURCHASE, {});
    await saveEntitlement(entitlement);
    if (entitlement?.isPremium) return null;

    const result = await billing.purchase(PREMIUM_PRODUCT_ID, accountToken);
    return result.state === 'cancelled' ? 'cancelled' : verification.verifyStatus(result);
  }

  /** Looks in the student's account first, because the purchase may be from another store. */
  async function restorePremium(): Promise<PurchaseOutcome | null> {
    const { entitlement } = await functionsClient.callFunction(GET_ENTITLEMENT, {});
    await saveEntitlement(entitlement);
    if (entitlement?.isPremium) return null;

    return verification.verifyStatus(await billing.restore());
  }

  async function runStep(step: PurchaseStep): Promise<PurchaseOutcome | null> {
    try {
      return await (step === 'purchase' ? purchasePremium() : restorePremium());
    } catch (error) {
      if (!(error instanceof BackendError)) crashReporter.reportError(error, { operation: step });
      return getFailureReason(error) === 'offline' ? 'offline' : 'failed';
    }
  }

  const { mutate, data, variables, isIdle, isPending } = useMutation({ mutationFn: runStep });
  // Having no subscription is worth a message only after the student asked to restore one.
  const storeOutcome = verification.outcome === 'noSubscription' ? null : verification.outcome;

  return {
    outcome: storeOutcome ?? data ?? null,
    hasStarted: !isIdle,
    runningStep: isPending ? variables : undefined,
    isVerifying: verification.isVerifying,
    startPurchase: useSignedInAction('purchase', () => mutate('purchase')),
    startRestore: useSignedInAction('restore', () => mutate('restore')),
    retryVerification: useSignedInAction('verify', verification.refetch),
  };
}
