import { getLocalDayStart } from '@/domain/time/localDays';
import { updateProfile } from '@/store/profile/profile';
import { saveRecord } from '@/store/records/recordThunks';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { CARD_IDS, PACK, saveSchedules, SUBJECTS } from '@/test/flashcardFixtures';
import { startTestStore } from '@/test/startTestStore';

import { rateCard, revertRating } from './ratings';
import { loadReviewQueue } from './reviewQueue';

const PACK_REQUEST = { packId: PACK.id };

let services;
let dispatch;

beforeEach(async () => {
  services = createTestServices();
  ({ dispatch } = await startTestStore(services));
  dispatch(saveSubjectChoices(SUBJECTS));
  dispatch(updateProfile({ newCardsPerDay: CARD_IDS.length }));
});

async function loadCardIds(request = {}) {
  const { cards } = await dispatch(loadReviewQueue(request));
  return cards.map(({ id }) => id);
}

it('has no cards before a lesson is covered or a pack is opened', async () => {
  expect(await loadCardIds()).toEqual([]);
});

it('introduces only the cards of a covered lesson', async () => {
  const [, lesson] = PACK.lessons;

  dispatch(saveRecord('lessonProgress', { id: lesson.id, isCovered: true }));

  expect(await loadCardIds()).toEqual(lesson.cardIds);
});

it('adds the cards of an opened pack to the daily review', async () => {
  await loadCardIds(PACK_REQUEST);

  expect(await loadCardIds()).toEqual(CARD_IDS);
});

it('orders overdue, due and new cards in that sequence', async () => {
  dispatch(updateProfile({ newCardsPerDay: 1 }));
  dispatch(saveSchedules([CARD_IDS[1]]));
  dispatch(saveSchedules([CARD_IDS[2]], { dueAt: getLocalDayStart(TEST_NOW_MS, -3) }));

  expect(await loadCardIds(PACK_REQUEST)).toEqual([CARD_IDS[2], CARD_IDS[1], CARD_IDS[0]]);
});

it('omits a card that is due tomorrow', async () => {
  dispatch(saveSchedules([CARD_IDS[0]], { dueAt: getLocalDayStart(TEST_NOW_MS, 1) }));

  expect(await loadCardIds()).toEqual([]);
});

it('omits the due cards of a subject that is no longer chosen', async () => {
  dispatch(saveSchedules(CARD_IDS));

  dispatch(saveSubjectChoices([{ id: 'mathematics', syllabusVariants: ['m1'] }]));

  expect(await loadCardIds()).toEqual([]);
});

it('keeps a due card that has moved to another chapter', async () => {
  dispatch(saveSchedules([CARD_IDS[0]], { packId: 'removed-chapter' }));

  expect(await loadCardIds()).toEqual([CARD_IDS[0]]);
});

describe('when the daily limit of new cards is reached', () => {
  let scheduleChange;

  beforeEach(async () => {
    dispatch(updateProfile({ newCardsPerDay: 1 }));
    const { cards } = await dispatch(loadReviewQueue(PACK_REQUEST));
    scheduleChange = dispatch(rateCard(cards[0], 'good'));
  });

  it('introduces no further card', async () => {
    expect(await loadCardIds(PACK_REQUEST)).toEqual([]);
  });

  it('introduces 10 more cards in extra mode', async () => {
    expect(await loadCardIds({ mode: 'extra' })).toEqual(CARD_IDS.slice(1, 11));
  });

  it('resets the limit at local midnight', async () => {
    services.clock.setNowMs(getLocalDayStart(TEST_NOW_MS, 1));

    expect(await loadCardIds()).toEqual([CARD_IDS[1]]);
  });

  it('introduces the card again after its rating is reverted', async () => {
    dispatch(revertRating(scheduleChange));

    expect(await loadCardIds()).toEqual([CARD_IDS[0]]);
  });
});
