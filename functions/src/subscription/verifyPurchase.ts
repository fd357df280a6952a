import {
  INVALID_RECEIPT_CODE,
  OTHER_ACCOUNT_CODE,
  VERIFY_PURCHASE,
} from '@/domain/subscription/subscriptionContracts';

import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { readEntitlement } from './loadEntitlement';
import { savePurchase } from './savePurchase';

export const verifyPurchase = defineCallable(
  VERIFY_PURCHASE,
  async ({ uid, input: receipt }, services) => {
    const subscription = await services.receiptVerifier.getSubscription(receipt);
    if (!subscription) throw new RefusalError(INVALID_RECEIPT_CODE);
    // Google refunds an unacknowledged purchase after three days, so none is stored as complete.
    if (subscription.needsAcknowledgement)
      await services.receiptVerifier.acknowledgePurchase(receipt);

    const ownerUid = await savePurchase({ callerUid: uid, receipt, subscription }, services);
    if (ownerUid !== uid) throw new RefusalError(OTHER_ACCOUNT_CODE);
    return { entitlement: await readEntitlement(uid, services.firestore) };
  },
);
