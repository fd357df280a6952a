import { callHandler, createTestServerServices } from '@/test/emulator/testServer';
import { createTestUser } from '@/test/emulator/testUsers';

import { cleanUpAccounts } from './cleanUpAccounts';
import { createSignInCode } from './createSignInCode';
import { getDeletedUsers } from './deletedUsers';
import { exchangeSignInCode } from './exchangeSignInCode';
import { getSignInCodes, hashToken, SIGN_IN_CODE_LIFETIME_MS } from './signInCodes';

const CODE_VERIFIER = 'v'.repeat(64);
const REQUEST = {
  redirectUri: 'sporlabac://sign-in-callback',
  state: 's'.repeat(64),
  codeChallenge: hashToken(CODE_VERIFIER),
};

async function issueCode({ input = REQUEST, signInProvider = 'password' } = {}) {
  const services = createTestServerServices();
  const { uid, email } = await createTestUser({ services });
  const { callbackUrl } = await callHandler(createSignInCode, services, {
    uid,
    input,
    signInProvider,
  });
  const code = new URL(callbackUrl).searchParams.get('code');
  const exchangeCode = (codeVerifier = CODE_VERIFIER) =>
    callHandler(exchangeSignInCode, services, { input: { code, codeVerifier } });
  return { services, account: { uid, email }, callbackUrl, code, exchangeCode };
}

describe('createSignInCode', () => {
  it('redirects with only the code and the state', async () => {
    const { callbackUrl, code } = await issueCode();

    expect(callbackUrl).toBe(`${REQUEST.redirectUri}?code=${code}&state=${REQUEST.state}`);
  });

  it('refuses a redirect that is not on the allow-list', async () => {
    const input = { ...REQUEST, redirectUri: 'https://other.example/sign-in-callback' };

    await expect(issueCode({ input })).rejects.toMatchObject({ refusalCode: 'invalidRedirect' });
  });

  it('refuses a session that did not come from a password', async () => {
    await expect(issueCode({ signInProvider: 'custom' })).rejects.toMatchObject({
      refusalCode: 'passwordRequired',
    });
  });
});

describe('exchangeSignInCode', () => {
  it('returns a custom token and the account', async () => {
    const { account, exchangeCode } = await issueCode();

    expect(await exchangeCode()).toEqual({ account, customToken: expect.any(String) });
  });

  it('accepts one of two simultaneous exchanges', async () => {
    const { exchangeCode } = await issueCode();

    const results = await Promise.allSettled([exchangeCode(), exchangeCode()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses another code verifier', async () => {
    const { exchangeCode } = await issueCode();

    await expect(exchangeCode('w'.repeat(64))).rejects.toMatchObject({
      refusalCode: 'invalidCode',
    });
  });

  it('refuses an expired code', async () => {
    const { services, exchangeCode } = await issueCode();
    services.clock.setNowMs(services.clock.getNowMs() + SIGN_IN_CODE_LIFETIME_MS);

    await expect(exchangeCode()).rejects.toMatchObject({ refusalCode: 'invalidCode' });
  });

  it('refuses the code of a user whose deletion has started', async () => {
    const { services, account, exchangeCode } = await issueCode();
    await getDeletedUsers(services.firestore).doc(account.uid).set({ requestedAt: 0 });

    await expect(exchangeCode()).rejects.toMatchObject({ refusalCode: 'accountDeleted' });
  });
});

it.each([
  { ageMs: SIGN_IN_CODE_LIFETIME_MS - 1, expectedCount: 1 },
  { ageMs: SIGN_IN_CODE_LIFETIME_MS, expectedCount: 0 },
])(
  'cleanUpAccounts leaves $expectedCount codes after $ageMs ms',
  async ({ ageMs, expectedCount }) => {
    const { services } = await issueCode();
    services.clock.setNowMs(services.clock.getNowMs() + ageMs);

    await cleanUpAccounts.runJob(services);

    expect((await getSignInCodes(services.firestore).get()).size).toBe(expectedCount);
  },
);
