import { expect, type Page, test as baseTest } from '@playwright/test';

import type { Exercise } from '@/domain/exercises/exerciseSchema';
import biology from '@/generated/content/biology.json';
import { recordAttempt } from '@/store/exercises/attempts';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';

import { signInFromOnboarding, signInFromProfile } from './support/accountActions';
import { goOffline, openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

const subjects = [{ id: 'biology' as const, syllabusVariants: [] }];

/** Longer than the 5 s after which a tab that does not respond loses the data. */
const SLOW_WRITE_DURATION_MS = 7_000;

/** `page` is the first device. */
const test = baseTest.extend<{ secondDevice: Page }>({
  secondDevice: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

async function startAsGuest(page: Page) {
  await seedRecords(page, { subjects });
  await page.goto('/');
}

async function createPacks(page: Page, titles: string[]) {
  await openTab(page, 'Carduri');
  for (const title of titles) {
    await pressButton(page, 'Pachet nou');
    await page.getByRole('textbox', { name: 'Numele pachetului' }).fill(title);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Înapoi');
  }
}

async function expectPackCount(page: Page, expectedCount: number) {
  await openTab(page, 'Carduri');
  await expect(page.getByRole('button', { name: /^Pachetul \d/ })).toHaveCount(expectedCount);
}

async function syncFromProfile(page: Page) {
  await openTab(page, 'Profil');
  await pressButton(page, 'Sincronizează acum');
  await expect(page.getByText('Progresul tău e salvat în cont')).toBeVisible();
}

/** Holds a transaction open on idb-keyval's store. Resolves to a function that ends it. */
async function blockStorage(page: Page) {
  const blocker = await page.evaluateHandle(async () => {
    const state = { isBlocking: true };
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const store = request.result.transaction('keyval', 'readwrite').objectStore('keyval');
    const extendTransaction = () => {
      if (state.isBlocking) store.count().addEventListener('success', extendTransaction);
    };
    extendTransaction();
    return state;
  });
  return () => blocker.evaluate((state) => (state.isBlocking = false));
}

test('acceptance 9: a guest’s 3 packs are present after signing in on a second device', async ({
  page,
  secondDevice,
}) => {
  const user = await createTestUser();
  await startAsGuest(page);
  await createPacks(page, ['Pachetul 1', 'Pachetul 2', 'Pachetul 3']);
  await signInFromProfile(page, user);
  await expect(page.getByText('Progresul tău e salvat în cont')).toBeVisible();

  await signInFromOnboarding(secondDevice, user);

  await expectPackCount(secondDevice, 3);
  await inspectScreen(page, 'sync-synced');
});

test('an account with 3 packs and a guest with 2 end with 5 on both devices', async ({
  page,
  secondDevice,
}) => {
  const user = await createTestUser();
  await Promise.all([startAsGuest(page), startAsGuest(secondDevice)]);
  await signInFromProfile(page, user);
  await createPacks(page, ['Pachetul 1', 'Pachetul 2', 'Pachetul 3']);
  await syncFromProfile(page);
  await createPacks(secondDevice, ['Pachetul 4', 'Pachetul 5']);

  await signInFromProfile(secondDevice, user);
  await syncFromProfile(secondDevice);
  await syncFromProfile(page);

  await expectPackCount(page, 5);
  await expectPackCount(secondDevice, 5);
});

test('a draft written offline is kept when another device wrote a later one', async ({
  page,
  secondDevice,
}) => {
  const exercises = Object.values(biology.exercisesById) as Exercise[];
  const { id, lessonId } = exercises.find(({ type }) => type === 'structured')!;
  const otherExercises = exercises.filter(
    (other) => other.lessonId === lessonId && other.id !== id,
  );
  const exercisePath = `/exercises/lesson/${lessonId}`;
  const getAnswerBox = (device: Page) => device.getByRole('textbox', { name: 'Răspunsul tău' });
  const offlineText = 'Mitocondria produce energia celulei prin respirație aerobă.';
  const user = await createTestUser();
  await seedRecords(page, {
    subjects,
    seedStore: (dispatch) =>
      otherExercises.forEach(({ id: exerciseId }) =>
        dispatch(recordAttempt({ exerciseId, isCorrect: true, answerText: '' })),
      ),
  });
  await page.goto('/');
  await signInFromProfile(page, user);
  await syncFromProfile(page);
  await signInFromOnboarding(secondDevice, user);
  await syncFromProfile(secondDevice);

  await Promise.all([page.goto(exercisePath), secondDevice.goto(exercisePath)]);
  await goOffline(page);
  await getAnswerBox(page).fill(offlineText);
  await pressButton(page, 'Închide');
  await openTab(page, 'Profil');
  await pressButton(page, 'Sincronizează acum');
  await expect(page.getByText('Fără conexiune')).toBeVisible();
  await inspectScreen(page, 'sync-offline');
  await getAnswerBox(secondDevice).fill('Celula are membrană, citoplasmă și nucleu.');
  await pressButton(secondDevice, 'Închide');
  await syncFromProfile(secondDevice);

  await page.context().setOffline(false);
  await expect(page.getByText('Progresul tău e salvat în cont')).toBeVisible();
  await page.unrouteAll();
  await page.goto(exercisePath);
  await expect(getAnswerBox(page)).toHaveValue(/^Celula/);
  await inspectScreen(page, 'sync-conflict');
  await pressButton(page, /Mai ai o versiune/);
  await inspectScreen(page, 'sync-conflict-sheet');
  await pressButton(page, 'Șterge');
  await inspectScreen(page, 'sync-conflict-discard');
  await pressButton(page, 'Renunță');
  await pressButton(page, 'Folosește');

  await expect(getAnswerBox(page)).toHaveValue(offlineText);
});

test('a refusal keeps the changes and asks the student to sign in again', async ({ page }) => {
  const user = await createTestUser();
  await startAsGuest(page);
  await signInFromProfile(page, user);
  await syncFromProfile(page);
  await adminServices.firestore.doc(`deletedUsers/${user.uid}`).set({});

  await createPacks(page, ['Pachetul 1']);
  await openTab(page, 'Profil');
  await pressButton(page, 'Sincronizează acum');

  await expect(page.getByRole('button', { name: 'Intră din nou în cont' })).toBeVisible();
  await expect(page.getByText('1 modificare în așteptare')).toBeVisible();
  await inspectScreen(page, 'sync-refused');
});

test('two tabs take turns and keep each other’s work', async ({ page, context }) => {
  await startAsGuest(page);
  await createPacks(page, ['Pachetul 1']);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Înveți deja în altă filă')).toBeVisible();
  await inspectScreen(secondTab, 'sync-other-tab');

  await pressButton(secondTab, 'Continuă aici');
  await createPacks(secondTab, ['Pachetul 2']);
  await pressButton(page, 'Continuă aici');
  await createPacks(page, ['Pachetul 3']);
  await page.reload();

  await expectPackCount(page, 3);
  await expect(secondTab.getByText('Înveți deja în altă filă')).toBeVisible();
});

test('a tab that takes over waits for the other tab’s slow write', async ({ page, context }) => {
  await startAsGuest(page);
  await openTab(page, 'Profil');
  const secondTab = await context.newPage();
  await secondTab.goto('/profile');
  const unblockStorage = await blockStorage(page);
  await page.getByRole('radio', { name: 'Închisă' }).click();

  await pressButton(secondTab, 'Continuă aici');
  await secondTab.waitForTimeout(SLOW_WRITE_DURATION_MS);

  await expect(secondTab.getByText('Înveți deja în altă filă')).toBeVisible();
  await unblockStorage();
  await expect(secondTab.getByRole('radio', { name: 'Închisă' })).toBeChecked();
});
