import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import samplePage from '@/dev/functions/samplePage.json';
import type { SubjectContent } from '@/domain/content/contentTypes';
import { saveRecord } from '@/store/records/recordThunks';
import { buildCorrection } from '@/test/correctionFixtures';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';

import { signInFromProfile } from './support/accountActions';
import { openTab, pressButton } from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';
import { failRequests, pauseRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';
import { buyPremium } from './support/subscriptionActions';

const PASTED_NOTES = 'Mitocondria produce energie.';
const SAMPLE_PHOTO = Buffer.from(samplePage.base64, 'base64');

const logic: SubjectContent = JSON.parse(readFileSync('generated/content/logic.json', 'utf8'));
const structuredExercise = Object.values(logic.exercisesById).find(
  (exercise) => exercise.type === 'structured',
)!;

/** Signs in a new student, whose open Logic session holds only `structuredExercise`. */
async function signInStudent(page: Page, { isPremium }: { isPremium: boolean }) {
  const { id, lessonId } = structuredExercise;
  const session = { id: `lesson:${lessonId}`, startedAt: 1, exerciseIds: [id], outcomesById: {} };
  await seedRecords(page, {
    subjects: [
      { id: 'romanian', syllabusVariants: ['real'] },
      { id: 'logic', syllabusVariants: [] },
    ],
    seedStore: (dispatch) => dispatch(saveRecord('exerciseSessions', session)),
  });
  await page.goto('/');
  const user = await createTestUser({ isPremium });
  await signInFromProfile(page, user);
  return user;
}

async function addPhotos(page: Page, fileNames: string[], buffer = SAMPLE_PHOTO) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Galerie');
  await (
    await fileChooser
  ).setFiles(fileNames.map((name) => ({ name, mimeType: 'image/jpeg', buffer })));
}

function getNotesField(page: Page) {
  return page.getByRole('textbox', { name: 'Notițele tale' });
}

