import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { EMULATOR_ENVIRONMENT, EMULATOR_PROJECT_ID } from '@/dev/emulatorConfig';
import { saveRecord } from '@/store/records/recordThunks';
import { adminServices, createTestUser, createUniqueEmail } from '@/test/emulator/testUsers';

import {
  fillCredentials,
  signInFromOnboarding,
  signInFromProfile,
  submitSignInPage,
  waitForSignIn,
} from './support/accountActions';
import {
  chooseSubjects,
  completeOnboarding,
  goOffline,
  openTab,
  pressButton,
} from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { inspectScreen } from './support/inspectScreen';
import { FIRESTORE_URL_PATTERN, pauseRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';

async function openSignInPage(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Am deja cont');
  await expect(page.getByRole('heading', { name: 'Intră în cont' })).toBeVisible();
}

async function startSignedIn(page: Page) {
  const user = await createTestUser({ isPremium: true });
  await completeOnboarding(page, ['Istorie']);
  await signInFromProfile(page, user);
  await expect(page.getByText('Sincronizat', { exact: true })).toBeVisible();
  return user;
}

test('a guest creates an account, signs out and gets the same subjects back', async ({ page }) => {
  const credentials = { email: createUniqueEmail(), password: 'parolă de test' };
  await completeOnboarding(page, ['Istorie']);
  await openTab(page, 'Profil');
  await inspectScreen(page, 'account-guest');

  await pressButton(page, 'Intră în cont');
  await pressButton(page, 'Cont nou');
  await fillCredentials(page, credentials);
  await inspectScreen(page, 'account-page-create');
  await pressButton(page, 'Creează contul');
  await waitForSignIn(page);
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Ai intrat în cont.')).toBeHidden();
  await inspectScreen(page, 'account-signed-in');

  await pressButton(page, /Ieși din cont/);
  await expect(page.getByRole('heading', { name: 'Ieși din cont?' })).toBeVisible();
  await inspectScreen(page, 'account-sign-out');
  await page.getByRole('button', { name: 'Ieși', exact: true }).click();
  await expect(page.getByText('Ai ieșit din cont.')).toBeVisible();
  await inspectScreen(page, 'account-onboarding');
  await pressButton(page, 'Am deja cont');
  await submitSignInPage(page, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
  await openTab(page, 'Profil');

  await expect(page.getByRole('button', { name: /Materiile mele/ })).toContainText('Istorie');
});

test('the student stays signed in after a restart without a connection', async ({ page }) => {
  const { email } = await startSignedIn(page);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('Fără conexiune')).toBeVisible();
});

test('a new account chooses its subjects after signing in from onboarding', async ({ page }) => {
  const resumeFirestore = await pauseRequests(page, FIRESTORE_URL_PATTERN);
  await signInFromOnboarding(page, await createTestUser());
  await expect(page.getByText('Îți aducem progresul…')).toBeVisible();
  await inspectScreen(page, 'account-first-sync');

  resumeFirestore();

  await expect(page.getByText('Contul nu are încă materii')).toBeVisible();
  await inspectScreen(page, 'account-onboarding-signed-in');
  await chooseSubjects(page, ['Istorie']);
});

test('the sign-in page names each mistake and keeps the typed address', async ({ page }) => {
  const { email } = await createTestUser();
  await openSignInPage(page);
  await inspectScreen(page, 'account-page-sign-in');

  await pressButton(page, 'Intră în cont');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/Scrie o adresă/);
  await inspectScreen(page, 'account-page-field-errors');
  await fillCredentials(page, { email, password: 'wrong password' });
  await pressButton(page, 'Intră în cont');

  await expect(page.getByRole('alert')).toContainText('E-mailul sau parola nu se potrivesc');
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
  await inspectScreen(page, 'account-page-error');
});

test('the sign-in page’s selected segment has the app’s colour', async ({ page }) => {
  await completeOnboarding(page, ['Istorie']);
  await openTab(page, 'Profil');
  await page.getByRole('radio', { name: 'Închisă' }).click();
  const expectedColor = await page
    .getByRole('radio', { name: 'Închisă', checked: true })
    .evaluate((segment) => getComputedStyle(segment).backgroundColor);

  await pressButton(page, 'Intră în cont');

  await expect(page.getByRole('button', { name: 'Am cont' })).toHaveCSS(
    'background-color',
    expectedColor,
  );
});

