import { expect, type Page, test } from '@playwright/test';

import { openTab, pressButton } from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

async function openReminders(page: Page, permissionLabel: string) {
  await seedRecords(page, { subjects: [{ id: 'geography', syllabusVariants: [] }] });
  await page.goto('/');
  await openTab(page, 'Profil');
  await pressDevMenuControl(page, 'radio', permissionLabel);
  await pressButton(page, /^Mementouri/);
}

test('a student switches reminders on, and a tap on one opens its screen', async ({ page }) => {
  await openReminders(page, 'Not requested');

  await page.getByRole('switch', { name: 'Concursul săptămânii' }).click();
  await page.getByRole('switch', { name: 'Carduri de repetat' }).click();
  await pressButton(page, 'Cu o oră mai târziu');
  await expect(page.getByText('20:00', { exact: true })).toBeVisible();
  await inspectScreen(page, 'reminders-on');

  await pressDevMenuControl(page, 'button', 'Tap the competition reminder');
  await expect(page).toHaveURL(/\/competition$/);
});

test('a denied permission links to the settings', async ({ page }) => {
  await openReminders(page, 'Denied');

  await page.getByRole('switch', { name: 'Testul zilei' }).click();

  await expect(page.getByRole('button', { name: 'Deschide setările' })).toBeVisible();
  await inspectScreen(page, 'reminders-denied');
});

test('a platform that cannot schedule reminders says so', async ({ page }) => {
  await openReminders(page, 'Unsupported');

  await expect(page.getByText('Mementourile merg pe telefon')).toBeVisible();
  await inspectScreen(page, 'reminders-unsupported');
});
