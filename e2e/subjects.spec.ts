import { expect, type Page, test } from '@playwright/test';

import { findLesson } from '@/services/content/contentIndex';

import {
  chooseSubjects,
  completeOnboarding,
  goOffline,
  openTab,
  pressButton,
} from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('requestfailed', (request) => errors.push(`request failed: ${request.url()}`));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

async function openFunctionsChapter(page: Page) {
  await completeOnboarding(page, ['Matematică'], ['M1']);
  await openTab(page, 'Materii');
  await pressButton(page, findLesson('math-quadratic').chapter.title);
}

test('acceptance 1: a fresh offline install shows a Biology lesson', async ({ page }) => {
  const errors = collectErrors(page);
  await page.goto('/');
  await goOffline(page);

  await chooseSubjects(page, ['Biologie']);
  await openTab(page, 'Materii');
  await pressButton(page, findLesson('bio-cell').chapter.title);
  await pressButton(page, 'Începe prima lecție');

  await expect(page.getByText(/mitocondri/i).first()).toBeVisible();
  expect(errors).toEqual([]);
  await inspectScreen(page, 'lesson-biology');
});

test('a covered lesson counts on the Subjects tab after a reload', async ({ page }) => {
  await openFunctionsChapter(page);

  await pressButton(page, 'Începe prima lecție');
  await page.getByRole('checkbox', { name: 'Am parcurs' }).check();
  await pressButton(page, 'Înapoi');
  await inspectScreen(page, 'chapter');
  await page.goto('/subjects');

  await expect(page.getByText(/^1 din \d+ (de )?lecții parcurse/)).toBeVisible();
  await inspectScreen(page, 'subjects');
});

test('a lesson draws its formulas', async ({ page }) => {
  await openFunctionsChapter(page);

  await pressButton(page, findLesson('math-quadratic').lesson.title);

  await expect(page.getByRole('img', { name: /Δ/ }).first()).toBeVisible();
  await inspectScreen(page, 'lesson');
  await page.getByText('Lecția următoare').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'lesson-end');
});

test('a chapter opens its summary', async ({ page }) => {
  await openFunctionsChapter(page);

  await pressButton(page, /Rezumat/);

  await expect(page.getByRole('img', { name: /Δ/ }).first()).toBeVisible();
  await inspectScreen(page, 'summary');
});
