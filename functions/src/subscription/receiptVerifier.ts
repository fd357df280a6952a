import type { StoreId } from '@/domain/subscription/entitlement';
import type { Receipt } from '@/domain/subscription/subscriptionContracts';

/** A store's current record of a Premium subscription. */
export type StoreSubscription = {
  isActive: boolean;
  /** The end of the paid period, or of the store's grace period. */
  expiresAt: number;
  willRenew: boolean;
  /** The token from `preparePurchase`. A purchase made outside the app has none. */
  accountToken?: string;
  /** The subscription that this one replaced. */
  replacedPurchaseToken?: string;
  needsAcknowledgement: boolean;
};

/** A method rejects when the store gives no definite answer. */
export type ReceiptVerifier = {
  /** Resolves to null when the store has no Premium subscription for `receipt`. */
  getSubscription(receipt: Receipt): Promise<StoreSubscription | null>;
  acknowledgePurchase(receipt: Receipt): Promise<void>;
};

/** Returns a verifier that passes each receipt to the verifier of its store. */
export function combineVerifiers(verifiers: Record<StoreId, ReceiptVerifier>): ReceiptVerifier {
  return {
    getSubscription: (receipt) => verifiers[receipt.storeId].getSubscription(receipt),
    acknowledgePurchase: (receipt) => verifiers[receipt.storeId].acknowledgePurchase(receipt),
  };
}
