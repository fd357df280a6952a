import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { BackendError } from '@/domain/backend/BackendError';
import { PENDING_TIMEOUT_MS } from '@/domain/corrections/correction';
import { CORRECT_ANSWER } from '@/domain/corrections/correctionContracts';
import type { Correction } from '@/domain/corrections/correctionSchemas';
import { applyAssessment } from '@/domain/simulations/attemptTransitions';
import { WORK_OUTLINES } from '@/generated/works';
import {
  fillField,
  listCallInputs,
  mockCorrectionServer,
  renderStudentApp,
  storeCorrection,
  TUTOR_REPLY,
} from '@/test/correctionActions';
import { buildCorrection, SUBMISSION } from '@/test/correctionFixtures';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { pressButton, restartApp } from '@/test/renderApp';
import { findScore, setIsOnline, startSimulation, submitPaper } from '@/test/simulationActions';
import { ATTEMPT_ID, buildAssessment, ESSAY_ITEM, ROMANIAN_PAPER } from '@/test/simulationFixtures';
import { buyPremium, mockSubscription } from '@/test/subscriptionActions';

jest.mock('@/components/exercises/DoubleTapGuard', () => ({
  DoubleTapGuard: ({ children }: { children: unknown }) => children,
}));
jest.mock('@/components/ui/Button', () => ({
  Button: jest.fn(jest.requireActual('@/components/ui/Button').Button),
}));

const ESSAY_PATH = `exercises/workEssay/${WORK_OUTLINES[0]!.id}`;
const CORRECTION_PATH = `corrections/${SUBMISSION.id}`;
const COMMENT = 'Lipsește un pas.';

async function writeEssay(services = mockCorrectionServer(), options = {}) {
  await renderStudentApp({ services, path: ESSAY_PATH, ...options });
  await fillField('Răspunsul tău', 'Eseul meu.');
  return services;
}

async function writePremiumEssay() {
  const services = await writeEssay();
  await screen.findByText(/^Puncte pe cerințe/);
  return services;
}

function openCorrection(fields: Partial<Correction> = {}, services = mockCorrectionServer()) {
  storeCorrection(services, buildCorrection(fields));
  return renderStudentApp({ services, path: CORRECTION_PATH });
}

it.each([
  ['a free user', {}],
  ['a guest', { account: undefined }],
])('corrects the answer of %s after a purchase on the paywall', async (_name, options) => {
  const services = await writeEssay(mockCorrectionServer('free'), options);

  await pressButton('Corectează');
  await buyPremium();

  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
  expect(listCallInputs(services, CORRECT_ANSWER)).toMatchObject([{ answerText: 'Eseul meu.' }]);
});

