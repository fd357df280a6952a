import { millisecondsInDay } from 'date-fns/constants';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import type { Billing, BillingStatus } from '@/services/billing/billing';
import type { Clock } from '@/services/clock';
import { ObservableState } from '@/store/ObservableState';

import { createFakeReceipt } from './fakeReceipt';

const BILLING_PERIOD_MS = 30 * millisecondsInDay;

type PurchaseOutcome = 'success' | 'cancel' | 'failure' | 'pending' | 'noStore';

export type FakeBilling = Billing & {
  /** What the store account holds. Setting it is a change made outside the app. */
  storeState: ObservableState<BillingStatus['state']>;
  /** How the next purchase ends. With `noStore` the fake behaves like the web product. */
  purchaseOutcome: ObservableState<PurchaseOutcome>;
};

export function createFakeBilling(clock: Clock): FakeBilling {
  const storeState = new ObservableState<BillingStatus['state']>('free');
  const purchaseOutcome = new ObservableState<PurchaseOutcome>('success');
  let accountToken = 'none';
  let purchasedAt = clock.getNowMs();
  let isPurchasing = false;
  storeState.subscribe(() => {
    if (storeState.getValue() === 'premium') purchasedAt = clock.getNowMs();
  });

  async function getStatus(): Promise<BillingStatus> {
    const state = storeState.getValue();
    if (state === 'free' || state === 'pending') return { state };
    const receipt = createFakeReceipt({ accountToken, expiresAt: purchasedAt + BILLING_PERIOD_MS });
    if (state === 'premium') return { state, receipt };

    const expiresAt = purchasedAt - millisecondsInDay;
    const replacedPurchaseToken = receipt.purchaseToken;
    return {
      state,
      receipt: createFakeReceipt({ accountToken, expiresAt, replacedPurchaseToken }),
    };
  }

  return {
    storeState,
    purchaseOutcome,
    get storeId() {
      return purchaseOutcome.getValue() === 'noStore' ? null : 'googlePlay';
    },
    getProducts: async () => [{ id: PREMIUM_PRODUCT_ID, priceText: '29,99 RON' }],
    getStatus,
    async purchase(_productId, buyerAccountToken) {
      const outcome = purchaseOutcome.getValue();
      if (outcome === 'cancel') return { state: 'cancelled' };
      if (outcome === 'failure') throw new Error('The fake purchaseOutcome is failure');

      accountToken = buyerAccountToken;
      isPurchasing = true;
      storeState.setValue(outcome === 'pending' ? 'pending' : 'premium');
      isPurchasing = false;
      return getStatus();
    },
    restore: getStatus,
    onChange: (listener) =>
      storeState.subscribe(() => {
        if (!isPurchasing) listener();
      }),
  };
}

/** Uses the real time, as the emulated functions do. */
export const fakeBilling = createFakeBilling({ getNowMs: () => Date.now() });
