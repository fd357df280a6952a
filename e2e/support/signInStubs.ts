import type { Page } from '@playwright/test';

import { adminServices, createTestUser } from '@/test/emulator/testUsers';

export const SIGN_IN_PAGE_PATTERN = '**/signInPage*';
export const CODE_EXCHANGE_PATTERN = '**/exchangeSignInCode';

/** Makes the app's next sign-in complete as a new user, without the form or an emulated function. */
export async function stubSignIn(page: Page) {
  const { uid, email } = await createTestUser();
  const customToken = await adminServices.auth.createCustomToken(uid);

  await page.route(SIGN_IN_PAGE_PATTERN, (route, request) => {
    if (!request.isNavigationRequest()) return route.fulfill();
    const { redirectUri, state } = Object.fromEntries(new URL(request.url()).searchParams);
    const location = `${redirectUri}?${new URLSearchParams({ state, code: 'stubbed-code' })}`;
    return route.fulfill({ status: 302, headers: { location } });
  });
  await page.route(CODE_EXCHANGE_PATTERN, (route) =>
    route.fulfill({ json: { result: { customToken, account: { uid, email } } } }),
  );
}
