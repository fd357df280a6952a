import { expect, type Page, test } from '@playwright/test';

import biology from '@/generated/content/biology.json';
import { recordAttempt } from '@/store/exercises/attempts';
import { addCards } from '@/store/flashcards/cards';
import { buildAnkiPackage, buildSampleNotes } from '@/test/buildAnkiPackage';
import { buildCardContents } from '@/test/flashcardBuilders';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { readRecords, seedRecords } from './support/seedRecords';

const subjects = [{ id: 'biology', syllabusVariants: [] }];

async function openFlashcards(page: Page) {
  await seedRecords(page, { subjects });
  await page.goto('/flashcards');
}

async function pickFile(page: Page, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Alege (alt )?fișier/);
  const file = {
    name: 'bac.apkg',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  };
  await (await fileChooser).setFiles(file);
}

test('acceptance 11: a valid Anki file becomes a pack and a corrupt one shows the error', async ({
  page,
}) => {
  const bytes = await buildAnkiPackage({
    notes: [...buildSampleNotes(4), ['<img src="a.png">', 'hartă']],
  });
  await openFlashcards(page);
  await pressButton(page, 'Importă din Anki');
  await expect(page.getByText('Adu-ți cardurile din Anki')).toBeVisible();
  await inspectScreen(page, 'packs-import');

  await pickFile(page, bytes.subarray(0, bytes.length / 2));
  await expect(page.getByText('Nu am putut citi acest pachet.')).toBeVisible();
  await inspectScreen(page, 'packs-import-error');
  expect(await readRecords(page, 'packs')).toEqual([]);

  await pickFile(page, bytes);
  await expect(page.getByText('O notiță omisă')).toBeVisible();
  await inspectScreen(page, 'packs-import-preview');
  await pressButton(page, 'Importă 4 carduri');

  await expect(page.getByRole('heading', { name: 'Date istorice' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ce rol are mitocondria/ })).toBeVisible();
  await expect(page.getByText('Am importat 4 carduri')).toBeHidden();
  await inspectScreen(page, 'packs-cards');
});

test('a deck of images gives the reason for having no cards', async ({ page }) => {
  const bytes = await buildAnkiPackage({ notes: [['<img src="a.png">', 'hartă']] });
  await openFlashcards(page);
  await pressButton(page, 'Importă din Anki');

  await pickFile(page, bytes);

  await expect(page.getByText('Fără text pe una dintre fețe: 1')).toBeVisible();
  await inspectScreen(page, 'packs-import-no-cards');
});

