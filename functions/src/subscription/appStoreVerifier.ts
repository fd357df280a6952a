import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';

import type { ReceiptVerifier, StoreSubscription } from './receiptVerifier';
import { getSuccessBody, sendStoreRequest, type StoreResponse } from './sendStoreRequest';

export const APP_STORE_URLS = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
const INVALID_TRANSACTION_ID_CODE = 4000006;
const TRANSACTION_ID_NOT_FOUND_CODE = 4040010;

type AppStoreSettings = typeof APP_STORE_URLS & {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The text of the In-App Purchase key's .p8 file. */
  privateKey: string;
};

/** The signature goes unchecked, because the payload comes directly from Apple over TLS. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const unknownTransactionSchema = z.object({
  errorCode: z.literal([INVALID_TRANSACTION_ID_CODE, TRANSACTION_ID_NOT_FOUND_CODE]),
});

function isUnknownTransaction({ body }: StoreResponse): boolean {
  return unknownTransactionSchema.safeParse(body).success;
}

async function createApiToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey.trim(), 'ES256'));
}

function parseSubscription(
  response: StoreResponse,
  purchaseToken: string,
): StoreSubscription | null {
  const lastTransaction = statusResponseSchema
    .parse(getSuccessBody(response))
    .data.flatMap((group) => group.lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === purchaseToken);
  if (lastTransaction?.signedTransactionInfo.productId !== PREMIUM_PRODUCT_ID) return null;

  const {
    status,
    signedTransactionInfo: transaction,
    signedRenewalInfo: renewal,
  } = lastTransaction;
  return {
    isActive: status === ACTIVE_STATUS || status === GRACE_PERIOD_STATUS,
    expiresAt: Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
    willRenew: renewal.autoRenewStatus === 1,
    accountToken: transaction.appAccountToken?.toLowerCase(),
    needsAcknowledgement: false,
  };
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
export function createAppStoreVerifier(getSettings: () => AppStoreSettings): ReceiptVerifier {
  return {
    async getSubscription({ purchaseToken }) {
      const settings = getSettings();
      const path = `/inApps/v1/subscriptions/${encodeURIComponent(purchaseToken)}`;
      const headers = { Authorization: `Bearer ${await createApiToken(settings)}` };

      const response = await sendStoreRequest(settings.productionUrl + path, { headers });
      // App Review buys in the sandbox, and production returns 401 until the app's first release.
      if (isUnknownTransaction(response) || response.status === 401) {
        const sandboxResponse = await sendStoreRequest(settings.sandboxUrl + path, { headers });
        if (!isUnknownTransaction(sandboxResponse)) {
          return parseSubscription(sandboxResponse, purchaseToken);
        }
      }
      return isUnknownTransaction(response) ? null : parseSubscription(response, purchaseToken);
    },
    // The App Store has no acknowledgement: the device finishes the transaction.
    acknowledgePurchase: async () => {},
  };
}
