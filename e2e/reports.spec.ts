import { expect, test } from '@playwright/test';

import { BIOLOGY, LESSONS } from '@/test/progressFixtures';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test("a guest's report is copied in a browser without a share sheet", async ({ page }) => {
  const [lesson] = LESSONS;
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await seedRecords(page, { subjects: [BIOLOGY] });
  await page.goto(`/exercises/lesson/${lesson.id}`);
  await pressButton(page, /^A, /);
  await inspectScreen(page, 'reports-flag');

  await pressButton(page, 'Semnalează o greșeală');
  await page.getByRole('textbox', { name: 'Ce ai observat?' }).fill('Și varianta B este corectă.');
  await inspectScreen(page, 'reports-form');
  await pressButton(page, 'Trimite semnalarea');

  await expect(page.getByText(/Am copiat semnalarea/)).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain(lesson.exerciseIds[0]);
  expect(copiedText).toContain('Și varianta B este corectă.');
});