test('a slow import can be cancelled', async ({ page }) => {
  await page.addInitScript(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await openFlashcards(page);
  await pressButton(page, 'Importă din Anki');
  await pickFile(page, await buildAnkiPackage());
  await expect(page.getByText('Citim pachetul…')).toBeVisible();
  await inspectScreen(page, 'packs-import-progress');

  await pressButton(page, /^Renunță$/);

  await expect(page.getByText('Adu-ți cardurile din Anki')).toBeVisible();
});

test('a student creates a pack and adds cards without leaving the keyboard', async ({ page }) => {
  await openFlashcards(page);
  await expect(page.getByText('Niciun pachet încă — creează unul')).toBeVisible();
  await inspectScreen(page, 'packs-none');
  await pressButton(page, 'Pachet nou');
  await page.getByRole('textbox', { name: 'Numele pachetului' }).fill('Formule');
  await inspectScreen(page, 'packs-create');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Pachetul este gol')).toBeVisible();
  await inspectScreen(page, 'packs-empty');
  await pressButton(page, 'Adaugă carduri');
  const frontInput = page.getByRole('textbox', { name: 'Față' });

  await expect(frontInput).toBeFocused();
  await page.keyboard.type('2*3*4');
  await pressButton(page, 'Scrie răspunsul');
  await page.keyboard.type('24');
  await pressButton(page, 'Adaugă cardul');
  await expect(frontInput).toBeFocused();
  await page.keyboard.type('Derivata lui \\(x^2\\)');
  await expect(page.getByText('Previzualizare')).toBeVisible();
  await inspectScreen(page, 'packs-editor');

  await pressButton(page, 'Înapoi');
  await inspectScreen(page, 'packs-discard');
  await pressButton(page, /^Renunț$/);
  await expect(page.getByRole('button', { name: '2*3*4 24' })).toBeVisible();
  await pressButton(page, 'Înapoi');
  await expect(page.getByRole('button', { name: 'Formule, 1 card' })).toBeVisible();
  await inspectScreen(page, 'packs-list');
});

test('a renamed pack is deleted and restored', async ({ page }) => {
  const seedStore = (dispatch) =>
    dispatch(addCards({ title: 'Formule', source: 'user' }, buildCardContents(2)));
  await seedRecords(page, { subjects, seedStore });
  await page.goto('/flashcards');
  await pressButton(page, 'Formule, 2 carduri');
  await pressButton(page, 'Opțiunile pachetului');
  await page.getByRole('menuitem', { name: 'Redenumește' }).click();
  await page.getByRole('textbox', { name: 'Numele pachetului' }).fill('Derivate');
  await inspectScreen(page, 'packs-rename');
  await pressButton(page, 'Salvează');

  await pressButton(page, 'Opțiunile pachetului');
  await page.getByRole('menuitem', { name: 'Șterge pachetul' }).click();
  await inspectScreen(page, 'packs-delete');
  await pressButton(page, /^Șterge$/);
  await expect(page.getByText('Niciun pachet încă — creează unul')).toBeVisible();
  await pressButton(page, 'Anulează');

  await expect(page.getByRole('button', { name: 'Derivate, 2 carduri' })).toBeVisible();
});

test('a 20,000-card pack imports, scrolls, searches and reviews', async ({ page }) => {
  const bytes = await buildAnkiPackage({ notes: buildSampleNotes(20_000) });
  await openFlashcards(page);
  await pressButton(page, 'Importă din Anki');
  await pickFile(page, bytes);
  await pressButton(page, 'Importă 20.000 de carduri');
  const rows = page.getByRole('button', { name: /mitocondria/ });

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000_000);
    await expect(page.getByText('Ce rol are mitocondria? (4999)')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(50);

  await page.getByRole('textbox', { name: 'Caută în pachet' }).fill('respiratie 1234');
  await expect(rows).toHaveCount(1);
  await inspectScreen(page, 'packs-search');
  await page.getByRole('textbox', { name: 'Caută în pachet' }).fill('ribozom');
  await inspectScreen(page, 'packs-search-empty');
  await pressButton(page, 'Arată toate cardurile');

  await pressButton(page, 'Repetă pachetul');
  await pressButton(page, 'Arată răspunsul');
  await pressButton(page, /^Bine/);
  await expect(page.getByText(/^2 \/ \d+$/)).toBeVisible();
  await pressButton(page, 'Închide');
  await expect(page.getByText('19.999')).toBeVisible();
});

test('a missed exercise becomes a card', async ({ page }) => {
  const exercise = Object.values(biology.exercisesById).find(({ type }) => type === 'trueFalse');
  await seedRecords(page, {
    subjects,
    seedStore: (dispatch) =>
      dispatch(recordAttempt({ exerciseId: exercise.id, isCorrect: false, answerText: '' })),
  });
  await page.clock.setSystemTime('2027-06-01T12:00+03:00');
  await page.goto('/exercises/missed');
  await page.getByText(exercise.answer ? 'Fals' : 'Adevărat', { exact: true }).click();
  await inspectScreen(page, 'packs-feedback');

  await pressButton(page, 'Fă un card');
  await inspectScreen(page, 'packs-picker');
  await pressButton(page, 'Salvează');

  await expect(page.getByText('Am salvat 1 card în „Greșelile mele”')).toBeVisible();
});

test('a pack lists excerpts with typeset formulas, and a row opens its card', async ({ page }) => {
  const cards = [
    ['Soluțiile ecuației \\(ax^2+bx+c=0\\)', '\\[x_{1,2}=\\frac{-b\\pm\\sqrt{\\Delta}}{2a}\\]'],
    ['Ce este fotosinteza?', 'Sinteza substanțelor organice cu ajutorul luminii. '.repeat(4)],
  ].map(([front, back]) => ({ front, back, textFormat: 'plain' }));
  const seedStore = (dispatch) => dispatch(addCards({ title: 'Teză', source: 'user' }, cards));
  await seedRecords(page, { subjects, seedStore });
  await page.goto('/flashcards');

  await pressButton(page, 'Teză, 2 carduri');
  await expect(
    page.getByRole('button', { name: /^Soluțiile/ }).getByRole('img', { name: /x/ }),
  ).toHaveCount(2);
  await inspectScreen(page, 'packs-formulas');

  await pressButton(page, /^Soluțiile/);
  await expect(page.getByRole('textbox', { name: 'Față' })).toHaveValue(cards[0].front);
  await inspectScreen(page, 'packs-edit-card');
});
