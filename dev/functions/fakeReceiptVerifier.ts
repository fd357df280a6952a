import type { ReceiptVerifier } from '@/functions/src/subscription/receiptVerifier';

import { parseFakeReceipt } from '../fakeReceipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
  async getSubscription(receipt) {
    const purchase = parseFakeReceipt(receipt);
    if (!purchase) return null;
    const isActive = purchase.expiresAt > Date.now();
    return { ...purchase, isActive, willRenew: isActive, needsAcknowledgement: false };
  },
  acknowledgePurchase: async () => {},
};
