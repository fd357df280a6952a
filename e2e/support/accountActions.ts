import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './appActions';
import { FUNCTION_WAIT_OPTIONS } from './functionWait';

type Credentials = { email: string; password: string };

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('E-mail').fill(email, FUNCTION_WAIT_OPTIONS);
  await page.getByLabel('Parolă').fill(password);
}

export async function waitForSignIn(page: Page) {
  await expect(page.getByText('Ai intrat în cont.', { exact: true })).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
}

/** Completes the sign-in page that the app has opened, and waits until the app is signed in. */
export async function submitSignInPage(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Intră în cont');
  await waitForSignIn(page);
}

/** Signs a guest in from the Profile tab, and stays there. */
export async function signInFromProfile(page: Page, credentials: Credentials) {
  await openTab(page, 'Profil');
  await pressButton(page, 'Intră în cont');
  await submitSignInPage(page, credentials);
}

/** Opens a fresh install and signs in from onboarding. */
export async function signInFromOnboarding(page: Page, credentials: Credentials) {
  await page.goto('/');
  await pressButton(page, 'Am deja cont');
  await submitSignInPage(page, credentials);
}
