import { exportPKCS8, generateKeyPair, jwtVerify, type KeyLike, UnsecuredJWT } from 'jose';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import { type HttpServer, startHttpServer } from '@/test/startHttpServer';

import { createAppStoreVerifier } from './appStoreVerifier';
import type { ReceiptVerifier } from './receiptVerifier';

const RECEIPT = { storeId: 'appStore', purchaseToken: '2000000123' } as const;
const EXPIRES_AT = Date.UTC(2027, 2, 15);
const NOT_FOUND_BODY = { errorCode: 4040010 };

let production: HttpServer;
let sandbox: HttpServer;
let publicKey: KeyLike;
let verifier: ReceiptVerifier;

function buildStatusBody({ status = 1, transaction = {}, renewal = {} } = {}) {
  const transactionInfo = {
    productId: PREMIUM_PRODUCT_ID,
    expiresDate: EXPIRES_AT,
    ...transaction,
  };
  const lastTransaction = {
    originalTransactionId: RECEIPT.purchaseToken,
    status,
    signedTransactionInfo: new UnsecuredJWT(transactionInfo).encode(),
    signedRenewalInfo: new UnsecuredJWT({ autoRenewStatus: 1, ...renewal }).encode(),
  };
  return { data: [{ lastTransactions: [lastTransaction] }] };
}

beforeEach(async () => {
  [production, sandbox] = await Promise.all([startHttpServer(), startHttpServer()]);
  const keyPair = await generateKeyPair('ES256');
  const privateKey = await exportPKCS8(keyPair.privateKey);
  publicKey = keyPair.publicKey;
  verifier = createAppStoreVerifier(() => ({
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    bundleId: 'ro.example.app',
    issuerId: 'issuer',
    keyId: 'KEY1',
    privateKey,
  }));
});

afterEach(() => Promise.all([production.close(), sandbox.close()]));

it('reads an active subscription by its original transaction id', async () => {
  production.setResponse(200, buildStatusBody({ transaction: { appAccountToken: 'AB-12' } }));

  const subscription = await verifier.getSubscription(RECEIPT);

  expect(production.requests[0]?.url).toBe('/inApps/v1/subscriptions/2000000123');
  expect(subscription).toMatchObject({
    isActive: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
    accountToken: 'ab-12',
  });
});

it('authorizes with an ES256 token for the app', async () => {
  production.setResponse(200, buildStatusBody());

  await verifier.getSubscription(RECEIPT);

  const token = production.requests[0]?.headers.authorization?.replace('Bearer ', '') ?? '';
  expect(await jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1', typ: 'JWT' },
    payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'ro.example.app' },
  });
});

it.each([
  ['expired', 2],
  ['in billing retry', 3],
  ['revoked', 5],
])('reports a subscription that is %s as inactive', async (_name, status) => {
  production.setResponse(200, buildStatusBody({ status }));

  expect(await verifier.getSubscription(RECEIPT)).toMatchObject({ isActive: false });
});

it('extends a subscription to the end of its grace period', async () => {
  const renewal = { gracePeriodExpiresDate: EXPIRES_AT + 1000 };
  production.setResponse(200, buildStatusBody({ status: 4, renewal }));

  expect(await verifier.getSubscription(RECEIPT)).toMatchObject({
    isActive: true,
    expiresAt: EXPIRES_AT + 1000,
  });
});

it('returns null for another product', async () => {
  production.setResponse(200, buildStatusBody({ transaction: { productId: 'other' } }));

  expect(await verifier.getSubscription(RECEIPT)).toBeNull();
});

it.each([
  [404, NOT_FOUND_BODY],
  [401, undefined],
])('falls back to the sandbox after status %i', async (status, body) => {
  production.setResponse(status, body);
  sandbox.setResponse(200, buildStatusBody());

  expect(await verifier.getSubscription(RECEIPT)).toMatchObject({ isActive: true });
});

it('returns null when neither environment knows the transaction', async () => {
  production.setResponse(404, NOT_FOUND_BODY);
  sandbox.setResponse(404, NOT_FOUND_BODY);

  expect(await verifier.getSubscription(RECEIPT)).toBeNull();
});

it.each([401, 429, 500])('rejects when production returns status %i', async (status) => {
  production.setResponse(status);
  sandbox.setResponse(404, NOT_FOUND_BODY);

  await expect(verifier.getSubscription(RECEIPT)).rejects.toThrow(`status ${status}`);
});

it('rejects a malformed response', async () => {
  production.setResponse(200, { data: 'maintenance' });

  await expect(verifier.getSubscription(RECEIPT)).rejects.toMatchObject({ name: 'ZodError' });
});
