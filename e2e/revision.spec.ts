import { expect, test } from '@playwright/test';

import { saveSchedules } from '@/test/flashcardFixtures';
import { answerExercises, BIOLOGY, LESSONS } from '@/test/progressFixtures';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

const DOUBLE_TAP_GUARD_MS = 500;

test('a subject opens a revision of its cards', async ({ page }) => {
  const seedStore = (dispatch) =>
    dispatch(answerExercises(LESSONS[0].exerciseIds.slice(0, 3), false));
  await seedRecords(page, { subjects: [BIOLOGY], seedStore });
  await page.goto('/subjects');

  await pressButton(page, 'Recapitulare');
  await expect(page.getByText('Set mixt: 10 exerciții')).toBeVisible();
  await inspectScreen(page, 'revision');
  await pressButton(page, 'Parcurge cardurile');
  await pressButton(page, 'Arată răspunsul');

  await expect(page.getByRole('button', { name: 'Încă nu știu' })).toBeVisible();
  await inspectScreen(page, 'revision-card');
});

test('a card that falls due after the exam is revised once', async ({ page }) => {
  await page.clock.setSystemTime('2027-06-10T12:00+03:00');
  const dueAt = Date.parse('2027-07-01');
  const seedStore = (dispatch) => dispatch(saveSchedules([LESSONS[0].cardIds[0]], { dueAt }));
  await seedRecords(page, { subjects: [BIOLOGY], seedStore });
  await page.goto('/');

  await pressButton(page, '1 card de revăzut');
  await pressButton(page, 'Arată răspunsul');
  await page.getByRole('button', { name: /^Știu/ }).click({ delay: DOUBLE_TAP_GUARD_MS });
  await expect(page.getByText('Recapitulare încheiată!')).toBeVisible();
  await inspectScreen(page, 'revision-summary');
  await page.reload();

  await expect(page.getByText('Niciun card de revăzut')).toBeVisible();
  await inspectScreen(page, 'revision-empty');
});
