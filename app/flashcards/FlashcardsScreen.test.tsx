import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/store/profile/profile';
import { CARD_IDS, PACK, saveSchedules, SUBJECTS } from '@/test/flashcardFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { rateCurrentCard } from '@/test/reviewActions';

const path = 'flashcards';
const seedDueCards = (dispatch) => dispatch(saveSchedules(CARD_IDS.slice(0, 2)));

it('shows the progress and due count of a pack', async () => {
  await renderApp({ subjects: SUBJECTS, seedStore: seedDueCards, path });

  const name = new RegExp(`Ai început 2 din ${CARD_IDS.length} .*2 de repetat`);
  expect(await screen.findByRole('button', { name })).toHaveTextContent(PACK.title, {
    exact: false,
  });
});

it('lowers the due count after a review is closed early', async () => {
  await renderApp({ subjects: SUBJECTS, seedStore: seedDueCards, path });

  await pressButton('Începe repetarea');
  await rateCurrentCard(/Bine/);
  await pressAfterGuard('Închide');

  expect(await screen.findByText('1 de repetat')).toBeOnTheScreen();
});

it('offers more new cards once the daily limit is reached', async () => {
  const seedStore = (dispatch) => dispatch(updateProfile({ newCardsPerDay: 1 }));
  await renderApp({ subjects: SUBJECTS, seedStore, path });
  await pressButton('Deschide primul pachet');
  await rateCurrentCard(/Bine/);
  await pressAfterGuard('Gata');

  await pressButton('Încă 10 carduri noi');

  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

it('filters the packs by subject', async () => {
  const subjects = [...SUBJECTS, { id: 'mathematics', syllabusVariants: ['m1'] }];
  await renderApp({ subjects, path });

  await pressControl('radio', 'Biologie');

  expect(screen.getByRole('heading', { name: 'Biologie' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Matematică' })).toBeNull();
});
