import { randomUUID } from 'node:crypto';

import { PREPARE_PURCHASE } from '@/domain/subscription/subscriptionContracts';

import { defineCallable } from '../platform/defineCallable';
import { loadEntitlement } from './loadEntitlement';
import { getPurchaseAccounts } from './purchases';

export const preparePurchase = defineCallable(PREPARE_PURCHASE, async ({ uid }, services) => {
  const reference = getPurchaseAccounts(services.firestore).doc(uid);
  const accountToken = await services.firestore.runTransaction(async (transaction) => {
    const token: string = (await transaction.get(reference)).get('accountToken') ?? randomUUID();
    transaction.set(reference, { accountToken: token });
    return token;
  });
  return { accountToken, entitlement: await loadEntitlement(uid, services) };
});
