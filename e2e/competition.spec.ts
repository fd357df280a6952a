import { expect, type Page, test } from '@playwright/test';

import { createQuestion } from '@/domain/competition/quiz';
import { getCalendarWeek } from '@/domain/competition/weekCalendar';
import { deleteCompetitionEntries } from '@/functions/src/competition/entries';
import { loadQuiz } from '@/functions/src/competition/loadQuiz';
import { adminServices, createTestUser } from '@/test/emulator/testUsers';

import { submitSignInPage } from './support/accountActions';
import { openTab, pressButton } from './support/appActions';
import { pressDevMenuControl } from './support/devMenu';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';
import { abortRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';

const createdUids: string[] = [];

test.afterEach(async () => {
  await Promise.all(createdUids.map((uid) => deleteCompetitionEntries(uid, adminServices)));
});

async function openCompetition(page: Page) {
  await seedRecords(page, { subjects: [{ id: 'romanian', syllabusVariants: ['real'] }] });
  await page.goto('/');
  await openTab(page, 'Materii');
  await pressButton(page, /^Concursul săptămânii/);
  await expect(page.getByText('Pentru concurs ai nevoie de cont')).toBeVisible();
}

async function signInNewStudent(page: Page) {
  const user = await createTestUser();
  createdUids.push(user.uid);
  await pressButton(page, 'Intră în cont');
  await submitSignInPage(page, user);
  await expect(page.getByRole('button', { name: 'Începe concursul' })).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
}

/** Answers the first `mistakeCount` questions incorrectly, and stays on the last question. */
async function answerQuiz(page: Page, mistakeCount: number) {
  await pressButton(page, 'Începe concursul');
  const quiz = await loadQuiz(adminServices.firestore, getCalendarWeek(Date.now()));
  for (const [index, exercise] of quiz.entries()) {
    if (index > 0) await pressButton(page, 'Următoarea');
    const option = index < mistakeCount ? exercise.distractors[0]!.text : exercise.answer;
    const letter = 'ABCD'[createQuestion(exercise).options.indexOf(option)];
    await pressButton(page, new RegExp(`^${letter}, `));
  }
}

async function submitAnswers(page: Page, nickname: string) {
  await page.getByRole('textbox', { name: 'Poreclă' }).fill(nickname);
  await pressButton(page, 'Trimite răspunsurile');
}

test('two accounts compete and see the ranking', async ({ page, browser }) => {
  test.slow();
  await openCompetition(page);
  await signInNewStudent(page);
  await pressDevMenuControl(page, 'switch', 'Offline');
  await answerQuiz(page, 3);
  await inspectScreen(page, 'competition-question');
  await pressButton(page, 'Închide');
  await inspectScreen(page, 'competition-in-progress');
  await pressButton(page, 'Continuă concursul');
  await pressButton(page, /^Încheie$/);
  await submitAnswers(page, 'ana@example.com');
  await expect(page.getByText('Porecla nu poate semăna cu o adresă de e-mail.')).toBeVisible();
  await inspectScreen(page, 'competition-nickname');
  await submitAnswers(page, 'Sânziana');
  await expect(page.getByText(/^Nu ai internet/)).toBeVisible();
  await inspectScreen(page, 'competition-waiting');
  await pressDevMenuControl(page, 'switch', 'Offline');
  await expect(page.getByText('7 / 10')).toBeVisible(FUNCTION_WAIT_OPTIONS);

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openCompetition(secondPage);
  await signInNewStudent(secondPage);
  await answerQuiz(secondPage, 0);
  await pressButton(secondPage, /^Încheie$/);
  await submitAnswers(secondPage, 'Făt-Frumos');
  await expect(secondPage.getByLabel('Locul 1: Făt-Frumos (tu), 10 puncte')).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
  await expect(secondPage.getByLabel('Sânziana, 7 puncte')).toBeVisible();
  await secondContext.close();

  await pressButton(page, 'Actualizează clasamentul');
  await expect(page.getByLabel('Locul 1: Făt-Frumos, 10 puncte')).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
  await inspectScreen(page, 'competition-submitted');
  await page.getByText(/^La punctaj egal/).scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Sânziana (tu), 7 puncte')).toBeVisible();
  await inspectScreen(page, 'competition-ranking');
});

test('a student signs in and reads last week’s ranking and solutions', async ({ page }) => {
  test.slow();
  await openCompetition(page);
  await inspectScreen(page, 'competition-locked');
  await signInNewStudent(page);
  await inspectScreen(page, 'competition-not-started');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await page.getByRole('radio', { name: 'Săptămâna trecută' }).click();
  await expect(page.getByRole('heading', { name: 'Disponibil online' })).toBeVisible();
  await inspectScreen(page, 'competition-offline');

  await pressDevMenuControl(page, 'switch', 'Offline');
  await expect(page.getByText('Concurs încheiat')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'competition-closed-week');

  await pressButton(page, 'Vezi soluțiile');
  await expect(page.getByText('Explicație', { exact: true })).toBeVisible();
  await inspectScreen(page, 'competition-solution');

  await page.goto('/competition/quiz/2026-W01');
  await expect(page.getByText('Săptămâna s-a încheiat')).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'competition-quiz-ended');
});

test('the server refuses an obscene nickname that an older form accepted', async ({ page }) => {
  test.slow();
  await page.route('**/submitCompetitionAnswers', (route) =>
    route.continue({ postData: route.request().postData()?.replace('Otilia', 'Muie Bac') }),
  );
  await openCompetition(page);
  await signInNewStudent(page);
  await answerQuiz(page, 0);
  await pressButton(page, /^Încheie$/);

  await submitAnswers(page, 'Otilia');

  await expect(page.getByText(/^Porecla ta nu poate apărea/)).toBeVisible(FUNCTION_WAIT_OPTIONS);
  await inspectScreen(page, 'competition-refused');
});

test('a link to the quiz does not reopen finished answers', async ({ page }) => {
  test.slow();
  await abortRequests(page, '**/submitCompetitionAnswers');
  await openCompetition(page);
  await signInNewStudent(page);
  await answerQuiz(page, 10);
  const quizUrl = page.url();
  await pressButton(page, /^Încheie$/);
  await submitAnswers(page, 'Vitoria');
  await expect(page.getByText(/^Nu ai internet/)).toBeVisible();

  await page.goto(quizUrl);
  await expect(page.getByRole('heading', { name: 'Răspunsuri în așteptare' })).toBeVisible();
  await inspectScreen(page, 'competition-quiz-waiting');

  await page.unroute('**/submitCompetitionAnswers');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ești în clasament' })).toBeVisible(
    FUNCTION_WAIT_OPTIONS,
  );
  await inspectScreen(page, 'competition-quiz-submitted');
});
