import { expect, test } from '@playwright/test';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { failRequests, pauseRequests } from './support/requestFaults';
import { CODE_EXCHANGE_PATTERN, SIGN_IN_PAGE_PATTERN, stubSignIn } from './support/signInStubs';
import { injectReadFault } from './support/storageFaults';

test.beforeEach(async ({ page }) => {
  await stubSignIn(page);
  await page.goto('/');
});

test('a dialog announces the sign-in page until it responds', async ({ page }) => {
  await pauseRequests(page, SIGN_IN_PAGE_PATTERN);

  await pressButton(page, 'Am deja cont');

  await expect(page.getByText('Continuă în browser')).toBeVisible();
  await inspectScreen(page, 'account-opening');
});

test("a sign-in shows its progress until the account's data opens", async ({ page }) => {
  const resumeExchange = await pauseRequests(page, CODE_EXCHANGE_PATTERN);
  await pressButton(page, 'Am deja cont');
  await expect(page.getByText('Te conectăm…')).toBeVisible();
  await inspectScreen(page, 'account-completing');

  await page.evaluate(injectReadFault, { keyPattern: 'device/owner', outcome: 'pending' });
  resumeExchange();

  await expect(page.getByText('Îți pregătim aplicația…')).toBeVisible();
  await inspectScreen(page, 'account-switching');
});

test('a dialog explains a refused sign-in code', async ({ page }) => {
  await failRequests(page, CODE_EXCHANGE_PATTERN, 'refused');

  await pressButton(page, 'Am deja cont');

  await expect(page.getByText('Conectarea a fost refuzată')).toBeVisible();
  await inspectScreen(page, 'account-refused');
});

test('a dialog explains a server failure during sign-in', async ({ page }) => {
  await failRequests(page, CODE_EXCHANGE_PATTERN);

  await pressButton(page, 'Am deja cont');

  await expect(page.getByText('Conectarea nu a reușit')).toBeVisible();
  await inspectScreen(page, 'account-failed');
});
