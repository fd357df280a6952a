import type { Page } from '@playwright/test';

import { FUNCTION_WAIT_OPTIONS } from './functionWait';

/** Buys Premium on the open paywall as a signed-in student, and returns to the previous screen. */
export async function buyPremium(page: Page) {
  await page.getByRole('button', { name: 'Abonează-te' }).click();
  await page.getByRole('button', { name: 'Continuă cu Premium' }).click(FUNCTION_WAIT_OPTIONS);
}
