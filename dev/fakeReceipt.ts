import type { Receipt } from '@/domain/subscription/subscriptionContracts';

// The fake store has no server, so its receipt carries all that the fake verifier reports.

type FakePurchase = { accountToken: string; expiresAt: number };

export function createFakeReceipt({ accountToken, expiresAt }: FakePurchase): Receipt {
  return { storeId: 'googlePlay', purchaseToken: `fake.${accountToken}.${expiresAt}` };
}

export function parseFakeReceipt({ purchaseToken }: Receipt): FakePurchase | null {
  const [, accountToken, expiresAt] = /^fake\.([\w-]+)\.(\d+)$/.exec(purchaseToken) ?? [];
  return accountToken ? { accountToken, expiresAt: Number(expiresAt) } : null;
}
