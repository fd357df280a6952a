import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import { entitlementSchema, storeIdSchema } from './entitlement';

export const PREMIUM_REQUIRED_CODE = 'premiumRequired';
export const INVALID_RECEIPT_CODE = 'invalidReceipt';
export const OTHER_ACCOUNT_CODE = 'purchaseOfOtherAccount';

export const receiptSchema = z.object({
  storeId: storeIdSchema,
  /** The App Store's original transaction id, or Google Play's purchase token. */
  purchaseToken: z.string().regex(/^[\w-][\w.-]{0,2047}$/),
});

export type Receipt = z.infer<typeof receiptSchema>;

export const GET_ENTITLEMENT = {
  name: 'getEntitlement',
  inputSchema: z.object({}),
  outputSchema: z.object({ entitlement: entitlementSchema.nullable() }),
} satisfies CallableContract;

/** Returns the token that the store attaches to a purchase, to name the account that made it. */
export const PREPARE_PURCHASE = {
  name: 'preparePurchase',
  inputSchema: z.object({}),
  outputSchema: GET_ENTITLEMENT.outputSchema.extend({ accountToken: z.uuid() }),
} satisfies CallableContract;

export const VERIFY_PURCHASE = {
  name: 'verifyPurchase',
  inputSchema: receiptSchema,
  outputSchema: GET_ENTITLEMENT.outputSchema,
} satisfies CallableContract;
