import { expect, test } from '@playwright/test';

import { goOffline, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

const KEYBOARD_HEIGHT = 340;

test('search finds works and cards offline, without diacritics', async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'romanian', syllabusVariants: [] }] });
  await page.goto('/subjects');
  await goOffline(page);
  await pressButton(page, 'Caută');
  await expect(page.getByText('Ce vrei să găsești?')).toBeVisible();
  await inspectScreen(page, 'search-start');

  await page.getByRole('textbox').fill('luceafar');

  await expect(page.getByRole('button', { name: /^Operă · Mihai Eminescu/ }).first()).toBeVisible();
  await inspectScreen(page, 'search-results');
  await page.getByRole('radio', { name: 'Carduri' }).click();
  await page
    .getByRole('button', { name: /^Card · / })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Vezi lecția' })).toBeVisible();
  await inspectScreen(page, 'search-card');
});

test('search leaves out an online subject that is not downloaded', async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'economics', syllabusVariants: [] }] });
  await page.goto('/search');

  await page.getByRole('textbox').fill('cerere');

  await expect(page.getByText('Încă nu putem căuta în Economie')).toBeVisible();
  await expect(page.getByText('Nu am găsit nimic')).toBeVisible();
  await inspectScreen(page, 'search-empty');
});

test('the empty state of a search ends above a phone keyboard', async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'history', syllabusVariants: [] }] });
  await page.goto('/search');

  await page.getByRole('textbox').fill('xilofon');

  const { y, height } = await page.getByRole('button', { name: 'Șterge căutarea' }).boundingBox();
  expect(y + height).toBeLessThan(page.viewportSize().height - KEYBOARD_HEIGHT);
});
