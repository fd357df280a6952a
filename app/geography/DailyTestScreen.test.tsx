import { screen } from '@testing-library/react-native';

import { listMapQuestions } from '@/services/geography/maps';
import { saveRecord } from '@/store/records/recordThunks';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';
import { createSignedInServices, SyncDevice } from '@/test/syncDevice';

const SUBJECTS = [{ id: 'geography', syllabusVariants: [] }];

/** Today's test asks for the first ten counties, of which the last is București. */
function seedNineAnswers(dispatch) {
  const exerciseIds = listMapQuestions('counties', 'name')
    .slice(0, 10)
    .map(({ id }) => id);
  const outcomesById = Object.fromEntries(exerciseIds.slice(0, 9).map((id) => [id, 'incorrect']));
  dispatch(
    saveRecord('dailyTestSessions', {
      id: '2027-02-15',
      startedAt: TEST_NOW_MS,
      exerciseIds,
      outcomesById,
    }),
  );
}

/** The test starts with a map question, in either mode. */
async function answerFirstQuestion() {
  await screen.findByTestId('map');
  if (screen.queryByText('Vezi lista')) await pressAfterGuard('Vezi lista');
  await pressAfterGuard(/^A, /);
}

it('shows no banner to a student without Geography', async () => {
  await renderApp({ subjects: [{ id: 'history', syllabusVariants: [] }] });
  await screen.findByText('Spor la învățat!');

  expect(screen.queryByText('Testul zilei')).toBeNull();
});

it('unlocks the banner when the clock reaches 06:00', async () => {
  const services = createTestServices();
  services.clock.setNowMs(new Date(2027, 1, 15, 5, 59).getTime());
  await renderApp({ subjects: SUBJECTS, services });
  await screen.findByText('Se deschide la 06:00');

  services.clock.setNowMs(new Date(2027, 1, 15, 6).getTime());

  expect(await screen.findByText('10 întrebări de geografie')).toBeOnTheScreen();
});

it('resumes at the next question after a restart', async () => {
  const services = await renderApp({ subjects: SUBJECTS, path: 'daily-test' });
  await answerFirstQuestion();

  await restartApp(services);
  await pressButton(/Ai răspuns la 1 din 10/);

  expect(await screen.findByText('2 / 10')).toBeOnTheScreen();
});

it('shows the progress made on another device', async () => {
  const phone = await new SyncDevice(createSignedInServices()).start();
  seedNineAnswers(phone.store.dispatch);
  await phone.runSync();

  const services = createSignedInServices(phone.services);
  await renderApp({ services, account: TEST_ACCOUNT, subjects: SUBJECTS });

  expect(await screen.findByText('Ai răspuns la 9 din 10')).toBeOnTheScreen();
});

it('shows the score on Home after the last question', async () => {
  await renderApp({ subjects: SUBJECTS, seedStore: seedNineAnswers, path: 'daily-test' });

  await pressAfterGuard(/București/);
  await pressAfterGuard('Continuă');
  await pressAfterGuard('Gata');

  expect(await screen.findByText('Scor: 1 din 10. Revino mâine!')).toBeOnTheScreen();
});

it('offers a new test on the next morning', async () => {
  const services = await renderApp({ subjects: SUBJECTS, seedStore: seedNineAnswers });
  await screen.findByText('Ai răspuns la 9 din 10');

  services.clock.setNowMs(new Date(2027, 1, 16, 7).getTime());

  expect(await screen.findByText('10 întrebări de geografie')).toBeOnTheScreen();
});
