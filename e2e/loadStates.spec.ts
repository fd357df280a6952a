import { expect, type Locator, type Page, test } from '@playwright/test';

import { addCards } from '@/store/flashcards/cards';
import { saveRecord } from '@/store/records/recordThunks';
import { buildCardContents } from '@/test/flashcardBuilders';
import { answerExercises, BIOLOGY, CHAPTERS, EXERCISE_IDS, LESSONS } from '@/test/progressFixtures';
import { ATTEMPT_ID } from '@/test/simulationFixtures';

import { waitForSignIn } from './support/accountActions';
import { pressButton } from './support/appActions';
import { FUNCTION_WAIT_OPTIONS } from './support/functionWait';
import { inspectScreen } from './support/inspectScreen';
import {
  abortRequests,
  failRequests,
  FIRESTORE_URL_PATTERN,
  pauseRequests,
} from './support/requestFaults';
import { seedRecords } from './support/seedRecords';
import { stubSignIn } from './support/signInStubs';
import { injectReadFault } from './support/storageFaults';

/** The keys are the prefixes of the screenshots' names. */
type PathsByScreen = Record<string, string>;

// Only the web export has these files; Metro's development server names its bundles differently.
const CONTENT_CHUNK_PATTERN = '**/{biology,work-ion}-*.js';
const QUERY_FUNCTION_PATTERN = '**/{getCompetitionWeek,getEntitlement,getSimulation}';
const LAZY_KEY_PATTERN = 'records/(attempts|cards|notes)/|device/reminders';

const PACK_ID = 'own-pack';

const CONTENT_SCREENS: PathsByScreen = {
  lesson: `/lesson/${LESSONS[0].id}`,
  summary: `/summary/${CHAPTERS[0].id}`,
  exercises: `/exercises/lesson/${LESSONS[0].id}`,
  flashcards: `/review/${CHAPTERS[0].id}`,
  'revision-cards': `/card-revision/${CHAPTERS[0].id}`,
  search: '/search',
  'works-text': '/works/work-ion/text/study',
  'works-commentary': '/works/work-ion/audio',
};

const STORAGE_SCREENS: PathsByScreen = {
  notes: '/notes',
  packs: `/pack/${PACK_ID}`,
  progress: '/progress',
  reminders: '/reminders',
};

const SERVER_SCREENS: PathsByScreen = {
  'competition-week': '/competition',
  'competition-solutions': '/competition/solutions',
  'corrections-list': '/corrections',
  corrections: '/corrections/unknown',
  simulations: `/simulation/${ATTEMPT_ID}`,
};

const UNKNOWN_ID_SCREENS: PathsByScreen = {
  chapter: '/chapter/unknown',
  lesson: '/lesson/unknown',
  summary: '/summary/unknown',
  exercises: '/exercises/lesson/unknown',
  flashcards: '/review/unknown',
  packs: '/pack/unknown',
  notes: '/notes/unknown',
  revision: '/revision/unknown',
  'revision-cards': '/card-revision/unknown',
  works: '/works/unknown',
  competition: '/competition/quiz/unknown',
  corrections: '/corrections/unknown',
  simulations: `/simulation/${ATTEMPT_ID}`,
};

const STATE_LOCATORS = {
  loading: (page) => page.getByRole('progressbar', { name: 'Se încarcă' }),
  error: (page) => page.getByRole('heading', { name: 'Ceva nu a mers' }),
  offline: (page) => page.getByRole('heading', { name: 'Disponibil online' }),
  'not-found': (page) => page.getByRole('heading', { name: 'Nu am găsit pagina' }),
} satisfies Record<string, (page: Page) => Locator>;

/** Opens each of `screens` by its link, and asserts that it shows `state`. */
async function expectState(page: Page, screens: PathsByScreen, state: keyof typeof STATE_LOCATORS) {
  for (const [screenName, path] of Object.entries(screens)) {
    await page.goto(path, { waitUntil: 'domcontentloaded' });
    await expect(STATE_LOCATORS[state](page), path).toBeVisible(FUNCTION_WAIT_OPTIONS);
    await inspectScreen(page, `${screenName}-${state}`);
  }
}

async function signInNewStudent(page: Page) {
  await stubSignIn(page);
  await page.goto('/profile');
  await pressButton(page, 'Intră în cont');
  await waitForSignIn(page);
}

test.beforeEach(async ({ page }) => {
  test.slow();
  await seedRecords(page, {
    subjects: [BIOLOGY],
    seedStore: async (dispatch) => {
      dispatch(answerExercises(EXERCISE_IDS.slice(-1), true));
      dispatch(saveRecord('notes', { id: LESSONS[0].id, html: '<p>Celula</p>' }));
      dispatch(saveRecord('packs', { id: PACK_ID, title: 'Teză', source: 'user', createdAt: 1 }));
      await dispatch(addCards({ packId: PACK_ID }, buildCardContents(1)));
    },
  });
});

test('screens show a skeleton while their content loads', async ({ page }) => {
  await pauseRequests(page, CONTENT_CHUNK_PATTERN);

  await expectState(page, CONTENT_SCREENS, 'loading');
});

test('screens show an error when their content fails to load', async ({ page }) => {
  await abortRequests(page, CONTENT_CHUNK_PATTERN);

  await expectState(page, CONTENT_SCREENS, 'error');
});

test('screens show a skeleton while their records load', async ({ page }) => {
  await page.addInitScript(injectReadFault, { keyPattern: LAZY_KEY_PATTERN, outcome: 'pending' });

  await expectState(page, STORAGE_SCREENS, 'loading');
});

test('screens show an error when their records are unreadable', async ({ page }) => {
  await page.addInitScript(injectReadFault, { keyPattern: LAZY_KEY_PATTERN, outcome: 'failed' });

  await expectState(page, STORAGE_SCREENS, 'error');
});

test('screens show a skeleton until the server responds', async ({ page }) => {
  await pauseRequests(page, QUERY_FUNCTION_PATTERN);
  await pauseRequests(page, FIRESTORE_URL_PATTERN);
  await signInNewStudent(page);

  await expectState(page, { ...SERVER_SCREENS, subscription: '/premium' }, 'loading');
});

test('screens show an error when the server fails', async ({ page }) => {
  await failRequests(page, QUERY_FUNCTION_PATTERN);
  await failRequests(page, FIRESTORE_URL_PATTERN);
  await signInNewStudent(page);

  await expectState(page, SERVER_SCREENS, 'error');
});

test('screens show the offline state when the server is unreachable', async ({ page }) => {
  await abortRequests(page, QUERY_FUNCTION_PATTERN);
  await abortRequests(page, FIRESTORE_URL_PATTERN);
  await signInNewStudent(page);

  await expectState(page, SERVER_SCREENS, 'offline');
});

test('screens show the not-found state for an unknown id', async ({ page }) => {
  await signInNewStudent(page);

  await expectState(page, UNKNOWN_ID_SCREENS, 'not-found');
});
