import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getLocalDayStart } from '@/domain/time/localDays';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { selectActiveSchedules } from '@/store/flashcards/schedules';
import { updateProfile } from '@/store/profile/profile';
import { selectRecords } from '@/store/records/recordSelectors';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { CARD_IDS, PACK, saveSchedules, SUBJECTS } from '@/test/flashcardFixtures';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { rateCurrentCard } from '@/test/reviewActions';
import { startTestStore } from '@/test/startTestStore';

jest.mock('@/services/content/loadSubjectContent');

const REVEAL_LABEL = 'Arată răspunsul';
const UNDO_LABEL = 'Anulează ultimul răspuns';

beforeEach(() => {
  const cardsById = Object.fromEntries(
    CARD_IDS.map((id, index) => [
      id,
      { id, front: `Întrebarea ${index + 1}`, back: `Soluția ${index + 1}` },
    ]),
  );
  jest.mocked(loadSubjectContent).mockResolvedValue({ cardsById, figuresByPath: {} });
});

function renderDueCards(cardCount, path = 'review') {
  const seedStore = (dispatch) => dispatch(saveSchedules(CARD_IDS.slice(0, cardCount)));
  return renderApp({ subjects: SUBJECTS, seedStore, path });
}

function renderNewCards(newCardsPerDay) {
  const seedStore = (dispatch) => dispatch(updateProfile({ newCardsPerDay }));
  return renderApp({ subjects: SUBJECTS, seedStore, path: `review/${PACK.id}` });
}

async function readStoredSchedules(services) {
  const store = await startTestStore(services);
  return selectRecords(store.getState(), 'cardSchedules');
}

it('acceptance 5: Good on interval 4 and ease 2.5 is due in 10 days with ease 2.5', async () => {
  const services = await renderDueCards(1);

  await rateCurrentCard('Bine, 10 zile');

  expect(await readStoredSchedules(services)).toMatchObject([
    { intervalDays: 10, ease: 2.5, dueAt: new Date(2027, 1, 25).getTime() },
  ]);
});

it.each([
  ['Din nou, 1 zi', 1],
  ['Greu, 5 zile', 5],
  ['Ușor, 13 zile', 13],
])('saves the interval that "%s" previews', async (name, dayCount) => {
  const services = await renderDueCards(1);

  await rateCurrentCard(name);

  const dueAt = getLocalDayStart(TEST_NOW_MS, dayCount);
  expect(await readStoredSchedules(services)).toMatchObject([{ dueAt }]);
});

it('does not mount the back of the next card', async () => {
  await renderDueCards(2);

  await rateCurrentCard(/Bine/);

  expect(screen.getByText('Întrebarea 2')).toBeOnTheScreen();
  expect(screen.queryByText(/Soluția/, { includeHiddenElements: true })).toBeNull();
});

it('announces the revealed answer to screen readers', async () => {
  await renderDueCards(1);

  await pressAfterGuard(REVEAL_LABEL);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Soluția 1');
});

it('scans no schedules on a rating while Home and the tab are covered', async () => {
  await renderDueCards(2, '');
  await pressControl('tab', 'Carduri');
  await pressButton('Începe repetarea');
  await screen.findByText('Întrebarea 1');
  selectActiveSchedules.resetRecomputations();

  await rateCurrentCard(/Bine/);

  expect(selectActiveSchedules.recomputations()).toBe(0);
});

describe('a double tap', () => {
  it('on the reveal button rates nothing', async () => {
    const services = await renderNewCards(1);

    await pressAfterGuard(REVEAL_LABEL);
    await pressButton(/Bine/);

    expect(await readStoredSchedules(services)).toEqual([]);
  });

  it('on a rating does not reveal the next card', async () => {
    await renderDueCards(2);
    await pressAfterGuard(REVEAL_LABEL);

    await pressAfterGuard(/Bine/);
    await pressButton(REVEAL_LABEL);

    expect(screen.queryByText('Soluția 2')).toBeNull();
  });

  it('on the last rating does not close the summary', async () => {
    await renderDueCards(1);
    await pressAfterGuard(REVEAL_LABEL);

    await pressAfterGuard(/Bine/);
    await pressButton('Gata');

    expect(screen.getByText(/Ai parcurs 1 card\./)).toBeOnTheScreen();
  });
});

