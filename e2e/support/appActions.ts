import { expect, type Page, test } from '@playwright/test';

/** Opens a fresh install and chooses subjects and variants by their visible names. */
export async function completeOnboarding(
  page: Page,
  subjectNames: string[],
  variantNames: string[] = [],
) {
  await page.goto('/');
  await chooseSubjects(page, subjectNames, variantNames);
}

export async function chooseSubjects(
  page: Page,
  subjectNames: string[],
  variantNames: string[] = [],
) {
  for (const name of subjectNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  const continueButton = page.getByRole('button', { name: 'Continuă' });
  if (await continueButton.isVisible()) {
    await continueButton.click();
  }
  for (const name of variantNames) {
    await page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).click();
  }
  await pressButton(page, 'Începe să înveți');
  await expect(page.getByRole('heading', { name: 'Spor la învățat!' })).toBeVisible();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Disconnects the page. The app's own files stay readable, as they are on a phone. */
export async function goOffline(page: Page) {
  await page.route(`${test.info().project.use.baseURL}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}
