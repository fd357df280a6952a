import { expect, test } from '@playwright/test';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

// Only the web export has these files; Metro's development server names its bundles differently.
const LESSON_SCREEN_CHUNK = '**/LessonScreen-*.js';
const BIOLOGY_CONTENT_CHUNK = '**/biology-*.js';

const LESSON_PATH = '/lesson/bio-cell';

test.beforeEach(async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'biology', syllabusVariants: [] }] });
});

test('a screen whose chunk failed to load opens on a retry', async ({ page }) => {
  await page.route(LESSON_SCREEN_CHUNK, (route) => route.abort());
  await page.goto(LESSON_PATH);
  await expect(page.getByText('Ceva nu a mers')).toBeVisible();
  await inspectScreen(page, 'failure-crash');

  await page.unroute(LESSON_SCREEN_CHUNK);
  await pressButton(page, 'Încearcă din nou');

  await expect(page.getByRole('checkbox', { name: 'Am parcurs' })).toBeVisible();
});

test('a lesson shows a skeleton while its content loads', async ({ page }) => {
  await page.route(BIOLOGY_CONTENT_CHUNK, () => {
    // A request that the handler does not answer stays pending.
  });

  await page.goto(LESSON_PATH, { waitUntil: 'domcontentloaded' });

  await expect(page.getByRole('checkbox', { name: 'Am parcurs' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Se încarcă' })).toBeVisible();
  await inspectScreen(page, 'failure-lesson-loading');
});

test('a lesson whose content failed to load shows it on a retry', async ({ page }) => {
  await page.route(BIOLOGY_CONTENT_CHUNK, (route) => route.abort());
  await page.goto(LESSON_PATH);
  await expect(page.getByText('Ceva nu a mers')).toBeVisible();
  await inspectScreen(page, 'failure-lesson');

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

test('a failed read offers a retry', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Storage is unreadable', 'UnknownError');
    };
  });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Încearcă din nou' })).toBeVisible();
  await inspectScreen(page, 'failure-load');
});

test("a state's action is visible without scrolling at 320x640", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto('/simulations');

  await expect(page.getByRole('button', { name: 'Alege materiile' })).toBeInViewport({ ratio: 1 });
});
