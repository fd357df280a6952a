import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { BackendError } from '@/domain/backend/BackendError';
import {
  type CompetitionWeek,
  GET_COMPETITION_WEEK,
  SUBMIT_COMPETITION_ANSWERS,
} from '@/domain/competition/competitionContracts';
import { createQuestion, createSolution } from '@/domain/competition/quiz';
import { buildQuizExercise } from '@/test/competitionFixtures';
import { createTestServices, TEST_NOW_MS, type TestServices } from '@/test/createTestServices';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';

const SUBJECTS = [{ id: 'romanian', syllabusVariants: ['real'] }];
const QUIZ = ['q1', 'q2'].map(buildQuizExercise);
const ENTRY = { entryId: 'own', nickname: 'Otilia', score: 1, submittedAt: TEST_NOW_MS };
const WEEK: CompetitionWeek = {
  weekId: '2027-W07',
  firstDate: '2027-02-15',
  lastDate: '2027-02-21',
  remainingMs: 6 * millisecondsInDay,
  questions: QUIZ.map(createQuestion),
  solutions: [],
  ranking: { topEntries: [], entryCount: 0 },
};

let services: TestServices;

function mockWeek(overrides: Partial<CompetitionWeek> = {}) {
  services.functionsClient.setHandler(GET_COMPETITION_WEEK, () => ({ ...WEEK, ...overrides }));
}

function mockRefusal(refusalCode: string) {
  services.functionsClient.setHandler(SUBMIT_COMPETITION_ANSWERS, () => {
    throw new BackendError('refused', { refusalCode });
  });
}

beforeEach(() => {
  services = createTestServices();
  services.functionsClient.setHandler(SUBMIT_COMPETITION_ANSWERS, () => ENTRY);
  mockWeek();
});

function openCompetition(path = 'competition') {
  return renderApp({ services, subjects: SUBJECTS, account: TEST_ACCOUNT, path });
}

async function answerFirstQuestion() {
  await openCompetition();
  await pressButton('Începe concursul');
  await pressAfterGuard(/Eminescu/);
}

async function submitAnswers(nickname = 'Otilia') {
  await pressAfterGuard('Următoarea');
  await pressAfterGuard('Încheie');
  fireEvent.changeText(await screen.findByLabelText('Poreclă'), nickname);
  await pressButton('Trimite răspunsurile');
}

function setIsOnline(isOnline: boolean) {
  return act(async () => services.networkMonitor.setIsOnline(isOnline));
}

function listSubmittedInputs() {
  return services.functionsClient.calls
    .filter(({ name }) => name === SUBMIT_COMPETITION_ANSWERS.name)
    .map(({ input }) => input);
}

it('opens for a guest after sign-in', async () => {
  mockSignInPage(services);
  await renderApp({ services, subjects: SUBJECTS, path: 'competition' });

  await pressButton('Intră în cont');

  expect(await screen.findByRole('button', { name: 'Începe concursul' })).toBeOnTheScreen();
});

it('is available only online before the first fetch', async () => {
  services.networkMonitor.setIsOnline(false);

  await openCompetition();

  expect(await screen.findByText('Disponibil online')).toBeOnTheScreen();
});

it('stays open on a device whose clock is a month ahead', async () => {
  services.clock.setNowMs(TEST_NOW_MS + 30 * millisecondsInDay);

  await openCompetition();

  expect(await screen.findByText('Au mai rămas 6 zile')).toBeOnTheScreen();
});

it('names the unanswered question before submission', async () => {
  await answerFirstQuestion();
  await pressAfterGuard('Următoarea');

  await pressAfterGuard('Încheie');

  expect(await screen.findByText('Nu ai răspuns la întrebarea 2')).toBeOnTheScreen();
});

it('keeps a chosen option after an offline restart', async () => {
  await answerFirstQuestion();
  await setIsOnline(false);

  await restartApp(services, 'competition');
  await pressButton('Continuă concursul');
  await submitAnswers();
  await setIsOnline(true);

  await screen.findByText('1 / 2');
  expect(listSubmittedInputs()).toEqual([
    { weekId: WEEK.weekId, nickname: 'Otilia', answers: { q1: 'Eminescu' } },
  ]);
});

it.each([
  ['0722 123 456', /număr de telefon/],
  ['Muie Bac', /cuvânt vulgar/],
])('refuses the nickname %j without sending it', async (nickname, expectedMessage) => {
  await answerFirstQuestion();

  await submitAnswers(nickname);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listSubmittedInputs()).toEqual([]);
});

it('shows the own rank below the top entries after a submission', async () => {
  await answerFirstQuestion();
  const topEntries = [{ ...ENTRY, entryId: 'other', nickname: 'Felix', rank: 1 }];
  mockWeek({ ranking: { topEntries, ownEntry: { ...ENTRY, rank: 812 }, entryCount: 900 } });

  await submitAnswers();

  expect(await screen.findByLabelText('Locul 812: Otilia (tu), 1 punct')).toBeOnTheScreen();
});

it('keeps answers waiting to be sent after an offline restart', async () => {
  await answerFirstQuestion();
  await setIsOnline(false);
  await submitAnswers();

  await restartApp(services, 'competition');

  expect(await screen.findByText('Răspunsuri în așteptare')).toBeOnTheScreen();
});

it('says in the new week that queued answers arrived too late', async () => {
  await answerFirstQuestion();
  await setIsOnline(false);
  await submitAnswers();
  mockWeek({ weekId: '2027-W08' });
  mockRefusal('weekClosed');

  await setIsOnline(true);

  await screen.findByRole('button', { name: 'Începe concursul' });
  expect(screen.getByText('Răspunsurile au ajuns prea târziu')).toBeOnTheScreen();
});

it('offers the quiz again after a refusal for a corrected option', async () => {
  mockRefusal('unknownOption');
  await answerFirstQuestion();

  await submitAnswers();

  await screen.findByText('Răspunsurile nu au fost primite');
  expect(screen.getByRole('button', { name: 'Continuă concursul' })).toBeOnTheScreen();
});

it('asks for another nickname when the server refuses it', async () => {
  mockRefusal('invalidNickname');
  await answerFirstQuestion();

  await submitAnswers();

  expect(await screen.findByText(/Porecla ta nu poate apărea/)).toBeOnTheScreen();
});

it('ends an open quiz when its week closes', async () => {
  await answerFirstQuestion();
  mockWeek({ weekId: '2027-W08' });

  services.clock.setNowMs(TEST_NOW_MS + WEEK.remainingMs);

  expect(await screen.findByText('Săptămâna s-a încheiat')).toBeOnTheScreen();
});

it('explains a mistake from last week', async () => {
  await openCompetition();
  await screen.findByText('Intră în concurs');
  mockWeek({ remainingMs: 0, solutions: [createSolution(QUIZ[0], 'Blaga')] });

  await pressControl('radio', 'Săptămâna trecută');
  await pressButton('Vezi soluțiile');

  expect(await screen.findByText('Nu e Blaga.')).toBeOnTheScreen();
});

it('shows "not found" for an unknown weekId', async () => {
  await openCompetition('competition/quiz/unknown');

  expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
});
