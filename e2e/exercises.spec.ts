import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import type { SubjectContent } from '../domain/content/contentTypes';
import type {
  Exercise,
  MatchingExercise,
  MultipleChoiceExercise,
  StructuredExercise,
} from '../domain/exercises/exerciseSchema';
import { shuffleOptions } from '../domain/exercises/shuffleOptions';
import { listWorkExerciseIds } from '../domain/works/workParts';
import { findWork } from '../services/works/workIndex';
import { recordAttempt } from '../store/exercises/attempts';
import { completeOnboarding, pressButton } from './support/appActions';
import { inspectScreen } from './support/inspectScreen';
import { seedRecords } from './support/seedRecords';

type InspectState = (state: string) => Promise<void>;

/** Returns the exercises of each lesson. */
function readLessonExercises(subjectId: string) {
  const content: SubjectContent = JSON.parse(
    readFileSync(`generated/content/${subjectId}.json`, 'utf8'),
  );
  const exercises = Object.values(content.exercisesById);
  return Object.keys(content.lessonsById).map((id) =>
    exercises.filter(({ lessonId }) => lessonId === id),
  );
}

function countTypes(exercises: Exercise[]) {
  return new Set(exercises.map(({ type }) => type)).size;
}

/** Of the multiple-choice items that open a lesson, returns the one with the longest explanation. */
function findOpeningQuestion() {
  return readLessonExercises('biology')
    .flatMap(([exercise]) => (exercise?.type === 'multipleChoice' ? exercise : []))
    .sort((first, second) => second.explanation.length - first.explanation.length)[0]!;
}

function getOptions(page: Page) {
  return page.getByRole('button', { name: /^[A-E], / });
}

function getOption(
  page: Page,
  exercise: MultipleChoiceExercise,
  isCorrect: boolean,
  attemptCount = 0,
) {
  const options = shuffleOptions([true, false, false, false], exercise.id, attemptCount);
  return getOptions(page).nth(options.indexOf(isCorrect));
}

async function openQuestion(page: Page) {
  const exercise = findOpeningQuestion();
  await completeOnboarding(page, ['Biologie']);
  await page.goto(`/exercises/lesson/${exercise.lessonId}`);
  return exercise;
}

async function answerBlanks(page: Page, inspectState: InspectState) {
  await inspectState('blank-open');
  await page.getByRole('textbox').first().fill('1001/');
  await pressButton(page, 'Verifică');
  await inspectState('blank-hint');
  await pressButton(page, 'Nu știu');
}

async function answerMatching(page: Page, { pairs }: MatchingExercise, inspectState: InspectState) {
  for (const letter of 'ABCDE'.slice(0, pairs.length)) {
    await pressButton(page, new RegExp(`^${letter}, `));
    await inspectState('matching-open');
  }
  await pressButton(page, 'Verifică');
}

async function answerStructured(
  page: Page,
  { rubric }: StructuredExercise,
  inspectState: InspectState,
) {
  await pressButton(page, 'Verifică');
  await inspectState('writing-empty');
  await page.getByRole('textbox', { name: 'Răspunsul tău' }).fill('Aplic definiția din lecție.');
  await inspectState('writing');
  await pressButton(page, 'Verifică');
  await inspectState('model-answer');
  await expect(page.getByRole('radiogroup')).toHaveCount(
    rubric.filter(({ minWordCount }) => !minWordCount).length,
  );
  for (const group of await page.getByRole('radiogroup').all()) {
    await group.getByRole('radio').first().click();
  }
  await inspectState('assessment');
  await pressButton(page, /^Confirmă/);
}

function answerExercise(page: Page, exercise: Exercise, inspectState: InspectState) {
  switch (exercise.type) {
    case 'multipleChoice':
      return getOption(page, exercise, exercise.difficulty > 1).click();
    case 'trueFalse':
      return pressButton(page, exercise.answer ? 'Adevărat' : 'Fals');
    case 'fillInBlank':
      return answerBlanks(page, inspectState);
    case 'matching':
      return answerMatching(page, exercise, inspectState);
    case 'structured':
      return answerStructured(page, exercise, inspectState);
  }
}

test('acceptance 6: a missed exercise returns after a day and leaves after three correct answers', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-02-15T12:00+02:00');
  const exercise = await openQuestion(page);
  await getOption(page, exercise, false).click();
  await expect(page.getByText('Exercițiul revine mâine')).toBeVisible();
  await pressButton(page, 'Închide');
  await expect(page.getByText('Nicio greșeală de reluat')).toBeVisible();

  for (const [index, date] of ['2027-02-16', '2027-02-19', '2027-02-26'].entries()) {
    await page.clock.setSystemTime(`${date}T12:00+02:00`);
    await pressButton(page, /1 greșeală de reluat/);
    await getOption(page, exercise, true, index + 1).click();
    await pressButton(page, /^Continuă$/);
    await pressButton(page, 'Gata');
  }

  await page.clock.setSystemTime('2027-04-01T12:00+03:00');
  await page.reload();
  await expect(page.getByText('Nicio greșeală de reluat')).toBeVisible();
  await page.goto('/exercises/missed');
  await expect(page.getByText('Nimic de reluat azi')).toBeVisible();
  await inspectScreen(page, 'exercises-empty');
});

test('feedback leaves the answer and the button visible on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openQuestion(page);

  await getOptions(page).last().click();

  await expect(page.getByRole('button', { name: /^Continuă$/ })).toBeInViewport({ ratio: 1 });
  await expect(getOptions(page).last()).toBeInViewport({ ratio: 1 });
});

test('a lesson plays through every exercise type to its summary', async ({ page }) => {
  const exercises = readLessonExercises('mathematics').sort(
    (first, second) => countTypes(second) - countTypes(first),
  )[0]!;
  const inspectedStates = new Set<string>();
  const inspectStateOnce: InspectState = async (state) => {
    if (!inspectedStates.has(state)) await inspectScreen(page, `exercises-${state}`);
    inspectedStates.add(state);
  };
  await completeOnboarding(page, ['Matematică'], ['M1']);
  await page.goto(`/exercises/lesson/${exercises[0]!.lessonId}`);

  for (const exercise of exercises) {
    await answerExercise(page, exercise, inspectStateOnce);
    await inspectStateOnce(`${exercise.type}-feedback`);
    await pressButton(page, /^Continuă$/);
  }

  await expect(page.getByText(`din ${exercises.length}`, { exact: true })).toBeVisible();
  await inspectStateOnce('summary');
});

test('a graded essay can be read again and continued', async ({ page }) => {
  const answerText = 'Romanul „Ion” are o structură circulară, deschisă și închisă de drum.';
  const [exerciseId] = listWorkExerciseIds(findWork('work-ion')!, 'workEssay');
  await seedRecords(page, {
    subjects: [{ id: 'romanian', syllabusVariants: ['real'] }],
    seedStore: (dispatch) =>
      dispatch(recordAttempt({ exerciseId, answerText, isCorrect: false, awardedPoints: 18 })),
  });
  await page.goto('/exercises/workEssay/work-ion');
  await page.getByText('Ce ai scris înainte').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'exercises-second-attempt');

  await pressButton(page, 'Ce ai scris înainte');
  await expect(page.getByText(answerText)).toBeVisible();
  await inspectScreen(page, 'exercises-earlier-answers');
  await pressButton(page, 'Pornește de la acest text');

  await expect(page.getByRole('textbox', { name: 'Răspunsul tău' })).toHaveValue(answerText);
});
