import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/store/records/recordSelectors';
import { loadScopeCards } from '@/store/revision/revisionCards';
import { saveSchedules } from '@/test/flashcardFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { BIOLOGY, CHAPTERS, LESSONS } from '@/test/progressFixtures';
import { flushPromises, pressButton, renderApp } from '@/test/renderApp';
import { rateCurrentCard } from '@/test/reviewActions';
import { startTestStore } from '@/test/startTestStore';

const subjects = [BIOLOGY];
const [CARD_ID] = LESSONS[0].cardIds;

async function readSchedules(services) {
  await flushPromises();
  return selectRecords((await startTestStore(services)).getState(), 'cardSchedules');
}

it.each(['subjects', `chapter/${CHAPTERS[0].id}`])('starts a mixed set from %s', async (path) => {
  await renderApp({ subjects, path });

  await pressButton(/^Recapitulare/);
  await pressButton('Începe setul');

  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

it('neither changes nor creates a schedule', async () => {
  const seedStore = (dispatch) => dispatch(saveSchedules([CARD_ID]));
  const services = await renderApp({ subjects, seedStore, path: 'card-revision/biology' });
  const schedules = await readSchedules(services);

  await rateCurrentCard('Încă nu știu');
  await rateCurrentCard('Știu');

  expect(await readSchedules(services)).toEqual(schedules);
});

it('continues after the last known card', async () => {
  const services = await renderApp({ subjects, path: 'card-revision/biology' });

  await rateCurrentCard('Știu');

  const { dispatch } = await startTestStore(services);
  const [firstCard] = await dispatch(loadScopeCards('biology'));
  expect(firstCard.id).toBe(LESSONS[0].cardIds[1]);
});

it('removes a revised card from the plan of the final weeks', async () => {
  const seedStore = (dispatch) =>
    dispatch(saveSchedules([CARD_ID], { dueAt: Date.parse('2027-07-01') }));
  const { clock } = await renderApp({ subjects, seedStore });
  clock.setNowMs(Date.parse('2027-06-10T12:00'));

  await pressButton(/1 card de revăzut/);
  await rateCurrentCard('Știu');
  await pressAfterGuard('Gata');

  await screen.findByText('Planul de azi');
  expect(screen.queryByText('1 card de revăzut')).toBeNull();
});

it.each(['revision/unknown', 'card-revision/unknown', 'exercises/revision/unknown'])(
  'shows the not found state at %s',
  async (path) => {
    await renderApp({ subjects, path });

    expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
  },
);
