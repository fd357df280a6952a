import { requireOptionalNativeModule } from 'expo';

import { PREMIUM_PRODUCT_ID, type StoreId } from '@/domain/subscription/entitlement';

import type { Billing, BillingStatus } from './billing';
import { unavailableBilling } from './unavailableBilling';

type NativeStatus =
  { state: 'free' | 'pending' } | { state: 'premium' | 'expired'; purchaseToken: string };

/** Implemented in Swift and in Kotlin under modules/store-billing. */
type StoreBillingModule = {
  storeId: StoreId;
  /** Resolves to null when the store does not sell `productId`. */
  getPriceText(productId: string): Promise<string | null>;
  getStatus(productId: string): Promise<NativeStatus>;
  purchase(productId: string, accountToken: string): Promise<NativeStatus | { state: 'cancelled' }>;
  restore(productId: string): Promise<NativeStatus>;
  addListener(eventName: 'onChange', listener: () => void): { remove(): void };
};

/** Expo Go has no local modules, so it gets `unavailableBilling`. */
export function createDeviceBilling(): Billing {
  const nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  if (!nativeModule) return unavailableBilling;
  const { storeId } = nativeModule;

  function convertStatus(status: NativeStatus): BillingStatus {
    if (!('purchaseToken' in status)) return status;
    return { state: status.state, receipt: { storeId, purchaseToken: status.purchaseToken } };
  }

  return {
    storeId,
    async getProducts() {
      const priceText = await nativeModule.getPriceText(PREMIUM_PRODUCT_ID);
      return priceText ? [{ id: PREMIUM_PRODUCT_ID, priceText }] : [];
    },
    getStatus: async () => convertStatus(await nativeModule.getStatus(PREMIUM_PRODUCT_ID)),
    async purchase(productId, accountToken) {
      const result = await nativeModule.purchase(productId, accountToken);
      return result.state === 'cancelled' ? result : convertStatus(result);
    },
    restore: async () => convertStatus(await nativeModule.restore(PREMIUM_PRODUCT_ID)),
    onChange(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
