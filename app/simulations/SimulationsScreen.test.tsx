import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/createTestServices';
import { FakeSimulationServer } from '@/test/fakeSimulationServer';
import { pressButton, renderApp } from '@/test/renderApp';
import { mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';
import { ATTEMPT_PATH, renderSignedInApp } from '@/test/simulationActions';
import { gradeAnswers, MATH_PAPER } from '@/test/simulationFixtures';

const START_LABEL = 'Începe: Simularea 1 · M1';

function openArchiveAsGuest(services = createTestServices()) {
  return renderApp({
    services,
    subjects: [{ id: 'mathematics', syllabusVariants: ['m1'] }],
    path: 'simulations',
  });
}

it("lists the bundled papers of a guest's track offline", async () => {
  const services = createTestServices();
  services.networkMonitor.setIsOnline(false);

  await openArchiveAsGuest(services);

  expect(await screen.findByRole('button', { name: START_LABEL })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /M2|Română/ })).toBeNull();
});

it('says that no simulation was taken', async () => {
  await openArchiveAsGuest();

  expect(await screen.findByText('Nicio simulare susținută')).toBeOnTheScreen();
});

it('lists older attempts only on request', async () => {
  const services = createTestServices();
  const { attempt } = gradeAnswers(MATH_PAPER, []);
  for (const [index, scaleScore] of [40, 50, 60].entries()) {
    const id = `attempt-${index}`;
    const path = `users/${TEST_ACCOUNT.uid}/simulationAttempts/${id}`;
    services.remoteStore.documentsByPath.set(path, {
      ...attempt,
      id,
      startedAt: index,
      scaleScore,
    });
  }
  await renderSignedInApp(services, 'simulations?track=m1');
  await screen.findByText('60 / 100');
  expect(screen.queryByText('40 / 100')).toBeNull();

  await pressButton('Arată simulările mai vechi');

  expect(screen.getByText('40 / 100')).toBeOnTheScreen();
});

it('prefers the published catalogue', async () => {
  const services = createTestServices();
  const entry = { track: 'm1', paperNumber: 99, durationMinutes: 180 };
  services.remoteStore.documentsByPath.set('simulations/m1-99', entry);

  await openArchiveAsGuest(services);

  expect(await screen.findByText('Simularea 99')).toBeOnTheScreen();
});

it('explains that simulations need Romanian or Mathematics', async () => {
  await renderApp({ subjects: [{ id: 'history', syllabusVariants: [] }], path: 'simulations' });

  expect(await screen.findByText('Simulări la Română și Matematică')).toBeOnTheScreen();
});

it('signs a guest in and then starts the paper', async () => {
  const services = new FakeSimulationServer(MATH_PAPER).connectDevice(createTestServices());
  mockSignInPage(services);
  await openArchiveAsGuest(services);

  await pressButton(START_LABEL);

  expect(await screen.findByLabelText('Răspuns final', {}, { timeout: 60_000 })).toBeOnTheScreen();
});

it('says that starting needs a connection', async () => {
  await renderSignedInApp(createTestServices(), 'simulations?track=m1');

  await pressButton(START_LABEL);

  expect(await screen.findByText('Disponibil online')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown attempt', async () => {
  const services = new FakeSimulationServer(MATH_PAPER).connectDevice(createTestServices());

  await renderSignedInApp(services, ATTEMPT_PATH);

  expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
});
