import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { SymbolRow } from '@/components/exercises/math/SymbolRow';
import { QuestionCard } from '@/components/simulations/QuestionCard';
import { BackendError } from '@/domain/backend/BackendError';
import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { pressButton, pressControl, restartApp } from '@/test/renderApp';
import {
  ATTEMPT_PATH,
  countSubmissions,
  findScore,
  setIsOnline,
  startSimulation,
  submitPaper,
  TICK_WAIT_OPTIONS,
  typeAnswer,
} from '@/test/simulationActions';
import { MATH_PAPER, PAPER_DURATION_MS, ROMANIAN_PAPER } from '@/test/simulationFixtures';

jest.mock('@/components/exercises/math/SymbolRow', () => ({
  SymbolRow: jest.fn(jest.requireActual('@/components/exercises/math/SymbolRow').SymbolRow),
}));
jest.mock('@/components/simulations/QuestionCard', () => ({
  QuestionCard: jest.fn(jest.requireActual('@/components/simulations/QuestionCard').QuestionCard),
}));

const DEADLINE_AT = TEST_NOW_MS + PAPER_DURATION_MS;

function findTimer(time: string) {
  return screen.findByRole('timer', { name: `Timp rămas: ${time}` }, TICK_WAIT_OPTIONS);
}

it('has the same answers and five fewer minutes after the app was closed for five', async () => {
  const { services } = await startSimulation();
  await typeAnswer('x = 4');

  services.clock.setNowMs(TEST_NOW_MS + 5 * millisecondsInMinute);
  await restartApp(services, ATTEMPT_PATH);

  expect(await screen.findByDisplayValue('x = 4')).toBeOnTheScreen();
  expect(await findTimer('2:55:00')).toBeOnTheScreen();
});

it('keeps an answer when the app is killed offline one second after typing', async () => {
  const { services } = await startSimulation(ROMANIAN_PAPER);
  await setIsOnline(services, false);
  await typeAnswer('Consider că lectura', 'Răspunsul tău');

  services.clock.setNowMs(TEST_NOW_MS + 1_000);
  await restartApp(services, ATTEMPT_PATH);

  expect(await screen.findByDisplayValue('Consider că lectura')).toBeOnTheScreen();
});

it('becomes submitted and then graded, with a chapter chart, when the timer reaches 0', async () => {
  const { services, server } = await startSimulation();
  await typeAnswer('4');
  await setIsOnline(services, false);

  server.nowMs = DEADLINE_AT;
  services.clock.setNowMs(server.nowMs);
  await screen.findByText('Lucrare predată', {}, TICK_WAIT_OPTIONS);
  await setIsOnline(services, true);

  expect(await findScore(15)).toBeOnTheScreen();
  expect(screen.getByText('5 / 10')).toBeOnTheScreen();
});

it('submits once when the deadline passes in the background, with the runner closed', async () => {
  const { services, server } = await startSimulation();
  await typeAnswer('4');
  await restartApp(services);

  server.nowMs = DEADLINE_AT + millisecondsInHour;
  services.clock.setNowMs(server.nowMs);

  await waitFor(() => expect(server.snapshot?.attempt.scaleScore).toBe(15), TICK_WAIT_OPTIONS);
  await restartApp(services);
  expect(countSubmissions(services)).toBe(1);
});

it('submits at start when the deadline passed while the app was closed', async () => {
  const { services, server } = await startSimulation();
  await typeAnswer('4');

  server.nowMs = DEADLINE_AT + millisecondsInDay;
  services.clock.setNowMs(server.nowMs);
  await restartApp(services, ATTEMPT_PATH);

  expect(await findScore(15)).toBeOnTheScreen();
});

