import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, restartApp } from '@/test/renderApp';
import {
  ATTEMPT_PATH,
  findScore,
  setIsOnline,
  startSimulation,
  submitPaper,
  typeAnswer,
} from '@/test/simulationActions';
import { ROMANIAN_PAPER } from '@/test/simulationFixtures';

async function submitEssay(wordCount: number) {
  const simulation = await startSimulation(ROMANIAN_PAPER);
  await typeAnswer('cuvânt '.repeat(wordCount), 'Răspunsul tău');
  await submitPaper();
  await findScore(10);
  return simulation;
}

it('marks the score as provisional and counts the open points', async () => {
  await submitEssay(50);

  expect(screen.getByText('Provizoriu · nota 1,00')).toBeOnTheScreen();
  expect(screen.getByText('Mai ai 10 puncte de evaluat')).toBeOnTheScreen();
});

it('omits the checked points when there are none', async () => {
  await submitEssay(50);

  expect(screen.queryByText('verificate')).toBeNull();
});

it('reveals one requirement at a time', async () => {
  await submitEssay(50);
  await pressButton('Punctează-te după barem');
  await screen.findByText('Cerința 1 din 2');
  expect(screen.queryByRole('radio', { name: '4 puncte' })).toBeNull();

  await pressControl('radio', '3 puncte: Parțial');

  expect(screen.getByRole('radio', { name: '4 puncte' })).toBeOnTheScreen();
});

it('keeps an offline self-assessment across a restart', async () => {
  const { services } = await submitEssay(10);
  await setIsOnline(services, false);
  await pressButton('Punctează-te după barem');
  await pressControl('radio', '6 puncte: Complet');

  await restartApp(services, ATTEMPT_PATH);

  expect(await screen.findByText('Nota 1,60 după barem')).toBeOnTheScreen();
});

it('sends an offline self-assessment after reconnecting', async () => {
  const { services, server } = await submitEssay(50);
  await setIsOnline(services, false);
  await pressButton('Punctează-te după barem');
  await pressControl('radio', '6 puncte: Complet');
  await pressControl('radio', '2 puncte');

  await setIsOnline(services, true);

  await waitFor(() => expect(server.snapshot?.attempt.scaleScore).toBe(18));
});

it('accepts the length of an answer on paper during self-assessment', async () => {
  await startSimulation(ROMANIAN_PAPER);
  fireEvent(screen.getByLabelText('Am scris pe hârtie'), 'valueChange', true);
  await submitPaper();
  await pressButton('Punctează-te după barem');

  await typeAnswer('60', 'Câte cuvinte ai scris?');
  await pressControl('radio', '6 puncte: Complet');
  await pressControl('radio', '4 puncte');
  await pressButton('Vezi rezultatul');

  expect(await findScore(20)).toBeOnTheScreen();
});

it('withdraws a step of a correct final answer', async () => {
  const { server } = await startSimulation();
  await typeAnswer('4');
  await submitPaper();
  await pressButton('Vezi rezolvările');
  const [firstStepZero] = await screen.findAllByRole('radio', { name: '0 puncte' });

  fireEvent.press(firstStepZero!);

  await waitFor(() => expect(server.snapshot?.attempt.scaleScore).toBe(13));
});

describe('the solution of an item with only a final answer', () => {
  async function openSolution(finalAnswer: string) {
    await startSimulation();
    await typeAnswer(finalAnswer);
    await submitPaper();
    await findScore(10);
    await pressButton(/^Exercițiul I\.1/);
    await screen.findByText('Răspuns model');
  }

  it('shows an unparseable answer once, as typed', async () => {
    await openSolution('patru sau cinci');

    expect(screen.getAllByText('patru sau cinci')).toHaveLength(1);
  });

  it('has no panel for the working', async () => {
    await openSolution('5');

    expect(screen.queryByText('Răspunsul tău')).toBeNull();
  });

  it('shows the key after a wrong answer', async () => {
    await openSolution('5');

    expect(screen.getByText('Răspunsul corect')).toBeOnTheScreen();
  });
});
