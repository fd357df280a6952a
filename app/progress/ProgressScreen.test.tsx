import { screen } from '@testing-library/react-native';

import { saveSchedules } from '@/test/flashcardFixtures';
import { answerExercises, BIOLOGY, LESSONS } from '@/test/progressFixtures';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { rateCurrentCard } from '@/test/reviewActions';

const subjects = [BIOLOGY];
const STUDIED_TODAY_LABEL = 'Luni, 15 februarie: ai învățat';
const recordIncorrectAttempts = (dispatch) =>
  dispatch(answerExercises(LESSONS[0].exerciseIds.slice(0, 3), false));

it('opens from Profile', async () => {
  await renderApp({ subjects, path: 'profile' });

  await pressButton(/Progresul tău/);

  expect(await screen.findByText('Februarie 2027')).toBeOnTheScreen();
});

it('marks a day with an answered exercise', async () => {
  await renderApp({ subjects, seedStore: recordIncorrectAttempts, path: 'progress' });

  expect(await screen.findByLabelText(STUDIED_TODAY_LABEL)).toBeOnTheScreen();
});

it('labels one study day in the singular', async () => {
  await renderApp({ subjects, seedStore: recordIncorrectAttempts, path: 'progress' });

  expect(await screen.findByText('Zi de studiu')).toBeOnTheScreen();
});

it('marks a day with only a card review', async () => {
  const seedStore = (dispatch) => dispatch(saveSchedules([LESSONS[0].cardIds[0]]));
  const services = await renderApp({ subjects, seedStore, path: 'review' });
  await rateCurrentCard(/^Bine/);

  await restartApp(services, 'progress');

  expect(await screen.findByLabelText(STUDIED_TODAY_LABEL)).toBeOnTheScreen();
});

it('links a weak chapter to a set of its exercises', async () => {
  await renderApp({ subjects, seedStore: recordIncorrectAttempts, path: 'progress' });

  await pressButton(/Corecte: 0 din 3 încercate/);

  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

it('keeps the chosen minutes a day after a restart', async () => {
  const services = await renderApp({ subjects, path: 'progress' });
  await pressControl('radio', '60 de minute');

  await restartApp(services, 'progress');

  expect(await screen.findByRole('radio', { name: '60 de minute' })).toBeChecked();
});
