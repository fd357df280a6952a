import { openAuthSessionAsync } from 'expo-web-browser';

import { EXCHANGE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import type { Account } from '@/domain/account/accountSchema';

import type { TestServices } from './createTestServices';

export const TEST_ACCOUNT: Account = { uid: 'ana', email: 'ana@example.com' };

const SIGN_IN_CODE = 'c'.repeat(43);

/** Returns the URL to which the sign-in page at `pageUrl` redirects after a correct password. */
export function buildCallbackUrl(pageUrl: string) {
  const { searchParams } = new URL(pageUrl);
  return `${searchParams.get('redirectUri')}?code=${SIGN_IN_CODE}&state=${searchParams.get('state')}`;
}

/** Makes every sign-in that the app starts succeed as `account`. Returns the browser's mock. */
export function mockSignInPage({ functionsClient }: TestServices, account = TEST_ACCOUNT) {
  functionsClient.setHandler(EXCHANGE_SIGN_IN_CODE, () => ({ customToken: account.uid, account }));
  return jest
    .mocked(openAuthSessionAsync)
    .mockReset()
    .mockImplementation(async (pageUrl) => ({ type: 'success', url: buildCallbackUrl(pageUrl) }));
}
