import { getLocalDayStart } from '@/domain/time/localDays';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { selectScoreParts } from '@/store/progress/scoreParts';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord } from '@/store/records/recordThunks';
import { mergeIncomingRecords } from '@/store/sync/mergeIncomingRecords';
import { rebuildProjections } from '@/store/sync/rebuildProjections';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { buildCardContents } from '@/test/flashcardBuilders';
import { startTestStore } from '@/test/startTestStore';

import { addCards, deleteCard, saveCard } from './cards';
import { selectOwnPacks } from './ownPacks';
import { repairOwnPacks } from './packCreation';
import { rateCard } from './ratings';
import { selectDailyReviewPlan } from './reviewPlan';
import { loadReviewQueue } from './reviewQueue';

jest.useFakeTimers();

const NEW_PACK = { title: 'Formule', source: 'anki' };
const NEXT_MONTH_MS = getLocalDayStart(TEST_NOW_MS, 30);

let keyValueStore;
let dispatch;
let getState;

beforeEach(async () => {
  const services = createTestServices();
  ({ keyValueStore } = services);
  ({ dispatch, getState } = await startTestStore(services));
});

afterEach(() => jest.clearAllTimers());

async function restartStore() {
  keyValueStore = keyValueStore.clone();
  ({ dispatch, getState } = await startTestStore(createTestServices({ keyValueStore })));
  await dispatch(repairOwnPacks());
}

/** Creates a pack of three cards, rates the first and returns it. */
async function createReviewedCard() {
  await dispatch(addCards(NEW_PACK, buildCardContents(3)));
  const { cards } = await dispatch(loadReviewQueue({}));
  dispatch(rateCard(cards[0], 'good'));
  await dispatch(flushWrites());
  return cards[0];
}

const getPlan = () => selectDailyReviewPlan(getState(), NEXT_MONTH_MS);

it('counts due and new cards at start without loading their text', async () => {
  await createReviewedCard();

  await restartStore();

  expect(getPlan()).toMatchObject({ dueCount: 1, newCount: 2 });
  expect(selectRecords(getState(), 'cards')).toEqual([]);
});

it('counts a reviewed card in retention', async () => {
  await createReviewedCard();

  expect(selectScoreParts(getState(), getLocalDayStart(TEST_NOW_MS)).retention).toBe(1);
});

it('appends to a pack that is not loaded', async () => {
  const packId = await dispatch(addCards(NEW_PACK, buildCardContents(2)));

  await dispatch(addCards({ packId }, buildCardContents(3).slice(2)));

  expect((await dispatch(loadReviewQueue({ packId }))).cards).toMatchObject(buildCardContents(3));
});

it('leaves the pack record unchanged when a card is added', async () => {
  const { packId } = await createReviewedCard();
  const pack = selectRecord(getState(), 'packs', packId);

  await dispatch(addCards({ packId }, buildCardContents(1)));

  expect(selectRecord(getState(), 'packs', packId)).toBe(pack);
});

it('counts a card that another device added at the same position', async () => {
  const record = { ...(await createReviewedCard()), id: 'remote-card', isDirty: false };

  await dispatch(mergeIncomingRecords('cards', [{ record, isOwnUpload: false }]));
  await dispatch(rebuildProjections([{ collection: 'cards', records: [record] }]));

  expect(selectOwnPacks(getState())).toMatchObject([{ cardCount: 4 }]);
});

it('does not count a deleted card that is rated afterwards', async () => {
  const card = await createReviewedCard();

  dispatch(deleteCard(card));
  dispatch(rateCard(card, 'again'));

  expect(getPlan()).toMatchObject({ dueCount: 0, newCount: 2 });
});

it('restores the schedule with a deleted card', async () => {
  const card = await createReviewedCard();
  dispatch(deleteCard(card));

  dispatch(saveCard(card));

  expect(getPlan()).toMatchObject({ dueCount: 1, newCount: 2 });
});

it('does not count a deleted pack that is reviewed afterwards', async () => {
  const card = await createReviewedCard();

  dispatch(deleteRecord('packs', card.packId));
  dispatch(rateCard(card, 'again'));

  expect(getPlan()).toMatchObject({ dueCount: 0, newCount: 0 });
});

it('reviews the other packs when one fails to load', async () => {
  const failingPackId = await dispatch(addCards(NEW_PACK, buildCardContents(1)));
  const packId = await dispatch(addCards(NEW_PACK, buildCardContents(1)));
  await dispatch(flushWrites());
  await restartStore();
  keyValueStore.unreadableKeys.add(keyValueStore.findKeys(`records/cards/${failingPackId}`)[0]);

  const queue = await dispatch(loadReviewQueue({}));

  expect(queue).toMatchObject({ cards: [{ packId }], failedPackCount: 1 });
});

describe('a new pack leaves nothing behind', () => {
  const contents = buildCardContents(2_000);

  function expectNoPack() {
    expect(selectOwnPacks(getState())).toEqual([]);
    expect(keyValueStore.findKeys('records/cards/')).toEqual([]);
  }

  it('when the storage is full', async () => {
    keyValueStore.capacityBytes = 150_000;

    await expect(dispatch(addCards(NEW_PACK, contents))).rejects.toThrow('full');

    expectNoPack();
  });

  it('when it is cancelled', async () => {
    const options = { signal: AbortSignal.abort() };

    await expect(dispatch(addCards(NEW_PACK, contents, options))).rejects.toThrow('aborted');

    expectNoPack();
  });

  it('when the process ends during the write', async () => {
    keyValueStore.remainingWriteCount = 10;
    await expect(dispatch(addCards(NEW_PACK, contents))).rejects.toThrow();

    await restartStore();

    expectNoPack();
  });
});
