import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type Entitlement, getEntitlementPath } from '@/domain/subscription/entitlement';
import type { Receipt } from '@/domain/subscription/subscriptionContracts';

import { getDeletedUsers } from '../account/deletedUsers';
import type { ServerServices } from '../serverServices';
import {
  getPurchaseAccounts,
  getPurchaseReference,
  type Purchase,
  queryUserPurchases,
} from './purchases';
import type { StoreSubscription } from './receiptVerifier';

type VerifiedPurchase = { callerUid: string; receipt: Receipt; subscription: StoreSubscription };

/** Returns the entitlement of the active purchase that lasts longest, or else of the latest. */
function deriveEntitlement(purchases: Purchase[]): Entitlement | undefined {
  const [purchase] = purchases
    .filter(({ isReplaced }) => !isReplaced)
    .sort((a, b) => Number(b.isActive) - Number(a.isActive) || b.expiresAt - a.expiresAt);
  if (!purchase) return undefined;
  const { isActive, expiresAt, checkedAt, storeId, willRenew } = purchase;
  return { isPremium: isActive, expiresAt, checkedAt, storeId, willRenew };
}

async function findBuyerUid(
  firestore: Firestore,
  transaction: Transaction,
  accountToken: string | undefined,
): Promise<string | undefined> {
  if (!accountToken) return undefined;
  const query = getPurchaseAccounts(firestore).where('accountToken', '==', accountToken);
  return (await transaction.get(query)).docs[0]?.id;
}

/**
 * Stores the store's answer, updates the affected entitlements and resolves to the owner's uid.
 * The owner is the account that paid, or else the one that holds the purchase, or else the caller.
 */
export function savePurchase(
  { callerUid, receipt, subscription }: VerifiedPurchase,
  { firestore, clock }: ServerServices,
): Promise<string> {
  const { isActive, expiresAt, willRenew, accountToken, replacedPurchaseToken } = subscription;
  const { storeId, purchaseToken } = receipt;

  return firestore.runTransaction(async (transaction) => {
    async function readPurchase(token: string | undefined): Promise<Purchase | undefined> {
      if (!token) return undefined;
      const reference = getPurchaseReference(firestore, { storeId, purchaseToken: token });
      return (await transaction.get(reference)).data();
    }

    const storedPurchase = await readPurchase(purchaseToken);
    const replacedPurchase = await readPurchase(replacedPurchaseToken);
    const holderUid = storedPurchase?.uid ?? replacedPurchase?.uid ?? callerUid;
    const ownerUid = (await findBuyerUid(firestore, transaction, accountToken)) ?? holderUid;
    if ((await transaction.get(getDeletedUsers(firestore).doc(ownerUid))).exists) {
      throw new Error(`The purchase's owner, uid ${ownerUid}, is being deleted`);
    }

    const checkedAt = clock.getNowMs();
    const storeFields = { storeId, purchaseToken, expiresAt, willRenew, checkedAt };
    const changedPurchases: Purchase[] = [
      {
        ...storedPurchase,
        ...storeFields,
        uid: ownerUid,
        isActive: isActive && checkedAt < expiresAt,
      },
    ];
    if (replacedPurchase) changedPurchases.push({ ...replacedPurchase, isReplaced: true });

    const affectedUids = [...new Set([ownerUid, holderUid])];
    const { docs } = await transaction.get(queryUserPurchases(firestore, affectedUids));
    const unchangedPurchases = docs
      .map((document) => document.data())
      .filter(
        (purchase) => ![purchaseToken, replacedPurchaseToken].includes(purchase.purchaseToken),
      );
    const purchases = [...unchangedPurchases, ...changedPurchases];

    for (const purchase of changedPurchases) {
      transaction.set(getPurchaseReference(firestore, purchase), purchase);
    }
    for (const uid of affectedUids) {
      const reference = firestore.doc(getEntitlementPath(uid));
      const entitlement = deriveEntitlement(purchases.filter((purchase) => purchase.uid === uid));
      if (entitlement) transaction.set(reference, entitlement);
      else transaction.delete(reference);
    }
    return ownerUid;
  });
}