test('the sign-in page sends a password reset link', async ({ page, request }) => {
  const { email } = await createTestUser();
  await openSignInPage(page);

  await pressButton(page, 'Am uitat parola');
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Trimite linkul');

  await expect(page.getByRole('status')).toContainText('ți-am trimis linkul');
  await inspectScreen(page, 'account-page-reset');
  const response = await request.get(
    `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a cancelled sign-in returns to the same screen, in the same language', async ({ page }) => {
  await completeOnboarding(page, ['Istorie']);
  await openTab(page, 'Profil');
  await page.getByRole('radio', { name: 'English' }).click();
  await pressButton(page, 'Sign in');

  await page.getByRole('link', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'You did not sign in' })).toBeVisible();
  await expect(page).toHaveURL('/profile');
  await inspectScreen(page, 'account-cancelled');
});

test('a sign-in without a connection offers a retry', async ({ page }) => {
  await completeOnboarding(page, ['Istorie']);
  await openTab(page, 'Profil');
  await goOffline(page);

  await pressButton(page, 'Intră în cont');

  await expect(page.getByRole('heading', { name: 'Nu ne putem conecta' })).toBeVisible();
  await inspectScreen(page, 'account-unreachable');
});

test('sign-out warns about an offline change and an unsent question', async ({ page }) => {
  const tutorDraft = { id: 'correction', text: 'De ce?', unansweredQuestion: null };
  await seedRecords(page, {
    subjects: [{ id: 'history', syllabusVariants: [] }],
    seedStore: (dispatch) => dispatch(saveRecord('tutorDrafts', tutorDraft)),
  });
  await page.goto('/');
  await signInFromProfile(page, await createTestUser());
  await expect(page.getByText('Sincronizat', { exact: true })).toBeVisible();
  await pressDevMenuControl(page, 'switch', 'Offline');
  await page.getByRole('radio', { name: '10', exact: true }).click();

  await pressButton(page, /Ieși din cont/);

  await expect(page.getByText('O modificare nu a ajuns încă în cont')).toBeVisible();
  await expect(page.getByText('întrebările netrimise tutorelui')).toBeVisible();
  await inspectScreen(page, 'account-sign-out-warning');
});

test('the export downloads the device’s and the server’s data', async ({ page }) => {
  const { uid } = await startSignedIn(page);

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, /Exportă datele/);
  const download = await downloadEvent;

  await inspectScreen(page, 'account-data');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    records: { chosenSubjects: [{ id: 'history' }] },
    serverDocuments: { [`users/${uid}/entitlements/premium`]: { isPremium: true } },
  });
});

test('deleting the account removes the Auth user and the remote data', async ({ page }) => {
  const { uid } = await startSignedIn(page);
  await pressButton(page, /Șterge contul/);
  await expect(page.getByText('Ai intrat în cont.')).toBeHidden();
  await inspectScreen(page, 'account-deletion');

  await pressButton(page, 'Șterge contul meu');
  await inspectScreen(page, 'account-deletion-dialog');
  await pressButton(page, 'Da, șterge');

  await expect(page.getByRole('button', { name: 'Am deja cont' })).toBeVisible();
  expect((await adminServices.auth.getUsers([{ uid }])).users).toEqual([]);
  expect(await adminServices.firestore.doc(`users/${uid}`).listCollections()).toEqual([]);
});

test('a deletion without a connection says that it needs one', async ({ page }) => {
  await startSignedIn(page);
  await pressButton(page, /Șterge contul/);
  await pressButton(page, 'Șterge contul meu');
  await goOffline(page);

  await pressButton(page, 'Da, șterge');

  await expect(page.getByText('Ai nevoie de internet ca să ștergi contul')).toBeVisible();
  await inspectScreen(page, 'account-deletion-offline');
});

test('the deletion link asks a guest to sign in', async ({ page }) => {
  await page.goto('/delete-account');

  await expect(page.getByRole('button', { name: 'Intră în cont' })).toBeVisible();
  await inspectScreen(page, 'account-deletion-guest');
});

test('the privacy page opens from a link before onboarding', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'Datele tale sunt ale tale' })).toBeVisible();
  await inspectScreen(page, 'account-privacy');

  await pressButton(page, 'Înapoi');

  await expect(page.getByRole('button', { name: 'Am deja cont' })).toBeVisible();
});
