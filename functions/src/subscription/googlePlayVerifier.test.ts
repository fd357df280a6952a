import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import { type HttpServer, startHttpServer } from '@/test/startHttpServer';

import { createGooglePlayVerifier } from './googlePlayVerifier';

const RECEIPT = { storeId: 'googlePlay', purchaseToken: 'abc.def' } as const;
const PURCHASES_PATH = '/androidpublisher/v3/applications/ro.example.app/purchases';
const LINE_ITEM = {
  productId: PREMIUM_PRODUCT_ID,
  expiryTime: '2027-03-15T00:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
let apiServer: HttpServer;
let tokenServer: HttpServer;

const verifier = createGooglePlayVerifier(() => ({
  apiUrl: apiServer.url,
  tokenUrl: tokenServer.url,
  packageName: 'ro.example.app',
  serviceAccountJson: JSON.stringify({
    client_email: 'billing@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }),
}));

function setPurchaseResponse(fields = {}) {
  apiServer.setResponse(200, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [LINE_ITEM],
    ...fields,
  });
}

beforeEach(async () => {
  [apiServer, tokenServer] = await Promise.all([startHttpServer(), startHttpServer()]);
  tokenServer.setResponse(200, { access_token: 'access' });
  setPurchaseResponse();
});

afterEach(() => Promise.all([apiServer.close(), tokenServer.close()]));

it('reads a new subscription', async () => {
  setPurchaseResponse({
    linkedPurchaseToken: 'previous',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' },
  });

  expect(await verifier.getSubscription(RECEIPT)).toEqual({
    isActive: true,
    expiresAt: Date.UTC(2027, 2, 15) + 123,
    willRenew: true,
    accountToken: 'account',
    replacedPurchaseToken: 'previous',
    needsAcknowledgement: true,
  });
});

it('requests an access token with an assertion that the service account signed', async () => {
  await verifier.getSubscription(RECEIPT);

  const form = new URLSearchParams(tokenServer.requests[0]?.body);
  const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey);
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(payload).toMatchObject({
    iss: 'billing@example.com',
    aud: tokenServer.url,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

it('requests the purchase with the access token', async () => {
  await verifier.getSubscription(RECEIPT);

  expect(apiServer.requests[0]).toMatchObject({
    url: `${PURCHASES_PATH}/subscriptionsv2/tokens/abc.def`,
    headers: { authorization: 'Bearer access' },
  });
});

it.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('maps the state %s to isActive %s', async (state, isActive) => {
  setPurchaseResponse({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(await verifier.getSubscription(RECEIPT)).toMatchObject({ isActive });
});

it.each([
  ['another product', { ...LINE_ITEM, productId: 'other' }],
  ['an unpaid purchase', { productId: PREMIUM_PRODUCT_ID }],
])('returns null for %s', async (_name, lineItem) => {
  setPurchaseResponse({ lineItems: [lineItem] });

  expect(await verifier.getSubscription(RECEIPT)).toBeNull();
});

it.each([400, 404, 410])('returns null for status %i', async (status) => {
  apiServer.setResponse(status);

  expect(await verifier.getSubscription(RECEIPT)).toBeNull();
});

it.each([401, 403, 429, 503])('rejects for status %i', async (status) => {
  apiServer.setResponse(status);

  await expect(verifier.getSubscription(RECEIPT)).rejects.toThrow(`status ${status}`);
});

it('rejects when the assertion is refused', async () => {
  tokenServer.setResponse(400, { error: 'invalid_grant' });

  await expect(verifier.getSubscription(RECEIPT)).rejects.toThrow('invalid_grant');
});

it('acknowledges a purchase', async () => {
  apiServer.setResponse(204);

  await verifier.acknowledgePurchase(RECEIPT);

  expect(apiServer.requests[0]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/abc.def:acknowledge`,
  });
});

it('rejects when the acknowledgement fails', async () => {
  apiServer.setResponse(503);

  await expect(verifier.acknowledgePurchase(RECEIPT)).rejects.toThrow('status 503');
});
