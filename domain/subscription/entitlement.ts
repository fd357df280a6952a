import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** The subscription's id in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'ro.sporlabac.premium.monthly';

export const storeIdSchema = z.enum(['appStore', 'googlePlay']);

export type StoreId = z.infer<typeof storeIdSchema>;

export const entitlementSchema = z.object({
  /** The store's answer at `checkedAt`. It holds until `expiresAt`. */
  isPremium: z.boolean(),
  expiresAt: z.number(),
  checkedAt: z.number(),
  /** Absent when the operator granted Premium without a purchase. */
  storeId: storeIdSchema.optional(),
  willRenew: z.boolean().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type EntitlementStatus = 'free' | 'premium' | 'expired';

export function getEntitlementPath(uid: string): string {
  return `users/${uid}/entitlements/premium`;
}

export function getEntitlementStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementStatus {
  if (!entitlement) return 'free';
  return entitlement.isPremium && nowMs < entitlement.expiresAt ? 'premium' : 'expired';
}

/** Returns true when the store may know of a renewal or a refund that `entitlement` lacks. */
export function isStoreCheckDue(entitlement: Entitlement, nowMs: number): boolean {
  const isExpired = getEntitlementStatus(entitlement, nowMs) === 'expired';
  return isExpired || nowMs - entitlement.checkedAt >= millisecondsInDay;
}

export type ExpiryReason = 'expired' | 'renewalUnknown';

/** Explains an `expired` status. Until the next check, a period that ended may have been renewed. */
export function getExpiryReason({ isPremium, willRenew }: Entitlement): ExpiryReason {
  return isPremium && willRenew ? 'renewalUnknown' : 'expired';
}
