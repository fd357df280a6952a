import { sumBy } from '../numbers/sumBy';
import { getDaysUntilDue } from '../time/dueDays';
import type { PackProgress } from './packProgress';

/** The new cards that one request for more adds past the daily limit. */
export const EXTRA_NEW_CARD_LIMIT = 10;

export type PlannedPack = PackProgress & { newCount: number };

export type ReviewPlan = {
  status: 'due' | 'onlyNew' | 'done' | 'notStarted';
  /** The packs that contribute at least one card. */
  packs: PlannedPack[];
  dueCount: number;
  newCount: number;
  /** The new cards that a request for more would add after this review. */
  extraNewCount: number;
  /** The cards that have been reviewed at least once. */
  startedCount: number;
};

/** Allocates round-robin, so that a large pack cannot use the whole limit. */
function allocateNewCards(packs: readonly PackProgress[], newCardLimit: number): PlannedPack[] {
  const plannedPacks = packs.map((progress) => ({ ...progress, newCount: 0 }));
  let candidates = plannedPacks;
  let remainingCount = newCardLimit;
  while (remainingCount > 0 && candidates.length > 0) {
    candidates = candidates
      .filter(({ newCount, availableNewCount }) => newCount < availableNewCount)
      .slice(0, remainingCount);
    for (const candidate of candidates) candidate.newCount += 1;
    remainingCount -= candidates.length;
  }
  return plannedPacks;
}

function getStatus(counts: Omit<ReviewPlan, 'status' | 'packs'>): ReviewPlan['status'] {
  if (counts.dueCount > 0) return 'due';
  if (counts.newCount > 0) return 'onlyNew';
  return counts.startedCount > 0 || counts.extraNewCount > 0 ? 'done' : 'notStarted';
}

/** Plans every due card and up to `newCardLimit` new cards, without loading any card. */
export function planReview(packs: readonly PackProgress[], newCardLimit: number): ReviewPlan {
  const plannedPacks = allocateNewCards(packs, newCardLimit);
  const newCount = sumBy(plannedPacks, (pack) => pack.newCount);
  const unplannedNewCount = sumBy(packs, (pack) => pack.availableNewCount) - newCount;
  const counts = {
    dueCount: sumBy(packs, (pack) => pack.dueCount),
    newCount,
    extraNewCount: Math.min(unplannedNewCount, EXTRA_NEW_CARD_LIMIT),
    startedCount: sumBy(packs, (pack) => pack.schedules.length),
  };
  return {
    ...counts,
    status: getStatus(counts),
    packs: plannedPacks.filter((pack) => pack.dueCount + pack.newCount > 0),
  };
}

/** Returns the days until the earliest due day in `packs`, or null when no card has a schedule. */
export function getDaysUntilFirstDue(
  packs: readonly PackProgress[],
  todayStartMs: number,
): number | null {
  const schedules = packs.flatMap((pack) => pack.schedules);
  if (schedules.length === 0) return null;
  const firstDueAt = schedules.reduce((minimum, { dueAt }) => Math.min(minimum, dueAt), Infinity);
  return getDaysUntilDue(firstDueAt, todayStartMs);
}
