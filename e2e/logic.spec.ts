import { expect, test } from '@playwright/test';

import { completeOnboarding, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page, ['Logică']);
  await openTab(page, 'Materii');
});

test('acceptance 10: AAA-1 is valid with a Venn diagram, and AAA-2 has an undistributed middle term', async ({
  page,
}) => {
  await pressButton(page, 'Verifică un silogism');
  await expect(page.getByText('Valid · aaa-1, Barbara')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Diagramă Venn' })).toBeVisible();
  await inspectScreen(page, 'logic-syllogism-valid');

  await page.getByRole('radio', { name: 'Figura 2' }).click();

  await expect(page.getByText('Nevalid · aaa-2')).toBeVisible();
  await expect(page.getByText('Termen mediu nedistribuit')).toBeVisible();
  await inspectScreen(page, 'logic-syllogism-invalid');
  await pressButton(page, 'Vezi regulile');
  await inspectScreen(page, 'logic-rules');
});

test('a changed conclusion is checked at once', async ({ page }) => {
  await inspectScreen(page, 'logic-tools');
  await pressButton(page, 'Verifică un silogism');
  await pressButton(page, /^Concluzia/);
  await inspectScreen(page, 'logic-line-picker');

  await page.getByRole('radio', { name: 'SiP' }).click();

  await expect(page.getByText('Valid · aai-1, Barbari')).toBeVisible();
});

test('a mood chosen by name shows its existence assumption', async ({ page }) => {
  await pressButton(page, 'Verifică un silogism');
  await pressButton(page, 'Cele 24 de moduri valide');
  await inspectScreen(page, 'logic-moods');

  await page.getByRole('radio', { name: 'Felapton' }).click();

  await expect(page.getByText('Presupunem că M nu este vid')).toBeVisible();
  await inspectScreen(page, 'logic-existence');
  await pressButton(page, 'Termenii tăi');
  await inspectScreen(page, 'logic-terms');
});

test('an unparsed sentence leads through the builder to the obverse of its converse', async ({
  page,
}) => {
  await pressButton(page, /^Conversiune și obversiune/);
  await inspectScreen(page, 'logic-conversion-empty');
  await page.getByRole('textbox').fill('Elevii învață');
  await pressButton(page, 'Obversiune');
  await page.getByRole('textbox', { name: 'Subiectul' }).fill('elevii');
  await page.getByRole('textbox', { name: 'Predicatul' }).fill('persoane harnice');
  await inspectScreen(page, 'logic-builder');
  await page.getByText('Folosește-o drept concluzie').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'logic-builder-analysis');

  await pressButton(page, 'Află conversa și obversa');
  await page.getByRole('radio', { name: 'Obversa conversei' }).click();
  await page.getByRole('radio', { name: 'Unele persoane harnice' }).click();

  await page.getByRole('textbox', { name: 'S, la plural' }).fill('elevi');
  await expect(page.getByText('Po~S · Unele persoane harnice nu sunt non-elevi')).toBeVisible();
  await inspectScreen(page, 'logic-conversion');
});

test('SoP has no converse', async ({ page }) => {
  await pressButton(page, /^Conversiune și obversiune/);
  await page.getByRole('textbox').fill('Unii elevi nu sunt sportivi');

  await pressButton(page, /^Conversiune$/);

  await expect(page.getByText('SoP nu are conversă')).toBeVisible();
  await inspectScreen(page, 'logic-no-converse');
});

test('an appended step scrolls into view', async ({ page }) => {
  await pressButton(page, /^Conversiune și obversiune/);
  await page.getByRole('textbox').fill('SaP');

  await pressButton(page, /^Obversiune$/);
  await pressButton(page, /^Conversiune$/);
  await pressButton(page, /^Obversiune$/);
  await pressButton(page, /^Conversiune$/);

  await expect(page.getByText(/^~Si~P/)).toBeInViewport();
  await inspectScreen(page, 'logic-conversion-chain');
});

test('the square infers the other three truth values', async ({ page }) => {
  await pressButton(page, /^Pătratul logic/);

  await page.getByRole('radio', { name: 'SiP' }).click();

  await expect(page.getByText('SeP · falsă')).toBeVisible();
  await inspectScreen(page, 'logic-square');
});
