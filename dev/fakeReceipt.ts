import type { Receipt } from '@/domain/subscription/subscriptionContracts';

// The fake store has no server, so its receipt carries all that the fake verifier reports.

type FakePurchase = { accountToken: string; expiresAt: number; replacedPurchaseToken?: string };

export function createFakeReceipt(purchase: FakePurchase): Receipt {
  const { accountToken, expiresAt, replacedPurchaseToken = '' } = purchase;
  const purchaseToken = `fake.${accountToken}.${expiresAt}.${replacedPurchaseToken}`;
  return { storeId: 'googlePlay', purchaseToken };
}

export function parseFakeReceipt({ purchaseToken }: Receipt): FakePurchase | null {
  const [, accountToken, expiresAt, replacedPurchaseToken] =
    /^fake\.([\w-]+)\.(\d+)\.(.+)?$/.exec(purchaseToken) ?? [];
  return accountToken
    ? { accountToken, expiresAt: Number(expiresAt), replacedPurchaseToken }
    : null;
}
