import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';
import { millisecondsInWeek } from 'date-fns/constants';

import { listPaperItems } from '@/domain/simulations/paper';
import { PAPERS } from '@/generated/server/papers';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';
import { gradeAnswers, PAPER_DURATION_MS, ROMANIAN_PAPER } from '@/test/simulationFixtures';

import { submitSignInPage } from './support/accountActions';
import { completeOnboarding, openTab, pressButton } from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';

const FIVE_MINUTES_SECONDS = 300;

const MATH_ITEMS = listPaperItems(PAPERS.find(({ id }) => id === 'm1-01')!.sections);
const NUMBER_ITEM = MATH_ITEMS.find(({ finalAnswer }) => finalAnswer?.kind === 'number')!;
const PROOF_ITEM = MATH_ITEMS.filter(({ finalAnswer }) => !finalAnswer).at(-1)!;
const CORRECT_ANSWER = NUMBER_ITEM.finalAnswer!.value;

async function openArchive(page: Page, subjectName: string, variantNames: string[] = []) {
  await completeOnboarding(page, [subjectName], variantNames);
  await openTab(page, 'Simulări');
}

async function seedRomanianScores(uid: string, scores: number[]) {
  const { attempt } = gradeAnswers(ROMANIAN_PAPER, []);
  for (const [index, scaleScore] of scores.entries()) {
    const id = randomUUID();
    const startedAt = Date.now() - (scores.length - index) * millisecondsInWeek;
    await adminServices.firestore
      .doc(`users/${uid}/simulationAttempts/${id}`)
      .set({ ...attempt, id, startedAt, scaleScore });
  }
}

async function startFirstPaper(page: Page, earlierRomanianScores: number[] = []) {
  const user = await createTestUser();
  await seedRomanianScores(user.uid, earlierRomanianScores);
  await pressButton(page, /^Începe: Simularea 1 /);
  await submitSignInPage(page, user);
  await expect(page.getByRole('button', { name: 'Predă lucrarea' })).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
  await expect(page.getByText('Ai intrat în cont.', { exact: true })).toBeHidden();
  return user;
}

/** The emulated server keeps the real time, so its attempt is moved into the past instead. */
async function passServerDeadline(uid: string) {
  const { docs } = await adminServices.firestore
    .collection(`users/${uid}/simulationAttempts`)
    .get();
  const deadlineAt = Date.now();
  await docs[0]!.ref.update({ startedAt: deadlineAt - PAPER_DURATION_MS, deadlineAt });
}

function passDeviceDeadline(page: Page) {
  return page.clock.setFixedTime(Date.now() + PAPER_DURATION_MS);
}

async function openItem(page: Page, label: string) {
  await pressButton(page, 'Toate exercițiile');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `Exercițiul ${label},` })
    .click();
}

async function answerNumberItem(page: Page) {
  await openItem(page, NUMBER_ITEM.label);
  await page.getByLabel('Răspuns final').fill(CORRECT_ANSWER);
}

