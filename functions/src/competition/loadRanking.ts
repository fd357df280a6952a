import type { Query } from 'firebase-admin/firestore';

import {
  type CompetitionEntry,
  MAX_RANKING_ROW_COUNT,
  type RankedEntry,
  type Ranking,
} from '@/domain/competition/competitionContracts';

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

async function rankUnlistedEntry(entries: Query, entry: CompetitionEntry): Promise<RankedEntry> {
  const { score, submittedAt } = entry;
  const [higherScoreCount, earlierTieCount] = await Promise.all([
    countDocuments(entries.where('score', '>', score)),
    countDocuments(entries.where('score', '==', score).where('submittedAt', '<', submittedAt)),
  ]);
  // A listed entry with the same score and submittedAt is in neither count.
  const precedingCount = Math.max(higherScoreCount + earlierTieCount, MAX_RANKING_ROW_COUNT);
  return { ...entry, rank: precedingCount + 1 };
}

/** Reads at most `MAX_RANKING_ROW_COUNT` documents. Count queries supply the rest. */
export async function loadRanking(
  entries: Query<CompetitionEntry>,
  ownEntry: CompetitionEntry | undefined,
): Promise<Ranking> {
  const [topSnapshot, entryCount] = await Promise.all([
    entries.orderBy('score', 'desc').orderBy('submittedAt').limit(MAX_RANKING_ROW_COUNT).get(),
    countDocuments(entries),
  ]);
  const topEntries = topSnapshot.docs.map((entry, index) => ({ ...entry.data(), rank: index + 1 }));
  if (!ownEntry) return { topEntries, entryCount };

  const listedEntry = topEntries.find(({ entryId }) => entryId === ownEntry.entryId);
  return {
    topEntries,
    entryCount,
    ownEntry: listedEntry ?? (await rankUnlistedEntry(entries, ownEntry)),
  };
}