describe('a card rated Again', () => {
  it('returns with buttons that name no interval', async () => {
    await renderDueCards(1);

    await rateCurrentCard(/Din nou/);
    await pressAfterGuard(REVEAL_LABEL);

    expect(screen.getByText('Soluția 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /\d zi/ })).toBeNull();
  });

  it('changes its schedule only once', async () => {
    const services = await renderDueCards(1);
    await rateCurrentCard(/Din nou/);
    const expectedSchedules = await readStoredSchedules(services);

    await rateCurrentCard('Încă nu știu');
    await rateCurrentCard('Acum știu');

    expect(await readStoredSchedules(services)).toEqual(expectedSchedules);
  });
});

describe('undo', () => {
  it('returns to the front of each earlier card', async () => {
    await renderDueCards(3);
    await rateCurrentCard(/Bine/);
    await rateCurrentCard(/Din nou/);

    await pressAfterGuard(UNDO_LABEL);
    await pressAfterGuard(UNDO_LABEL);

    expect(screen.getByText('Întrebarea 1')).toBeOnTheScreen();
    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('restores the previous schedule from the summary', async () => {
    const services = await renderDueCards(1);
    const [schedule] = await readStoredSchedules(services);
    await rateCurrentCard(/Ușor/);

    await pressAfterGuard(UNDO_LABEL);

    const expectedSchedule = { ...schedule, updatedAt: expect.any(Number) };
    expect(await readStoredSchedules(services)).toEqual([expectedSchedule]);
  });

  it('deletes the first schedule of a new card', async () => {
    const services = await renderNewCards(2);
    await rateCurrentCard(/Bine/);

    await pressAfterGuard(UNDO_LABEL);

    expect(await readStoredSchedules(services)).toEqual([]);
  });

  it('of a repeat keeps the lapse', async () => {
    const services = await renderDueCards(1);
    await rateCurrentCard(/Din nou/);
    await rateCurrentCard('Acum știu');

    await pressAfterGuard(UNDO_LABEL);

    expect(await readStoredSchedules(services)).toMatchObject([{ lapseCount: 1 }]);
  });
});

it('continues with more new cards from the summary', async () => {
  await renderNewCards(1);
  await rateCurrentCard(/Bine/);

  await pressAfterGuard(/Încă \d+ carduri noi/);

  expect(await screen.findByText('Întrebarea 2')).toBeOnTheScreen();
});

it('offers more new cards in a pack that is opened past the daily limit', async () => {
  await renderNewCards(0);

  await pressAfterGuard(/Încă \d+ carduri noi/);

  expect(await screen.findByText('Întrebarea 1')).toBeOnTheScreen();
});

it('leads to the packs when no card is started', async () => {
  await renderDueCards(0);

  await pressButton('Vezi pachetele');

  expect(await screen.findByRole('button', { name: 'Deschide primul pachet' })).toBeOnTheScreen();
});

it('shows the not-found state for an unknown pack', async () => {
  await renderDueCards(0, 'review/unknown-pack');

  expect(await screen.findByRole('heading', { name: /găsit/ })).toBeOnTheScreen();
});

it('shows a skeleton while the cards load', async () => {
  jest.mocked(loadSubjectContent).mockReturnValue(new Promise(() => {}));

  await renderDueCards(1);

  expect(await screen.findByRole('progressbar', { busy: true })).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  jest.mocked(loadSubjectContent).mockRejectedValueOnce(new Error('Failed to load the bundle'));
  await renderDueCards(1);

  await pressButton(/ncearcă/);

  expect(await screen.findByText('Întrebarea 1')).toBeOnTheScreen();
});
