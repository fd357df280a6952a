import { expect, type Page, test } from '@playwright/test';

import { createTestUser } from '@/test/emulator/testUsers';

import { signInFromProfile, submitSignInPage } from './support/accountActions';
import { completeOnboarding, openTab, pressButton } from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';
import { buyPremium } from './support/subscriptionActions';

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible(FUNCTION_WAIT_OPTIONS);
}

async function openPaywall(page: Page) {
  await openTab(page, 'Profil');
  await pressButton(page, /Spor la Bac Premium/);
}

test.beforeEach(({ page }) => completeOnboarding(page, ['Istorie']));

test('a guest signs in and subscribes, and subscribes again after expiry', async ({ page }) => {
  await openPaywall(page);
  await waitForText(page, /Se reînnoiește automat/);
  await inspectScreen(page, 'subscription-offer');

  await pressButton(page, 'Abonează-te');
  await submitSignInPage(page, await createTestUser());
  await waitForText(page, 'Ai Premium. Spor la scris!');
  await inspectScreen(page, 'subscription-success');

  await pressButton(page, 'Continuă cu Premium');
  await waitForText(page, /Se reînnoiește pe/);
  await inspectScreen(page, 'subscription-profile');
  await pressButton(page, /Premium este activ/);
  await waitForText(page, 'Gestionează în Google Play');
  await inspectScreen(page, 'subscription-active');

  await pressDevMenuControl(page, 'radio', 'Expired');
  await waitForText(page, 'Abonamentul tău a expirat');
  await inspectScreen(page, 'subscription-expired');

  await buyPremium(page);
  await waitForText(page, /Se reînnoiește pe/);
});

test('a purchase fails, then waits for approval and completes', async ({ page }) => {
  await signInFromProfile(page, await createTestUser());
  await openPaywall(page);

  await pressDevMenuControl(page, 'radio', 'Fails');
  await pressButton(page, 'Abonează-te');
  await waitForText(page, 'Nu a mers de data asta');
  await inspectScreen(page, 'subscription-failed');

  await pressDevMenuControl(page, 'radio', 'Awaits approval');
  await pressButton(page, 'Abonează-te');
  await waitForText(page, 'Plata așteaptă aprobarea');
  await inspectScreen(page, 'subscription-pending');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await pressDevMenuControl(page, 'radio', 'Subscribed');
  await waitForText(page, 'Plata ta este în siguranță');
  await inspectScreen(page, 'subscription-unverified');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await waitForText(page, 'Ai Premium. Spor la scris!');
});

test('the paywall explains why nothing can be bought', async ({ page }) => {
  await pressDevMenuControl(page, 'switch', 'Offline');
  await openPaywall(page);
  await waitForText(page, 'Disponibil online');
  await inspectScreen(page, 'subscription-offline');

  await pressButton(page, 'Înapoi');
  await pressDevMenuControl(page, 'radio', 'No store');
  await openPaywall(page);
  await waitForText(page, 'Te abonezi de pe telefon');
  await inspectScreen(page, 'subscription-web');
});
