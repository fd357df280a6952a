import { expect, test } from '@playwright/test';

import { completeOnboarding, openTab, pressButton } from './support/appActions';

const DOUBLE_TAP_GUARD_MS = 500;

test('a lesson, an exercise and a card raise the score, which survives a restart', async ({
  page,
}) => {
  await completeOnboarding(page, ['Biologie']);
  const score = page.getByRole('img', { name: /^Scor de pregătire/ });
  await expect(score).toHaveAccessibleName('Scor de pregătire: 0 din 100');

  await pressButton(page, /Biologie · lecție/);
  await page.getByRole('checkbox', { name: 'Am parcurs' }).check();
  await pressButton(page, 'Exersează');
  await pressButton(page, /^A, /);
  await pressButton(page, 'Închide');
  await pressButton(page, 'Înapoi');
  await openTab(page, 'Carduri');
  await pressButton(page, /^Învață/);
  await pressButton(page, 'Arată răspunsul');
  await page.getByRole('button', { name: /^Bine/ }).click({ delay: DOUBLE_TAP_GUARD_MS });
  await pressButton(page, 'Închide');
  await page.goto('/');

  await expect(score).toHaveAccessibleName(/Scor de pregătire: [1-9]/);
  await expect(page.getByText(/Biologie · 1 din \d+ exerciții/)).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app restarts offline and opens a lesson', async ({ page, context }) => {
    await completeOnboarding(page, ['Biologie']);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.reload();
    await pressButton(page, /Biologie · lecție/);

    await expect(page.getByText('Aici se pierd puncte').first()).toBeAttached();
  });
});
