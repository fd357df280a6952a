import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';

import type { ReceiptVerifier, StoreSubscription } from './receiptVerifier';
import { getSuccessBody, sendStoreRequest, type StoreResponse } from './sendStoreRequest';

export const GOOGLE_PLAY_URLS = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
};

/** A cancelled subscription lasts until its expiry time. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** For a malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

type GooglePlaySettings = typeof GOOGLE_PLAY_URLS & {
  packageName: string;
  /** The text of the service account's JSON key file. */
  serviceAccountJson: string;
};

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const tokenResponseSchema = z.object({ access_token: z.string() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** Exchanges a signed assertion (RFC 7523), so that no default credentials are involved. */
async function fetchAccessToken({
  serviceAccountJson,
  tokenUrl,
}: GooglePlaySettings): Promise<string> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(serviceAccountJson.trim()));
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));

  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await sendStoreRequest(tokenUrl, { method: 'POST', body });
  return tokenResponseSchema.parse(getSuccessBody(response)).access_token;
}

function parseSubscription(response: StoreResponse): StoreSubscription | null {
  const purchase = purchaseSchema.parse(getSuccessBody(response));
  const lineItem = purchase.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  // A purchase has no expiry time until it is paid.
  if (!lineItem?.expiryTime) return null;

  const isActive = ACTIVE_STATES.includes(purchase.subscriptionState);
  return {
    isActive,
    expiresAt: Date.parse(lineItem.expiryTime),
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedPurchaseToken: purchase.linkedPurchaseToken,
    needsAcknowledgement:
      isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Calls the Google Play Developer API. */
export function createGooglePlayVerifier(getSettings: () => GooglePlaySettings): ReceiptVerifier {
  async function callPurchasesApi(method: 'GET' | 'POST', path: string): Promise<StoreResponse> {
    const settings = getSettings();
    const appUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`;
    const headers = { Authorization: `Bearer ${await fetchAccessToken(settings)}` };
    return sendStoreRequest(`${appUrl}/purchases/${path}`, { method, headers });
  }

  return {
    async getSubscription({ purchaseToken }) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await callPurchasesApi('GET', path);
      return UNKNOWN_TOKEN_STATUSES.includes(response.status) ? null : parseSubscription(response);
    },
    async acknowledgePurchase({ purchaseToken }) {
      const path = `subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}`;
      getSuccessBody(await callPurchasesApi('POST', `${path}:acknowledge`));
    },
  };
}
