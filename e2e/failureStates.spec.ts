import { expect, test } from '@playwright/test';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { abortRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';
import { injectReadFault } from './support/storageFaults';

// Only the web export has these files; Metro's development server names its bundles differently.
const LESSON_SCREEN_CHUNK = '**/LessonScreen-*.js';
const BIOLOGY_CONTENT_CHUNK = '**/biology-*.js';

const LESSON_PATH = '/lesson/bio-cell';

test.beforeEach(async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'biology', syllabusVariants: [] }] });
});

test('a screen whose chunk failed to load opens on a retry', async ({ page }) => {
  await abortRequests(page, LESSON_SCREEN_CHUNK);
  await page.goto(LESSON_PATH);
  await expect(page.getByText('Ceva nu a mers')).toBeVisible();
  await inspectScreen(page, 'failure-crash');

  await page.unroute(LESSON_SCREEN_CHUNK);
  await pressButton(page, 'Încearcă din nou');

  await expect(page.getByRole('checkbox', { name: 'Am parcurs' })).toBeVisible();
});

test('a lesson whose content failed to load shows it on a retry', async ({ page }) => {
  await abortRequests(page, BIOLOGY_CONTENT_CHUNK);
  await page.goto(LESSON_PATH);
  await expect(page.getByText('Ceva nu a mers')).toBeVisible();

  await page.unroute(BIOLOGY_CONTENT_CHUNK);
  await pressButton(page, 'Încearcă din nou');

  await expect(page.getByText(/mitocondri/i).first()).toBeVisible();
});

test('a failed write shows an alert', async ({ page }) => {
  await page.goto(LESSON_PATH);
  await expect(page.getByRole('checkbox', { name: 'Am parcurs' })).toBeVisible();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage quota exceeded', 'QuotaExceededError');
    };
  });

  await page.getByRole('checkbox', { name: 'Am parcurs' }).check();

  await expect(page.getByText('Ultimele modificări nu sunt salvate')).toBeVisible();
  await inspectScreen(page, 'failure-save');
});

test('a failed read of the owner offers a retry', async ({ page }) => {
  await page.addInitScript(injectReadFault, { keyPattern: 'device/owner', outcome: 'failed' });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Încearcă din nou' })).toBeVisible();
  await inspectScreen(page, 'failure-session');
});

test('a failed read of the records offers a retry', async ({ page }) => {
  await page.addInitScript(injectReadFault, { keyPattern: '/records/', outcome: 'failed' });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Încearcă din nou' })).toBeVisible();
  await inspectScreen(page, 'failure-load');
});

test("a state's action is visible without scrolling at 320x640", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto('/simulations');

  await expect(page.getByRole('button', { name: 'Alege materiile' })).toBeInViewport({ ratio: 1 });
});
