import { expect, test } from '@playwright/test';

import { completeOnboarding, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

test('Home explains the preparation score', async ({ page }) => {
  await completeOnboarding(page, ['Biologie']);

  await pressButton(page, 'Cum se calculează scorul');

  await expect(page.getByText('Acoperire · 40% din scor')).toBeVisible();
  await inspectScreen(page, 'home-score-explanation');
});

test('the countdown opens the dates of the chosen papers', async ({ page }) => {
  await page.clock.setSystemTime('2027-02-15T12:00+02:00');
  await completeOnboarding(page, ['Română', 'Biologie']);

  await pressButton(page, 'Română: 119 zile');

  await expect(page.getByText('Joi, 17 iunie')).toBeVisible();
  await inspectScreen(page, 'home-exam-calendar');
});

test('Home has a state for after the exam', async ({ page }) => {
  await page.clock.setSystemTime('2027-06-20T12:00+03:00');

  await completeOnboarding(page, ['Biologie']);

  await expect(page.getByText('Probele din iunie s-au încheiat')).toBeVisible();
  await inspectScreen(page, 'home-after-exam');
});
