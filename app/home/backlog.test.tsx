import { screen } from '@testing-library/react-native';

import { getLocalDayStart } from '@/domain/time/localDays';
import { saveDailyPlan } from '@/store/progress/dailyPlan';
import { createTestServices } from '@/test/createTestServices';
import { saveSchedules } from '@/test/flashcardFixtures';
import { answerExercises, BIOLOGY, CARD_IDS, EXERCISE_IDS } from '@/test/progressFixtures';
import { pressButton, renderApp } from '@/test/renderApp';

/** After the exam the plan has no steps, so each backlog gets 15 of the default 30 minutes. */
const PLAN_DAY_START_MS = Date.parse('2027-06-20T00:00');
const PLANNED_CARD_COUNT = 60;
const PLANNED_EXERCISE_COUNT = 10;

function renderBacklog(finishedWork = []) {
  const services = createTestServices();
  const seedStore = (dispatch) => {
    dispatch(saveSchedules(CARD_IDS.slice(0, 100)));
    dispatch(answerExercises(EXERCISE_IDS.slice(0, 100), false));
    services.clock.setNowMs(PLAN_DAY_START_MS);
    dispatch(saveDailyPlan(PLAN_DAY_START_MS));
    for (const thunk of finishedWork) dispatch(thunk);
  };
  return renderApp({ services, subjects: [BIOLOGY], seedStore });
}

it('states what is postponed', async () => {
  await renderBacklog();

  expect(await screen.findByText(/am amânat 40 de carduri și 90 de greșeli/)).toBeOnTheScreen();
});

it('reviews only the planned cards', async () => {
  await renderBacklog();

  await pressButton(/^60 de carduri de repetat/);

  expect(await screen.findByText(`1 / ${PLANNED_CARD_COUNT}`)).toBeOnTheScreen();
});

it('plays only the planned missed exercises', async () => {
  await renderBacklog();

  await pressButton(/^10 greșeli de reluat/);

  expect(await screen.findByText(`1 / ${PLANNED_EXERCISE_COUNT}`)).toBeOnTheScreen();
});

it('offers the postponed cards after the planned ones', async () => {
  const dueAt = getLocalDayStart(PLAN_DAY_START_MS, 1);
  await renderBacklog([saveSchedules(CARD_IDS.slice(0, PLANNED_CARD_COUNT), { dueAt })]);

  await pressButton(/Ai repetat cardurile de azi/);

  expect(await screen.findByText('1 / 40')).toBeOnTheScreen();
});

it('offers a set of postponed exercises after the planned ones', async () => {
  await renderBacklog([answerExercises(EXERCISE_IDS.slice(0, PLANNED_EXERCISE_COUNT), true)]);

  await pressButton(/Ai reluat greșelile de azi/);

  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});
