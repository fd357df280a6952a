import { expect, type Page, test } from '@playwright/test';

import { createAttempt } from '@/domain/simulations/attemptTransitions';
import { saveRecord } from '@/store/records/recordThunks';
import { ATTEMPT_ID, ROMANIAN_PAPER } from '@/test/simulationFixtures';

import { waitForSignIn } from './support/accountActions';
import { pressButton } from './support/appActions';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';
import { failRequests, pauseRequests } from './support/requestFaults';
import { seedRecords } from './support/seedRecords';
import { stubSignIn } from './support/signInStubs';

const subjects = [{ id: 'romanian', syllabusVariants: ['real'] }];

async function requestFirstPaper(page: Page) {
  await seedRecords(page, { subjects });
  await stubSignIn(page);
  await page.goto('/simulations');
  await pressButton(page, /^Începe: Simularea 1 /);
  await waitForSignIn(page);
}

test('a paper that the server fails to start offers a retry', async ({ page }) => {
  await failRequests(page, '**/startSimulation');

  await requestFirstPaper(page);

  await expect(page.getByText('Simularea nu a pornit')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reîncearcă' })).toBeVisible();
  await inspectScreen(page, 'simulations-start-failed');
});

test('a paper that the server fails to grade offers a retry', async ({ page }) => {
  await failRequests(page, '**/submitSimulation');
  const resumeSubmission = await pauseRequests(page, '**/submitSimulation');
  await requestFirstPaper(page);
  await page.getByLabel('Răspunsul tău').fill('Textul prezintă o amintire.', FUNCTION_WAIT_OPTIONS);
  await pressButton(page, 'Predă lucrarea');
  await pressButton(page, 'Predă acum');
  await expect(page.getByText('Îți verificăm răspunsurile după barem.')).toBeVisible();
  await inspectScreen(page, 'simulations-grading');

  resumeSubmission();

  await expect(page.getByText('Nu am putut calcula punctajul')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Încearcă din nou' })).toBeVisible();
  await inspectScreen(page, 'simulations-grading-failed');
});

test('an expired attempt leads back to the papers', async ({ page }) => {
  const { attempt } = createAttempt(ATTEMPT_ID, ROMANIAN_PAPER, 0);
  await seedRecords(page, {
    subjects,
    seedStore: (dispatch) =>
      dispatch(saveRecord('simulationAttempts', { ...attempt, state: 'expired' })),
  });
  await page.goto(`/simulation/${ATTEMPT_ID}`);
  await expect(page.getByText('Simularea a expirat')).toBeVisible();
  await inspectScreen(page, 'simulations-expired');

  await pressButton(page, 'Alege o simulare');

  await expect(page).toHaveURL('/simulations');
});

test("an attempt's link asks a signed-out student to sign in", async ({ page }) => {
  await seedRecords(page, { subjects });

  await page.goto(`/simulation/${ATTEMPT_ID}`);

  await expect(page.getByText('Intră în cont ca să continui')).toBeVisible();
  await inspectScreen(page, 'simulations-signed-out');
});