async function pasteNotes(page: Page) {
  await expect(page.getByText('Premium este activ')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await openTab(page, 'Carduri');
  await pressButton(page, 'Carduri din notițe');
  await getNotesField(page).fill(PASTED_NOTES);
}

function getPointsBadges(page: Page) {
  return page.getByText(/^\d+ \/ \d+$/).filter({ visible: true });
}

test.beforeEach(() => test.slow());

test('acceptance 7: a free user meets the paywall, and the correction runs after a purchase', async ({
  page,
}) => {
  await signInStudent(page, { isPremium: false });
  await page.goto(`/exercises/lesson/${structuredExercise.lessonId}`);
  await page.getByRole('textbox', { name: 'Răspunsul tău' }).fill('Aplic definiția din lecție.');
  await page.getByRole('button', { name: 'Corectează' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'corrections-offer');

  await pressButton(page, 'Corectează');
  await buyPremium(page);

  await expect(page.getByText(/^Corectare automată/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await expect(getPointsBadges(page)).toHaveCount(structuredExercise.rubric.length + 1);
  await inspectScreen(page, 'corrections-typed-result');
});

test('acceptance 8: two photos give a transcript, requirement points and a tutor reply', async ({
  page,
}) => {
  await signInStudent(page, { isPremium: true });
  await page.goto('/exercises/workEssay/work-moara-cu-noroc');
  await expect(page.getByText(/^Puncte pe cerințe/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Fotografii');
  await expect(page.getByText('0 din 8 pagini')).toBeVisible();
  await inspectScreen(page, 'corrections-no-pages');
  await addPhotos(page, ['damaged.jpg'], Buffer.from('not an image'));
  await expect(page.getByText('O fotografie nu a fost adăugată')).toBeVisible();
  await inspectScreen(page, 'corrections-unreadable-photo');

  await addPhotos(page, ['page-1.jpg', 'page-2.jpg']);
  await expect(page.getByLabel('Transcrierea paginii 2')).toHaveValue(
    /Transcriere de probă/,
    FUNCTION_WAIT_OPTIONS,
  );
  await inspectScreen(page, 'corrections-transcripts');

  await pressButton(page, 'Corectează');
  await expect(page.getByRole('button', { name: /Vezi transcrierea/ })).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
  expect(await getPointsBadges(page).count()).toBeGreaterThan(1);
  await inspectScreen(page, 'corrections-result');

  await page.getByRole('textbox', { name: 'Scrie o întrebare' }).fill('Cum comentez o secvență?');
  await pressButton(page, 'Trimite întrebarea');
  await expect(page.getByText(/întrebarea nu a fost citită/)).toBeInViewport(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'corrections-tutor');

  await pressButton(page, /Vezi transcrierea/);
  await expect(page.getByRole('img', { name: 'Pagina 1' })).toBeVisible();
  await inspectScreen(page, 'corrections-answer');
});

test('a photo survives a failed upload and a reload, and its correction is listed', async ({
  page,
}) => {
  await signInStudent(page, { isPremium: true });
  await pressButton(page, /Corectările mele/);
  await expect(page.getByText('Nicio corectare încă')).toBeVisible();
  await inspectScreen(page, 'corrections-empty-list');

  await page.goto(`/exercises/lesson/${structuredExercise.lessonId}`);
  await expect(page.getByText(/^Puncte pe cerințe/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Fotografii');
  await pressDevMenuControl(page, 'switch', 'Upload failure');
  await addPhotos(page, ['page.jpg']);
  await expect(page.getByText('Pagina nu a fost citită')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Pagina nu a fost citită')).toBeVisible();
  await inspectScreen(page, 'corrections-upload-failure');
  await pressButton(page, 'Opțiuni pentru pagina 1');
  await page.getByRole('menuitem', { name: 'Șterge pagina' }).click();
  await inspectScreen(page, 'corrections-page-removal');
  await pressButton(page, 'Renunță');

  await pressButton(page, 'Încearcă din nou');
  await expect(page.getByLabel('Transcrierea paginii 1')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await page.route('**/correctAnswer', async (route) => {
    await inspectScreen(page, 'corrections-grading');
    await route.continue();
  });
  await pressButton(page, 'Corectează');
  await expect(page.getByText(/^Corectare automată/)).toBeVisible(FUNCTION_WAIT_OPTIONS);

  await page.goto('/corrections');
  await expect(getPointsBadges(page)).toHaveCount(1);
  await inspectScreen(page, 'corrections-list');
});

test('a failed correction and a failed question can be retried', async ({ page }) => {
  const { uid } = await signInStudent(page, { isPremium: true });
  const correction = buildCorrection({ exerciseId: structuredExercise.id, status: 'failed' });
  await adminServices.firestore.doc(`users/${uid}/corrections/${correction.id}`).set(correction);
  await expect(page.getByText('Premium este activ')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, /Corectările mele/);
  await pressButton(page, /De reluat/);
  await expect(page.getByText('Corectarea nu a reușit')).toBeVisible();
  await inspectScreen(page, 'corrections-failed');

  await pressButton(page, 'Încearcă din nou');
  await expect(page.getByText(/^Corectare automată/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await pressDevMenuControl(page, 'switch', 'Offline');
  await pressButton(page, 'De ce am pierdut puncte?');
  await expect(page.getByText('Tutorele nu a răspuns')).toBeInViewport();
  await inspectScreen(page, 'corrections-tutor-offline');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await pressButton(page, 'Încearcă din nou');
  await expect(page.getByText(/întrebarea nu a fost citită/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
});

test('pasted notes become a pack of the accepted cards', async ({ page }) => {
  await signInStudent(page, { isPremium: true });
  await pasteNotes(page);
  await inspectScreen(page, 'generation-notes');

  await pressButton(page, 'Generează carduri');
  await page.getByRole('button', { name: 'Elimină cardul 3' }).click(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Editează cardul 1');
  await inspectScreen(page, 'generation-drafts');
  await pressButton(page, 'Șterge toate cardurile');
  await inspectScreen(page, 'generation-discard');
  await pressButton(page, /^Renunță$/);
  await pressButton(page, 'Păstrează 2 carduri');
  await pressButton(page, 'Salvează');

  await expect(page.getByRole('button', { name: /\[Exemplu\]/ })).toHaveCount(2);
});

test('a failed card generation keeps the notes', async ({ page }) => {
  await failRequests(page, '**/generateCards');
  const resumeGeneration = await pauseRequests(page, '**/generateCards');
  await signInStudent(page, { isPremium: true });
  await pasteNotes(page);

  await pressButton(page, 'Generează carduri');
  await expect(getNotesField(page)).not.toBeEditable();
  await inspectScreen(page, 'generation-pending');
  resumeGeneration();

  await expect(page.getByText('Cardurile nu au fost generate')).toBeVisible();
  await expect(getNotesField(page)).toHaveValue(PASTED_NOTES);
  await inspectScreen(page, 'generation-failed');
});

test('the corrections screens ask a guest to sign in', async ({ page }) => {
  await seedRecords(page, { subjects: [{ id: 'logic', syllabusVariants: [] }] });

  await page.goto('/corrections');
  await expect(page.getByText('Corectările sunt în contul tău')).toBeVisible();
  await inspectScreen(page, 'corrections-list-signed-out');

  await page.goto('/corrections/unknown');
  await expect(page.getByText('Corectările sunt în contul tău')).toBeVisible();
  await inspectScreen(page, 'corrections-signed-out');
});

test("a correction replaces a simulation's self-assessment", async ({ page }) => {
  await signInStudent(page, { isPremium: true });
  await openTab(page, 'Simulări');
  await pressButton(page, /^Începe: Simularea 1 /);
  await page.getByLabel('Răspunsul tău').fill('Textul prezintă o amintire.', FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Predă lucrarea');
  await pressButton(page, 'Predă acum');
  await expect(page.getByText(/^Provizoriu · nota/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'corrections-simulation-link');

  await pressButton(page, /Corectează răspunsurile scrise/);
  await pressButton(page, /^Corectează$/);
  await expect(page.getByText(/^Corectare automată/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Înapoi');
  await expect(page.getByText('Ultima corectare')).toBeVisible();
  await expect(page.getByRole('button', { name: 'La barem' })).toBeHidden(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'corrections-simulation-item');
  await pressButton(page, 'Înapoi');

  await expect(page.getByText(/^Nota .* după barem$/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
});