describe("when only the device's clock passes the deadline", () => {
  async function reopenAfterClockJump() {
    const { services, server } = await startSimulation();
    await typeAnswer('4');
    await setIsOnline(services, false);
    services.clock.setNowMs(DEADLINE_AT + millisecondsInDay);
    await screen.findByText('Lucrare predată', {}, TICK_WAIT_OPTIONS);
    server.nowMs += millisecondsInHour;
    await setIsOnline(services, true);
    await screen.findByText(/Mai ai timp/, {}, TICK_WAIT_OPTIONS);
    return { services, server };
  }

  it("reopens the paper with its answers and the server's remaining time", async () => {
    await reopenAfterClockJump();

    expect(await findTimer('2:00:00')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('4')).toBeOnTheScreen();
  });

  it("grades a later edit at the server's deadline", async () => {
    const { services, server } = await reopenAfterClockJump();
    await typeAnswer('5');

    server.nowMs += 2 * millisecondsInHour;
    services.clock.setNowMs(services.clock.getNowMs() + 2 * millisecondsInHour);

    expect(await findScore(10)).toBeOnTheScreen();
  });
});

it('grades an offline submission after reconnecting the next day', async () => {
  const { services, server } = await startSimulation();
  await setIsOnline(services, false);
  await typeAnswer('4');
  await submitPaper();
  server.nowMs += millisecondsInDay;
  services.clock.setNowMs(server.nowMs);
  await restartApp(services, ATTEMPT_PATH);
  await screen.findByText(/când revine internetul/);

  await setIsOnline(services, true);

  expect(await findScore(15)).toBeOnTheScreen();
});

it('sends one submission on a double submit', async () => {
  const { services } = await startSimulation();
  await pressButton('Predă lucrarea');
  const button = screen.getByRole('button', { name: 'Predă acum' });

  fireEvent.press(button);
  fireEvent.press(button);

  await findScore(10);
  expect(countSubmissions(services)).toBe(1);
});

it.each([1, -1])('gives the full three hours to a clock that is %i h off', async (hourCount) => {
  const services = createTestServices();
  services.clock.setNowMs(TEST_NOW_MS + hourCount * millisecondsInHour);

  await startSimulation(MATH_PAPER, services);

  expect(await findTimer('3:00:00')).toBeOnTheScreen();
});

it('retries a failed grading', async () => {
  const { services, server } = await startSimulation();
  services.functionsClient.setHandler(SUBMIT_SIMULATION, () => {
    throw new BackendError('failed');
  });
  await submitPaper();
  await screen.findByText('Nu am putut calcula punctajul');
  server.connectDevice(services);

  await pressButton('Încearcă din nou');

  expect(await findScore(10)).toBeOnTheScreen();
});

it('counts the unanswered items before submitting', async () => {
  await startSimulation();
  await typeAnswer('4');

  await pressButton('Predă lucrarea');

  expect(screen.getByText('Mai ai 2 exerciții fără răspuns')).toBeOnTheScreen();
});

it('shows a bookmark in the item navigator', async () => {
  await startSimulation();
  await pressControl('checkbox', 'Marchează de revăzut');

  await pressButton('Toate exercițiile');

  expect(screen.getByLabelText('Exercițiul I.1, fără răspuns, de revăzut')).toBeOnTheScreen();
});

it('warns that the clock runs on before leaving', async () => {
  await startSimulation();
  await pressButton('Toate exercițiile');

  await pressButton('Ieși din simulare');

  expect(await screen.findByText('Ceasul merge mai departe')).toBeOnTheScreen();
});

it('refuses a final answer over 200 characters and keeps the previous one', async () => {
  await startSimulation();
  await typeAnswer('4');

  await typeAnswer('1'.repeat(201));

  expect(screen.getByText(/cel mult 200 de caractere/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4')).toBeOnTheScreen();
});

it('does not render the question again on a keystroke or a tick', async () => {
  const { services } = await startSimulation();
  jest.mocked(QuestionCard).mockClear();

  await typeAnswer('4');
  services.clock.setNowMs(TEST_NOW_MS + 1_000);
  await findTimer('2:59:59');

  expect(QuestionCard).not.toHaveBeenCalled();
});

it('does not render the final answer again on a keystroke in the working', async () => {
  await startSimulation();
  await pressButton(/Adaugă rezolvarea/);
  jest.mocked(SymbolRow).mockClear();

  await typeAnswer('Notez', 'Rezolvarea ta');

  expect(SymbolRow).not.toHaveBeenCalled();
});

it('resumes a running attempt from Home', async () => {
  const { services } = await startSimulation();
  await restartApp(services);

  await pressButton(/Simulare în desfășurare/);

  expect(await screen.findByLabelText('Răspuns final')).toBeOnTheScreen();
});
