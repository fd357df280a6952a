import { fireEvent, screen } from '@testing-library/react-native';

import { getLocalDayStart } from '@/domain/time/localDays';
import { addCards } from '@/store/flashcards/cards';
import { markPackOpened } from '@/store/flashcards/packs';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { buildCardContents } from '@/test/flashcardBuilders';
import { CARD_IDS, PACK, saveSchedules, SUBJECTS } from '@/test/flashcardFixtures';
import { pressButton, renderApp } from '@/test/renderApp';

const TOMORROW_START_MS = getLocalDayStart(TEST_NOW_MS, 1);
const saveCardDueTomorrow = () => saveSchedules([CARD_IDS[0]], { dueAt: TOMORROW_START_MS });

it.each([
  ['notStarted', saveSchedules([]), /Începe cu cardurile/],
  ['onlyNew', markPackOpened(PACK.id), /carduri noi/],
  ['due', saveSchedules(CARD_IDS.slice(0, 2)), /2 carduri de repetat/],
  ['done', saveCardDueTomorrow(), /Cardurile sunt la zi/],
])('shows the %s state', async (_status, thunk, name) => {
  await renderApp({ subjects: SUBJECTS, seedStore: (dispatch) => dispatch(thunk) });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('keeps the notStarted state after the first lesson unlocks cards', async () => {
  await renderApp({ subjects: SUBJECTS });

  await pressButton(/Biologie · lecție/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Am parcurs' }));
  await pressButton('Înapoi');

  expect(await screen.findByRole('button', { name: /Începe cu cardurile/ })).toBeOnTheScreen();
});

it('shows a card as due when midnight passes', async () => {
  const seedStore = (dispatch) => dispatch(saveCardDueTomorrow());
  const { clock } = await renderApp({ subjects: SUBJECTS, seedStore });
  await screen.findByText('Cardurile sunt la zi');

  clock.setNowMs(TOMORROW_START_MS);

  expect(await screen.findByText('1 card de repetat')).toBeOnTheScreen();
});

it('names the student’s own packs beside the subjects', async () => {
  await renderApp({
    subjects: SUBJECTS,
    seedStore: async (dispatch) => {
      dispatch(saveSchedules([CARD_IDS[0]]));
      await dispatch(addCards({ title: 'Date', source: 'user' }, buildCardContents(1)));
    },
  });

  expect(await screen.findByText(/^Pachetele mele, Biologie/)).toBeOnTheScreen();
});
