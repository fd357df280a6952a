import type { StoreId } from '@/domain/subscription/entitlement';
import type { Receipt } from '@/domain/subscription/subscriptionContracts';

/** `priceText` is formatted by the store, in the student's currency. */
export type Product = { id: string; priceText: string };

/** What the device's store account holds. Only the server's entitlement unlocks a feature. */
export type BillingStatus =
  | { state: 'free' | 'pending'; receipt?: undefined }
  | { state: 'premium' | 'expired'; receipt: Receipt };

export type PurchaseResult = BillingStatus | { state: 'cancelled'; receipt?: undefined };

/** The app store of this device. A method rejects when the store fails. */
export type Billing = {
  /** Null where nothing can be bought, such as on the web. */
  storeId: StoreId | null;
  getProducts(): Promise<Product[]>;
  getStatus(): Promise<BillingStatus>;
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Like `getStatus`, but may ask for the store account's password. */
  restore(): Promise<BillingStatus>;
  /** Reports a change outside `purchase`, such as an approval. Returns an unsubscribe function. */
  onChange(listener: () => void): () => void;
};