async function readRemainingSeconds(page: Page) {
  const time = await page.getByRole('timer').innerText();
  return time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

test('acceptance 2: a guest who taps Start signs in, and the simulation starts', async ({
  page,
}) => {
  await openArchive(page, 'Matematică', ['M1']);
  await expect(page.getByText('Nicio simulare susținută')).toBeVisible();
  await inspectScreen(page, 'simulations-archive-empty');

  await startFirstPaper(page);

  await expect(page.getByRole('timer')).toHaveText(/2:5\d:\d\d/);
  await expect(page.getByRole('heading', { name: 'Exercițiul I.1' })).toBeVisible();
});

test('acceptance 3: after five minutes closed, the answers are intact and five minutes are gone', async ({
  page,
  context,
}) => {
  await openArchive(page, 'Matematică', ['M1']);
  await startFirstPaper(page);
  await answerNumberItem(page);
  await inspectScreen(page, 'simulations-runner');
  const closedAt = Date.now();
  const secondsBefore = await readRemainingSeconds(page);
  await page.close();

  await context.clock.setFixedTime(closedAt + FIVE_MINUTES_SECONDS * 1_000);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect(reopenedPage.getByRole('timer')).toBeVisible();
  await inspectScreen(reopenedPage, 'simulations-home');
  await pressButton(reopenedPage, /Simulare în desfășurare/);

  await expect(reopenedPage.getByLabel('Răspuns final')).toHaveValue(CORRECT_ANSWER);
  const elapsedSeconds = secondsBefore - (await readRemainingSeconds(reopenedPage));
  expect(elapsedSeconds).toBeCloseTo(FIVE_MINUTES_SECONDS, -1);
});

test('acceptance 4: at 0 the attempt is submitted, then graded with a score and a chapter chart', async ({
  page,
}) => {
  await openArchive(page, 'Matematică', ['M1']);
  const { uid } = await startFirstPaper(page);
  await answerNumberItem(page);
  await openItem(page, PROOF_ITEM.label);
  await page.getByLabel('Rezolvarea ta').fill('Am calculat integrala prin părți.');
  await inspectScreen(page, 'simulations-runner-proof');
  // Offline, the submitted state lasts until the test has seen it.
  await pressDevMenuControl(page, 'switch', 'Offline');

  await passServerDeadline(uid);
  await passDeviceDeadline(page);

  await expect(page.getByRole('heading', { name: 'Lucrare predată' })).toBeVisible();
  await inspectScreen(page, 'simulations-queued');
  await pressDevMenuControl(page, 'switch', 'Offline');
  await expect(page.getByLabel('Punctaj: 15 din 100')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await expect(page.getByRole('progressbar')).toHaveCount(4);
  await inspectScreen(page, 'simulations-result-provisional');
  await pressButton(page, `Exercițiul ${NUMBER_ITEM.label} Rezultat corect`);
  await expect(page.getByText('Răspuns model')).toBeVisible();
  await inspectScreen(page, 'simulations-solution');
});

test("a paper stays open when only the device's clock passes the deadline", async ({ page }) => {
  await openArchive(page, 'Matematică', ['M1']);
  await startFirstPaper(page);
  await answerNumberItem(page);

  await passDeviceDeadline(page);

  await expect(page.getByText(/Mai ai timp/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await expect(page.getByLabel('Răspuns final')).toHaveValue(CORRECT_ANSWER);
  await expect(page.getByRole('timer')).toHaveText(/2:5\d:\d\d/);
});

test('a paper that the student left is graded when its time ends', async ({ page }) => {
  await openArchive(page, 'Matematică', ['M1']);
  await startFirstPaper(page);
  await openItem(page, NUMBER_ITEM.label);
  await page.getByLabel('Răspuns final').fill('2027');
  await pressButton(page, /Adaugă rezolvarea/);
  await page.getByLabel('Rezolvarea ta').fill('Am aplicat formula din lecție.');
  await inspectScreen(page, 'simulations-runner-working');
  await pressButton(page, 'Toate exercițiile');
  await pressButton(page, 'Ieși din simulare');
  await inspectScreen(page, 'simulations-leave');
  await pressButton(page, 'Vreau să ies');
  await inspectScreen(page, 'simulations-archive-running');

  await pressDevMenuControl(page, 'radio', '+3 h');

  await page.getByRole('button', { name: /provizoriu/ }).click(FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Punctează-te după barem');
  await expect(page.getByText('Rezultatul tău nu este corect')).toBeVisible();
  await inspectScreen(page, 'simulations-solution-incorrect');
});

test('a Romanian paper is written, self-assessed and added to the archive', async ({ page }) => {
  await openArchive(page, 'Română');
  await startFirstPaper(page, [54, 67, 81]);
  await page.getByRole('button', { name: 'Citește textul', exact: true }).click();
  await inspectScreen(page, 'simulations-passage');
  await pressButton(page, 'Închide');
  await openItem(page, 'I.A.5');
  await page
    .getByLabel('Răspunsul tău')
    .fill('Textul prezintă o amintire din copilărie. '.repeat(6));
  await page.getByRole('checkbox', { name: 'Marchează de revăzut' }).click();
  await expect(page.getByText('36 de cuvinte')).toBeVisible();
  await inspectScreen(page, 'simulations-runner-romanian');
  await pressButton(page, 'Toate exercițiile');
  await inspectScreen(page, 'simulations-navigator');
  await pressButton(page, 'Închide');
  await pressButton(page, 'Predă lucrarea');
  await inspectScreen(page, 'simulations-submit');
  await pressButton(page, 'Predă acum');
  await expect(page.getByText('Mai ai 6 puncte de evaluat')).toBeVisible(FUNCTION_WAIT_OPTIONS);

  await pressButton(page, 'Punctează-te după barem');
  const progress = page.getByText(/^Cerința \d+ din \d+$/);
  await pressButton(page, 'La barem');
  await expect(progress).toBeInViewport();
  await inspectScreen(page, 'simulations-assessment');
  while (await progress.isVisible()) {
    await page.getByRole('radiogroup').last().getByRole('radio').first().click();
  }
  await pressButton(page, 'Vezi rezultatul');

  await expect(page.getByText('Nota 1,60 după barem')).toBeVisible();
  await inspectScreen(page, 'simulations-result');
  await pressButton(page, 'Înapoi');
  await expect(page.getByLabel('Punctajele tale în timp: 54, 67, 81, 16')).toBeVisible();
  await inspectScreen(page, 'simulations-archive');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await pressButton(page, /^Începe: Simularea 2 /);
  await expect(page.getByText('Disponibil online')).toBeVisible();
  await inspectScreen(page, 'simulations-start-offline');
});

test("past papers list a year's archives beside the ministry's page", async ({ page }) => {
  await openArchive(page, 'Istorie');
  await expect(page.getByText('Simulări la Română și Matematică')).toBeVisible();
  await inspectScreen(page, 'simulations-no-subject');

  await pressButton(page, /Subiecte din anii trecuți/);

  await expect(page.getByRole('link', { name: /Istorie.*Arhivă ZIP/ }).first()).toBeVisible();
  await expect(page.getByRole('link', { name: /Pagina ministerului/ }).first()).toBeVisible();
  await inspectScreen(page, 'past-papers');
});
