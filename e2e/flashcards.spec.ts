import { expect, type Page, test } from '@playwright/test';

import manifest from '@/generated/content/manifest.json';
import mathematics from '@/generated/content/mathematics.json';
import { updateProfile } from '@/store/profile/profile';
import { saveRecords } from '@/store/records/recordThunks';
import { buildScheduleFields } from '@/test/recordBuilders';

import { openTab, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { readRecords, seedRecords } from './support/seedRecords';

const NOW = '2027-02-15T12:00+02:00';
const DUE_SCHEDULE = {
  intervalDays: 4,
  ease: 2.5,
  dueAt: Date.parse('2027-02-15T00:00+02:00'),
  firstReviewedAt: Date.parse('2027-02-11T12:00+02:00'),
};

const biologyChapter = manifest.find(({ id }) => id === 'biology').chapters[0];
const biologyCardIds = biologyChapter.lessons.flatMap(({ cardIds }) => cardIds);

function getPackId(cardId: string) {
  return manifest
    .flatMap(({ chapters }) => chapters)
    .find(({ lessons }) => lessons.some(({ cardIds }) => cardIds.includes(cardId))).id;
}

async function seedDueCards(page: Page, cardIds: string[]) {
  const schedules = cardIds.map((id) =>
    buildScheduleFields({ ...DUE_SCHEDULE, id, packId: getPackId(id) }),
  );
  await seedRecords(page, {
    subjects: [
      { id: 'mathematics', syllabusVariants: ['m1'] },
      { id: 'biology', syllabusVariants: [] },
    ],
    seedStore: (dispatch) => dispatch(saveRecords('cardSchedules', schedules)),
  });
  await page.clock.setSystemTime(NOW);
}

test('acceptance 5: Good on interval 4 and ease 2.5 is due in 10 days with ease 2.5', async ({
  page,
}) => {
  await seedDueCards(page, biologyCardIds.slice(0, 1));
  await page.goto('/');
  await pressButton(page, '1 card de repetat');
  await pressButton(page, 'Arată răspunsul');

  await pressButton(page, 'Bine, 10 zile');

  await expect
    .poll(() => readRecords(page, 'cardSchedules'))
    .toMatchObject([{ ease: 2.5, intervalDays: 10, dueAt: Date.parse('2027-02-25T00:00+02:00') }]);
  await expect(page.getByRole('heading', { name: 'Bravo, ai terminat!' })).toBeVisible();
  await inspectScreen(page, 'flashcards-summary');
  await page.reload();
  await expect(page.getByText('Următoarea repetare este peste 10 zile.')).toBeVisible();
  await inspectScreen(page, 'flashcards-nothing-due');
});

test('a new student starts the first pack, and double taps rate one card', async ({ page }) => {
  await seedDueCards(page, []);
  await page.goto('/');
  await pressButton(page, 'Începe cu cardurile');
  await expect(page.getByText('Ține minte cu carduri')).toBeVisible();
  await inspectScreen(page, 'flashcards-not-started');
  await pressButton(page, 'Deschide primul pachet');
  const revealButton = page.getByRole('button', { name: 'Arată răspunsul' });

  await revealButton.dblclick({ position: { x: 40, y: 30 } });
  await page.getByRole('button', { name: 'Bine, 3 zile' }).dblclick();

  await inspectScreen(page, 'flashcards-front');
  await expect(revealButton).toBeVisible();
  expect(await readRecords(page, 'cardSchedules')).toMatchObject([{ intervalDays: 2.5 }]);
});

test('a card rated Again returns before the review ends', async ({ page }) => {
  await seedDueCards(page, biologyCardIds.slice(0, 2));
  await page.goto('/');
  await expect(page.getByText('2 carduri de repetat')).toBeVisible();
  await inspectScreen(page, 'flashcards-home');
  await openTab(page, 'Carduri');
  await page.getByRole('radio', { name: 'Biologie' }).click();
  await inspectScreen(page, 'flashcards-due');
  await pressButton(page, 'Începe repetarea');
  await pressButton(page, 'Arată răspunsul');
  await inspectScreen(page, 'flashcards-back');

  await pressButton(page, 'Din nou, 1 zi');
  await pressButton(page, 'Arată răspunsul');
  await pressButton(page, 'Ușor, 13 zile');
  await pressButton(page, 'Arată răspunsul');

  await inspectScreen(page, 'flashcards-repeat');
  await pressButton(page, 'Acum știu');
  await pressButton(page, 'Gata');
  await expect(page.getByRole('heading', { name: 'Gata pe azi!' })).toBeVisible();
  await inspectScreen(page, 'flashcards-done');
});

test('the longest formula card flips with motion and scrolls above its ratings', async ({
  page,
}) => {
  const [longestCard] = Object.values(mathematics.cardsById)
    .filter(({ back }) => back.startsWith('$'))
    .sort((first, second) => second.back.length - first.back.length);
  await seedDueCards(page, [longestCard.id]);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.setViewportSize({ width: 320, height: 320 });
  await page.goto('/review');

  await pressButton(page, 'Arată răspunsul');

  // Each face has the pack's label, and the front unmounts when the flip ends.
  const packLabel = page.getByText('Matematică · ').filter({ visible: true });
  await expect(packLabel).toHaveCount(1);
  await packLabel.hover();
  await page.mouse.wheel(0, 500);
  await expect(packLabel).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Ușor' })).toBeInViewport({ ratio: 1 });
  await inspectScreen(page, 'flashcards-formulas');
});

test('a review past the daily limit offers more new cards', async ({ page }) => {
  await seedRecords(page, {
    subjects: [{ id: 'biology', syllabusVariants: [] }],
    seedStore: (dispatch) => dispatch(updateProfile({ newCardsPerDay: 0 })),
  });

  await page.goto(`/review/${biologyChapter.id}`);

  await expect(page.getByText('Ai atins numărul de carduri noi pe azi.')).toBeVisible();
  await inspectScreen(page, 'flashcards-limit-reached');
});
