import { expect, type Page, test } from '@playwright/test';

import { ADVERTISEMENT_LABEL_PATTERN } from '@/test/advertising';

import { completeOnboarding, openTab, pressButton } from './support/appActions';

async function expectNoAdvertisement(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('iframe, ins')).toHaveCount(0);
  await expect(page.getByText(ADVERTISEMENT_LABEL_PATTERN)).toHaveCount(0);
}

test('acceptance 12: no screen renders an advertisement or calls a third party', async ({
  page,
  baseURL,
}) => {
  const requestedHosts = new Set<string>();
  page.on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));
  await completeOnboarding(page, ['Biologie']);

  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expectNoAdvertisement(page);
  }
  await openTab(page, 'Acasă');
  await pressButton(page, /Biologie · lecție/);
  await expectNoAdvertisement(page);

  expect([...requestedHosts]).toEqual([new URL(baseURL).hostname]);
});
