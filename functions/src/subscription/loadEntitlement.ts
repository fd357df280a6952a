import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  type Entitlement,
  entitlementSchema,
  getEntitlementPath,
  isStoreCheckDue,
} from '@/domain/subscription/entitlement';

import type { ServerServices } from '../serverServices';
import { type Purchase, queryUserPurchases } from './purchases';
import { savePurchase } from './savePurchase';

export async function readEntitlement(
  uid: string,
  firestore: Firestore,
): Promise<Entitlement | null> {
  const snapshot = await firestore.doc(getEntitlementPath(uid)).get();
  return snapshot.exists ? entitlementSchema.parse(snapshot.data()) : null;
}

async function refreshPurchase(purchase: Purchase, services: ServerServices): Promise<void> {
  const { uid, storeId, purchaseToken, isActive, expiresAt } = purchase;
  const receipt = { storeId, purchaseToken };
  // A purchase that the store no longer knows keeps the period that was already verified.
  const finalPeriod = { isActive, expiresAt, willRenew: false, needsAcknowledgement: false };
  const subscription = (await services.receiptVerifier.getSubscription(receipt)) ?? finalPeriod;
  await savePurchase({ callerUid: uid, receipt, subscription }, services);
}

/**
 * Returns the entitlement of `uid`, after asking the store when a check is due. During a store
 * outage the stored entitlement applies. If its period has ended since the last check, nobody
 * knows whether it was renewed, and this function rejects.
 */
export async function loadEntitlement(
  uid: string,
  services: ServerServices,
): Promise<Entitlement | null> {
  const { firestore, clock } = services;
  const storedEntitlement = await readEntitlement(uid, firestore);
  if (!storedEntitlement || !isStoreCheckDue(storedEntitlement, clock.getNowMs())) {
    return storedEntitlement;
  }

  const { docs } = await queryUserPurchases(firestore, [uid]).get();
  const purchases = docs.map((document) => document.data()).filter(({ isReplaced }) => !isReplaced);
  let refreshError: unknown;
  for (const purchase of purchases) {
    await refreshPurchase(purchase, services).catch((error: unknown) => {
      logger.warn(`Checking a ${purchase.storeId} purchase of uid ${uid} failed`, error);
      refreshError = error;
    });
  }

  const entitlement = await readEntitlement(uid, firestore);
  if (!entitlement?.isPremium || clock.getNowMs() < entitlement.expiresAt) return entitlement;
  if (refreshError) throw refreshError;
  return { ...entitlement, isPremium: false };
}
