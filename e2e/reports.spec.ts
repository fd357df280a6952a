import { expect, test } from '@playwright/test';

import { BIOLOGY, LESSONS } from '@/test/progressFixtures';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const [LESSON] = LESSONS;

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await seedRecords(page, { subjects: [BIOLOGY] });
  await page.goto(`/exercises/lesson/${LESSON.id}`);
  await pressButton(page, /^A, /);
});

test("a guest's report is copied in a browser without a share sheet", async ({ page }) => {
  await inspectScreen(page, 'reports-flag');

  await pressButton(page, 'Semnalează o greșeală');
  await page.getByRole('textbox', { name: 'Ce ai observat?' }).fill('Și varianta B este corectă.');
  await inspectScreen(page, 'reports-form');
  await pressButton(page, 'Trimite semnalarea');

  await expect(page.getByText(/Am copiat semnalarea/)).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain(LESSON.exerciseIds[0]);
  expect(copiedText).toContain('Și varianta B este corectă.');
});

test('the reason "Altceva" requires a comment', async ({ page }) => {
  await pressButton(page, 'Semnalează o greșeală');
  await page.getByRole('radio', { name: 'Altceva' }).click();

  await pressButton(page, 'Trimite semnalarea');

  await expect(page.getByText(/Scrie în câteva cuvinte/)).toBeVisible();
  await inspectScreen(page, 'reports-invalid');
});

test("a toast appears below the screen's header", async ({ page }) => {
  const closeButtonBox = await page.getByRole('button', { name: 'Închide' }).boundingBox();
  await pressButton(page, 'Semnalează o greșeală');

  await pressButton(page, 'Trimite semnalarea');

  await expect
    .poll(async () => (await page.getByText(/Am copiat semnalarea/).boundingBox()).y)
    .toBeGreaterThan(closeButtonBox.y + closeButtonBox.height);
  await inspectScreen(page, 'reports-toast');
});
