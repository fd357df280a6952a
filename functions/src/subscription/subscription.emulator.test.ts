import { millisecondsInDay } from 'date-fns/constants';

import { TEST_NOW_MS } from '@/test/createTestServices';
import { callHandler, createTestServerServices } from '@/test/emulator/testServer';

import { deleteAccount } from '../account/deleteAccount';
import { assertPremium } from './assertPremium';
import { getEntitlement } from './getEntitlement';
import { preparePurchase } from './preparePurchase';
import type { StoreSubscription } from './receiptVerifier';
import { verifyPurchase } from './verifyPurchase';

jest.mock('firebase-functions/logger');

const EXPIRES_AT = TEST_NOW_MS + 30 * millisecondsInDay;
const OUTAGE_ERROR = new Error('The store returned status 503');
const PREMIUM_REFUSAL = { refusalCode: 'premiumRequired' };
const OTHER_ACCOUNT_REFUSAL = { refusalCode: 'purchaseOfOtherAccount' };

const receiptVerifier = { getSubscription: jest.fn(), acknowledgePurchase: jest.fn() };
let services: ReturnType<typeof createTestServerServices>;

function setStoreSubscription(fields: Partial<StoreSubscription> = {}) {
  const defaults = { isActive: true, expiresAt: EXPIRES_AT, willRenew: true };
  receiptVerifier.getSubscription.mockReset().mockResolvedValue({ ...defaults, ...fields });
}

function sendReceipt(uid: string, purchaseToken = 'token') {
  return callHandler(verifyPurchase, services, {
    uid,
    input: { storeId: 'googlePlay', purchaseToken },
  });
}

async function hasPremium(uid: string) {
  return (await callHandler(getEntitlement, services, { uid })).entitlement?.isPremium ?? false;
}

async function getAccountToken(uid: string) {
  return (await callHandler(preparePurchase, services, { uid })).accountToken;
}

function setElapsedDays(dayCount: number) {
  services.clock.setNowMs(TEST_NOW_MS + dayCount * millisecondsInDay);
}

beforeEach(() => {
  services = createTestServerServices({ receiptVerifier });
  receiptVerifier.acknowledgePurchase.mockReset();
  setStoreSubscription();
});

describe('verifyPurchase', () => {
  it('grants Premium until the end of the paid period', async () => {
    const { entitlement } = await sendReceipt('ana');

    expect(entitlement).toMatchObject({ isPremium: true, expiresAt: EXPIRES_AT, willRenew: true });
  });

  it('refuses a receipt that the store does not know', async () => {
    receiptVerifier.getSubscription.mockResolvedValue(null);

    await expect(sendReceipt('ana')).rejects.toMatchObject({ refusalCode: 'invalidReceipt' });
  });

  it('grants nothing during a store outage', async () => {
    receiptVerifier.getSubscription.mockRejectedValue(OUTAGE_ERROR);

    await expect(sendReceipt('ana')).rejects.toBe(OUTAGE_ERROR);
    expect(await hasPremium('ana')).toBe(false);
  });

  it('repeats a failed acknowledgement on the next call', async () => {
    setStoreSubscription({ needsAcknowledgement: true });
    receiptVerifier.acknowledgePurchase.mockRejectedValueOnce(OUTAGE_ERROR);
    await expect(sendReceipt('ana')).rejects.toBe(OUTAGE_ERROR);

    await sendReceipt('ana');

    expect(receiptVerifier.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('gives a receipt that two accounts send at once to one of them', async () => {
    await Promise.allSettled([sendReceipt('ana'), sendReceipt('dan')]);

    expect(await hasPremium('ana')).not.toBe(await hasPremium('dan'));
  });

  it('gives a purchase to the account that paid, even if another sends it first', async () => {
    setStoreSubscription({ accountToken: await getAccountToken('ana') });

    await expect(sendReceipt('dan')).rejects.toMatchObject(OTHER_ACCOUNT_REFUSAL);
    expect(await hasPremium('ana')).toBe(true);
  });

  it('moves a subscription to the account that paid for it last', async () => {
    await sendReceipt('ana');
    setStoreSubscription({ accountToken: await getAccountToken('dan') });

    await sendReceipt('dan');

    expect([await hasPremium('ana'), await hasPremium('dan')]).toEqual([false, true]);
  });

  it('grants nothing for a purchase that a later one replaced', async () => {
    await sendReceipt('ana', 'old');
    setStoreSubscription({
      accountToken: await getAccountToken('dan'),
      replacedPurchaseToken: 'old',
    });
    await sendReceipt('dan', 'new');
    setStoreSubscription();

    expect(await sendReceipt('ana', 'old')).toEqual({ entitlement: null });
  });

  it('keeps Premium when an expired receipt arrives from another device', async () => {
    await sendReceipt('ana');
    setStoreSubscription({ isActive: false, expiresAt: TEST_NOW_MS - 1 });

    await sendReceipt('ana', 'expired');

    expect(await hasPremium('ana')).toBe(true);
  });

  it('releases a purchase when its account is deleted', async () => {
    setStoreSubscription({ accountToken: await getAccountToken('ana') });
    await sendReceipt('ana');

    await callHandler(deleteAccount, services, { uid: 'ana' });

    expect((await sendReceipt('dan')).entitlement?.isPremium).toBe(true);
  });
});

describe('assertPremium', () => {
  beforeEach(() => sendReceipt('ana'));

  it('refuses a free user', async () => {
    await expect(assertPremium('dan', services)).rejects.toMatchObject(PREMIUM_REFUSAL);
  });

  it('does not ask the store within a day of the last check', async () => {
    receiptVerifier.getSubscription.mockClear();
    setElapsedDays(0.9);

    await assertPremium('ana', services);

    expect(receiptVerifier.getSubscription).not.toHaveBeenCalled();
  });

  it('notices a refund after a day', async () => {
    setStoreSubscription({ isActive: false });
    setElapsedDays(1);

    await expect(assertPremium('ana', services)).rejects.toMatchObject(PREMIUM_REFUSAL);
  });

  it('notices a renewal when the period ends', async () => {
    setStoreSubscription({ expiresAt: EXPIRES_AT + 30 * millisecondsInDay });
    setElapsedDays(30);

    await expect(assertPremium('ana', services)).resolves.toBeUndefined();
  });

  it('refuses a subscription that was not renewed', async () => {
    setElapsedDays(30);

    await expect(assertPremium('ana', services)).rejects.toMatchObject(PREMIUM_REFUSAL);
  });

  it('keeps the paid period during a store outage', async () => {
    receiptVerifier.getSubscription.mockRejectedValue(OUTAGE_ERROR);
    setElapsedDays(29);

    await expect(assertPremium('ana', services)).resolves.toBeUndefined();
  });

  it('keeps the paid period of a purchase that the store no longer knows', async () => {
    receiptVerifier.getSubscription.mockResolvedValue(null);
    setElapsedDays(29);

    await expect(assertPremium('ana', services)).resolves.toBeUndefined();
  });

  it('fails without a refusal when an outage hides a possible renewal', async () => {
    receiptVerifier.getSubscription.mockRejectedValue(OUTAGE_ERROR);
    setElapsedDays(30);

    await expect(assertPremium('ana', services)).rejects.toBe(OUTAGE_ERROR);
  });
});
