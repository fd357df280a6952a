import { expect, test } from '@playwright/test';

import { getLocalDayStart } from '@/domain/time/localDays';
import { saveDailyPlan } from '@/store/progress/dailyPlan';
import { saveRecords } from '@/store/records/recordThunks';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { saveSchedules } from '@/test/flashcardFixtures';
import {
  answerExercises,
  BIOLOGY,
  CARD_IDS,
  EXERCISE_IDS,
  finishLessons,
  LESSONS,
} from '@/test/progressFixtures';

import { pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

const ROMANIAN = { id: 'romanian', syllabusVariants: [] };

test('the plan of the last weeks lists the cards due after the exam and a simulation', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-06-10T12:00+03:00');
  await seedRecords(page, {
    subjects: [ROMANIAN, BIOLOGY],
    seedStore: (dispatch) => {
      dispatch(saveSchedules(LESSONS[0].cardIds));
      dispatch(saveSchedules(LESSONS[1].cardIds, { dueAt: Date.parse('2027-07-01') }));
      dispatch(answerExercises(LESSONS[2].exerciseIds.slice(0, 3), false));
    },
  });

  await page.goto('/');

  await expect(page.getByRole('button', { name: /de revăzut/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /E timpul pentru o simulare/ })).toBeVisible();
  await inspectScreen(page, 'home-plan');
  await page.getByRole('button', { name: 'Progresul tău' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-pace');
});

test('the plan fits the chosen minutes and states the backlog', async ({ page }) => {
  await page.clock.setSystemTime('2027-03-01T12:00+02:00');
  await seedRecords(page, {
    subjects: [BIOLOGY],
    seedStore: (dispatch) => {
      dispatch(saveSchedules(CARD_IDS));
      dispatch(answerExercises(EXERCISE_IDS, false));
    },
  });

  await page.goto('/');

  await expect(page.getByText('circa 30 de minute', { exact: true })).toBeVisible();
  await page.getByText(/am amânat/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-backlog');
});

test('Home has a state for a finished day', async ({ page }) => {
  await page.clock.setSystemTime(TEST_NOW_MS);
  await seedRecords(page, {
    subjects: [BIOLOGY],
    seedStore: (dispatch) => {
      dispatch(saveDailyPlan(getLocalDayStart(TEST_NOW_MS)));
      dispatch(finishLessons(LESSONS.slice(0, 3)));
    },
  });

  await page.goto('/');

  await expect(page.getByText('Ai terminat pe azi')).toBeVisible();
  await inspectScreen(page, 'home-day-finished');
});

test('the progress screen links a weak chapter to practice', async ({ page }) => {
  await page.clock.setSystemTime(TEST_NOW_MS);
  const reviewDays = ['01-28', '02-08', '02-13', '02-14'].map((day) => ({ id: `2027-${day}` }));
  await seedRecords(page, {
    subjects: [BIOLOGY],
    seedStore: (dispatch) => {
      dispatch(saveRecords('reviewDays', reviewDays));
      dispatch(finishLessons(LESSONS.slice(0, 1)));
      dispatch(answerExercises(LESSONS.at(-1).exerciseIds.slice(0, 3), false));
    },
  });
  await page.goto('/');

  await pressButton(page, 'Progresul tău');
  await expect(page.getByRole('img', { name: /ai învățat/ })).toHaveCount(4);
  await inspectScreen(page, 'progress');
  await page.getByText('Cât stăpânești din fiecare capitol').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'progress-mastery');
  await pressButton(page, /Corecte: 0 din 3 încercate/);

  await expect(page.getByText('1 / 10')).toBeVisible();
});

test('the progress screen has no study day before any work', async ({ page }) => {
  await page.clock.setSystemTime(TEST_NOW_MS);
  await seedRecords(page, { subjects: [ROMANIAN, BIOLOGY] });

  await page.goto('/progress');

  await expect(page.getByText('Februarie 2027')).toBeVisible();
  await expect(page.getByRole('img', { name: /ai învățat/ })).toHaveCount(0);
  await inspectScreen(page, 'progress-empty');
});
