import { Query } from 'firebase-admin/firestore';

import { createTestServerServices } from '@/test/emulator/testServer';

import { getEntries } from './entries';
import { loadRanking } from './loadRanking';

const ENTRY_COUNT = 10_000;
const ENTRIES_PER_SCORE = 1_000;
const BATCH_SIZE = 500;

const { firestore } = createTestServerServices();
const entries = getEntries(firestore, '2027-W07');

function buildEntryAtRank(rank: number) {
  return {
    entryId: `entry-${rank}`,
    nickname: 'Elev',
    score: 10 - Math.floor((rank - 1) / ENTRIES_PER_SCORE),
    submittedAt: (rank - 1) % ENTRIES_PER_SCORE,
  };
}

beforeAll(async () => {
  for (let firstRank = 1; firstRank <= ENTRY_COUNT; firstRank += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let rank = firstRank; rank < firstRank + BATCH_SIZE; rank += 1) {
      const entry = buildEntryAtRank(rank);
      batch.set(entries.doc(entry.entryId), entry);
    }
    await batch.commit();
  }
});

afterEach(() => jest.restoreAllMocks());

it.each([1, 50, 51, 7_345, 10_000])('finds rank %i among 10,000 entries', async (rank) => {
  const ranking = await loadRanking(entries, buildEntryAtRank(rank));

  expect(ranking).toMatchObject({ ownEntry: { rank }, entryCount: ENTRY_COUNT });
});

it('fetches only the 50 documents that it lists', async () => {
  const getSpy = jest.spyOn(Query.prototype, 'get');

  await loadRanking(entries, buildEntryAtRank(7_345));

  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  expect(snapshots.map(({ size }) => size)).toEqual([50]);
});
