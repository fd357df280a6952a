import { act, fireEvent, screen } from '@testing-library/react-native';

import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';

import { createTestServices, type TestServices } from './createTestServices';
import { FakeSimulationServer } from './fakeSimulationServer';
import { pressButton, renderApp } from './renderApp';
import { TEST_ACCOUNT } from './signInActions';
import { ATTEMPT_ID, MATH_PAPER } from './simulationFixtures';

export const ATTEMPT_PATH = `simulation/${ATTEMPT_ID}`;

/** Covers a tick of the clock on a busy machine. */
export const TICK_WAIT_OPTIONS = { timeout: 10_000 };

export function renderSignedInApp(services: TestServices, path: string) {
  return renderApp({
    services,
    path,
    account: TEST_ACCOUNT,
    subjects: [
      { id: 'romanian', syllabusVariants: ['real'] },
      { id: 'mathematics', syllabusVariants: ['m1'] },
    ],
  });
}

/** Starts the app signed in, and opens the runner of a new attempt at `paper`. */
export async function startSimulation(paper = MATH_PAPER, services = createTestServices()) {
  const server = new FakeSimulationServer(paper);
  await renderSignedInApp(server.connectDevice(services), `simulations?track=${paper.track}`);
  await pressButton(/^Începe: Simularea 1 /);
  await screen.findByRole('button', { name: 'Toate exercițiile' });
  return { services, server };
}

export async function typeAnswer(text: string, label = 'Răspuns final') {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitPaper() {
  await pressButton('Predă lucrarea');
  await pressButton('Predă acum');
}

export function findScore(scaleScore: number) {
  return screen.findByLabelText(`Punctaj: ${scaleScore} din 100`, {}, TICK_WAIT_OPTIONS);
}

export function setIsOnline({ networkMonitor }: TestServices, isOnline: boolean) {
  return act(async () => networkMonitor.setIsOnline(isOnline));
}

export function countSubmissions({ functionsClient }: TestServices) {
  return functionsClient.calls.filter(({ name }) => name === SUBMIT_SIMULATION.name).length;
}