it('sends the answer on a retry after being offline', async () => {
  const services = await writePremiumEssay();
  await setIsOnline(services, false);
  await pressButton('Corectează');
  await screen.findByText('Disponibil online');
  await setIsOnline(services, true);

  await pressButton('Încearcă din nou');

  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it('shows a correction whose response was lost', async () => {
  const services = await writePremiumEssay();
  services.functionsClient.setHandler(CORRECT_ANSWER, (submission) => {
    storeCorrection(services, buildCorrection(submission));
    throw new BackendError('offline');
  });

  await pressButton('Corectează');

  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it('links the exercise to a correction that finished while the app was closed', async () => {
  const services = await writePremiumEssay();
  services.functionsClient.setHandler(CORRECT_ANSWER, () => new Promise(() => {}));
  await pressButton('Corectează');
  await screen.findByText('Corectăm după barem');
  storeCorrection(services, buildCorrection(listCallInputs(services, CORRECT_ANSWER)[0]!));

  await restartApp(services, ESSAY_PATH);
  await pressButton(/Ultima corectare/);

  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it('names an expired subscription that the server reports', async () => {
  const services = mockSubscription('expired', await writePremiumEssay());
  services.functionsClient.setHandler(CORRECT_ANSWER, () => {
    throw new BackendError('refused', { refusalCode: 'premiumRequired' });
  });

  await pressButton('Corectează');

  expect(await screen.findByText(/Premium nu mai este activ/)).toBeOnTheScreen();
});

it.each([
  ['failed', TEST_NOW_MS],
  ['pending', TEST_NOW_MS - PENDING_TIMEOUT_MS],
] as const)('retries a correction left %s under the same id', async (status, startedAt) => {
  const services = await openCorrection({ status, startedAt });

  await pressButton('Încearcă din nou');

  await screen.findByText(COMMENT);
  expect(listCallInputs(services, CORRECT_ANSWER)).toMatchObject([SUBMISSION]);
});

it('opens a listed correction offline and after expiry', async () => {
  const services = mockCorrectionServer('expired');
  storeCorrection(services, buildCorrection());
  await renderStudentApp({ services, path: 'profile' });
  await pressButton(/Corectările mele/);
  await screen.findByText('Celula');
  await setIsOnline(services, false);

  await restartApp(services, 'corrections');
  await pressButton(/Celula/);

  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
});

it('shows a comment once when consecutive requirements share it', async () => {
  const items = ['Ortografia', 'Punctuația', 'Lizibilitatea'].map((requirement) => ({
    requirement,
    awardedPoints: 0,
    maxPoints: 2,
    comment: COMMENT,
  }));

  await openCorrection({ items });

  expect(await screen.findAllByText(COMMENT)).toHaveLength(1);
  expect(screen.getByText('La următoarele 3 cerințe')).toBeOnTheScreen();
});

it('renders no button of the screen or the offer again on a keystroke in an essay', async () => {
  await writePremiumEssay();
  jest.mocked(Button).mockClear();

  fireEvent.changeText(screen.getByLabelText('Răspunsul tău'), 'Eseul meu. A');

  expect(Button).not.toHaveBeenCalled();
});

it('shows the not-found state for an unknown id', async () => {
  await renderStudentApp({ services: mockCorrectionServer(), path: 'corrections/unknown' });

  expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
});

it("updates a simulation's score", async () => {
  const { services, server } = await startSimulation(ROMANIAN_PAPER, mockCorrectionServer());
  services.functionsClient.setHandler(CORRECT_ANSWER, (submission) => {
    const assessment = buildAssessment(ESSAY_ITEM, [6, 0], { source: 'correction' });
    server.snapshot = applyAssessment(server.snapshot!, ROMANIAN_PAPER.sections, assessment);
    server.snapshot.attempt.version += 1;
    const attemptPath = `users/ana/simulationAttempts/${ATTEMPT_ID}`;
    services.remoteStore.documentsByPath.set(attemptPath, server.snapshot.attempt);
    return storeCorrection(services, buildCorrection(submission));
  });
  await fillField('Răspunsul tău', 'Eseul meu.');
  await submitPaper();

  await pressButton(/Corectează răspunsurile scrise/);
  await pressButton('Corectează');
  await screen.findByText(COMMENT);
  await pressButton('Înapoi');
  await pressButton('Înapoi');

  expect(await findScore(16)).toBeOnTheScreen();
});

describe('the tutor', () => {
  async function sendQuestion(text: string) {
    await fillField('Scrie o întrebare', text);
    await pressButton('Trimite întrebarea');
  }

  it('replies to a starter question', async () => {
    await openCorrection();

    await pressButton('De ce am pierdut puncte?');

    expect(await screen.findByText(TUTOR_REPLY)).toBeOnTheScreen();
  });

  it('shows a question exactly as typed', async () => {
    await openCorrection();

    await sendQuestion('De ce <b>a*b*c</b> $x$?');

    await screen.findByText(TUTOR_REPLY);
    expect(screen.getByText('De ce <b>a*b*c</b> $x$?')).toBeOnTheScreen();
  });

  it('retries a failed question after a restart', async () => {
    const services = await openCorrection();
    await screen.findByText(COMMENT);
    await setIsOnline(services, false);
    await sendQuestion('De ce?');
    await screen.findByText('Tutorele nu a răspuns');
    await setIsOnline(services, true);
    await restartApp(services, CORRECTION_PATH);

    await pressButton('Încearcă din nou');

    expect(await screen.findByText(TUTOR_REPLY)).toBeOnTheScreen();
  });

  it('refuses 2,001 characters', async () => {
    await openCorrection();

    await fillField('Scrie o întrebare', 'a'.repeat(2_001));

    expect(screen.getByRole('button', { name: 'Trimite întrebarea' })).toBeDisabled();
  });

  it('sends the question of an expired user after a renewal', async () => {
    await openCorrection({}, mockCorrectionServer('expired'));
    await sendQuestion('De ce?');

    await buyPremium();

    expect(await screen.findByText(TUTOR_REPLY)).toBeOnTheScreen();
  });
});
