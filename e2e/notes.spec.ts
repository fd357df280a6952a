import { expect, test } from '@playwright/test';

import { MAX_NOTE_HTML_LENGTH } from '@/domain/records/noteSchema';

import { completeOnboarding, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page, ['Matematică'], ['M1']);
});

test('a formatted note becomes a card and survives a restart', async ({ page }) => {
  await page.goto('/notes');
  await expect(page.getByText('Încă nu ai notițe')).toBeVisible();
  await inspectScreen(page, 'notes-empty');
  await page.goto('/lesson/math-quadratic');
  await pressButton(page, 'Notițele mele');
  const editor = page.getByRole('textbox', { name: 'Textul notiței' });
  await editor.pressSequentially('## Vârful\nPentru a < 0 este **maxim**');
  await inspectScreen(page, 'notes-editor');

  await pressButton(page, 'Fă un card');
  await page.getByRole('textbox', { name: 'Față' }).fill('Când este vârful punct de maxim?');
  await pressButton(page, 'Pentru a < 0 este maxim');
  await inspectScreen(page, 'notes-card');
  await pressButton(page, 'Alege pachetul');
  await pressButton(page, 'Salvează');
  await expect(editor).toBeVisible();
  await page.goto('/notes');
  await expect(page.getByText('Pentru a < 0 este maxim')).toBeVisible();
  await inspectScreen(page, 'notes-list');
  await pressButton(page, 'Funcția de gradul al II-lea');

  await expect(editor.locator('strong')).toHaveText('maxim');
});

test('leaving a note that is too long to save asks first', async ({ page }) => {
  await page.goto('/notes/math-quadratic');
  const editor = page.getByRole('textbox', { name: 'Textul notiței' });
  await expect(editor).toBeVisible();
  await inspectScreen(page, 'notes-editor-empty');
  await editor.fill(''.padEnd(MAX_NOTE_HTML_LENGTH, 'parabolă '));
  await inspectScreen(page, 'notes-too-long');

  await pressButton(page, 'Înapoi');

  await expect(page.getByRole('button', { name: 'Ies oricum' })).toBeVisible();
  await inspectScreen(page, 'notes-too-long-dialog');
});

test('a display formula opens full screen', async ({ page }) => {
  await page.goto('/lesson/math-quadratic');

  await page.getByRole('button', { name: 'Mărește formula' }).first().click();

  await expect(page.getByRole('dialog').getByRole('img').first()).toBeVisible();
  await inspectScreen(page, 'lesson-formula-viewer');
});
