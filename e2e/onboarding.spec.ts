import { expect, test } from '@playwright/test';

import { completeOnboarding, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

test('a profile shortcut leads to Home, and the choice survives a restart', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'Mate-info' })).toBeVisible();
  await inspectScreen(page, 'onboarding-subjects');
  await page.getByRole('radio', { name: 'Mate-info' }).click();
  await page.getByRole('checkbox', { name: 'Fizică' }).click();
  await inspectScreen(page, 'onboarding-subjects-selected');
  await pressButton(page, 'Continuă');
  await inspectScreen(page, 'onboarding-variants');
  await pressButton(page, 'Începe să înveți');
  await expect(page.getByRole('heading', { name: 'Spor la învățat!' })).toBeVisible();
  await inspectScreen(page, 'home-first-day');

  await page.reload();
  await openTab(page, 'Profil');

  await expect(page.getByText('Română, Matematică, Informatică, Fizică')).toBeVisible();
  await inspectScreen(page, 'profile');
});

test('About states that the app is unofficial', async ({ page }) => {
  await completeOnboarding(page, ['Biologie']);

  await openTab(page, 'Profil');
  await pressButton(page, 'Despre aplicație');

  await expect(page.getByText('Aplicație neoficială', { exact: true })).toBeVisible();
  await inspectScreen(page, 'profile-about');
});

test('Profile changes the chosen subjects', async ({ page }) => {
  await completeOnboarding(page, ['Istorie']);
  await openTab(page, 'Profil');

  await pressButton(page, 'Materiile mele');
  await page.getByRole('checkbox', { name: 'Logică' }).waitFor();
  await inspectScreen(page, 'onboarding-subject-choice');
  await page.getByRole('checkbox', { name: 'Logică' }).click();
  await pressButton(page, 'Salvează');

  await expect(page.getByText('Istorie, Logică')).toBeVisible();
});
