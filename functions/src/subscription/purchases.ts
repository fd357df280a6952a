import { createHash } from 'node:crypto';

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import type { Receipt } from '@/domain/subscription/subscriptionContracts';

import { deleteDocuments } from '../platform/deleteDocuments';
import type { ServerServices } from '../serverServices';

/** A subscription, its account, and the store's answer at `checkedAt`. */
export type Purchase = Receipt & {
  uid: string;
  isActive: boolean;
  expiresAt: number;
  willRenew: boolean;
  checkedAt: number;
  /** A later Google Play purchase continues this one, which then grants nothing. */
  isReplaced?: boolean;
};

function getPurchases(firestore: Firestore): CollectionReference<Purchase> {
  return firestore.collection('purchases') as CollectionReference<Purchase>;
}

export function getPurchaseReference(
  firestore: Firestore,
  { storeId, purchaseToken }: Receipt,
): DocumentReference<Purchase> {
  const tokenHash = createHash('sha256').update(purchaseToken).digest('hex');
  return getPurchases(firestore).doc(`${storeId}-${tokenHash}`);
}

export function queryUserPurchases(firestore: Firestore, uids: string[]): Query<Purchase> {
  return getPurchases(firestore).where('uid', 'in', uids);
}

/** Holds `{ accountToken }` under the uid of each account that has started a purchase. */
export function getPurchaseAccounts(firestore: Firestore): CollectionReference {
  return firestore.collection('purchaseAccounts');
}

/** Lets another account restore the subscriptions of `uid`. */
export async function releasePurchases(uid: string, { firestore }: ServerServices): Promise<void> {
  await deleteDocuments(queryUserPurchases(firestore, [uid]));
  await getPurchaseAccounts(firestore).doc(uid).delete();
}
