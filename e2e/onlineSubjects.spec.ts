import { expect, test } from '@playwright/test';

import { completeOnboarding, goOffline, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { failRequests, FIRESTORE_URL_PATTERN, pauseRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';

const subjects = [{ id: 'philosophy', syllabusVariants: [] }];

test('a guest downloads Philosophy once and then reads it offline', async ({ page, context }) => {
  await completeOnboarding(page, ['Filosofie']);
  await goOffline(page);
  await pressButton(page, /Filosofie · lecție/);
  await expect(page.getByText('Disponibil online')).toBeVisible();
  await inspectScreen(page, 'lesson-available-online');
  await pressButton(page, 'Înapoi');
  await openTab(page, 'Materii');
  await expect(page.getByText('Disponibil online')).toBeVisible();
  await inspectScreen(page, 'subjects-available-online');

  await context.setOffline(false);
  await pressButton(page, 'Încearcă din nou');
  await expect(page.getByText('merge și fără internet')).toBeVisible();
  await inspectScreen(page, 'subjects-downloaded');
  await context.setOffline(true);
  await page.goto('/');
  await pressButton(page, /Filosofie · lecție/);

  await expect(page.getByText('Aici se pierd puncte').first()).toBeAttached();
});

test('a pending download shows a notice', async ({ page }) => {
  await pauseRequests(page, FIRESTORE_URL_PATTERN);
  await seedRecords(page, { subjects });

  await page.goto('/subjects');

  await expect(page.getByText('Materia se descarcă…')).toBeVisible();
  await inspectScreen(page, 'subjects-downloading');
});

test('a download that the server fails shows an error', async ({ page }) => {
  await failRequests(page, FIRESTORE_URL_PATTERN);
  await seedRecords(page, { subjects });

  await page.goto('/subjects');

  await expect(page.getByText('Ceva nu a mers')).toBeVisible();
  await inspectScreen(page, 'subjects-download-error');
});
