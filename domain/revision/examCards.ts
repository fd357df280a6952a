import type { CardSchedule } from '../records/cardScheduleSchema';
import { getDaysUntilDue } from '../time/dueDays';
import { getLocalDayStart } from '../time/localDays';

const FINAL_WEEKS_DAY_COUNT = 21;

export function isInFinalWeeks({ daysLeft }: { daysLeft: number }): boolean {
  return daysLeft > 0 && daysLeft <= FINAL_WEEKS_DAY_COUNT;
}

type ExamCardsInput = {
  /** The schedules of the cards for one paper. */
  schedules: readonly Pick<CardSchedule, 'id' | 'dueAt' | 'lastReviewedAt'>[];
  revisedAtById: ReadonlyMap<string, number>;
  daysLeft: number;
  todayStartMs: number;
};

/**
 * Spreads the cards that fall due on or after the paper's day evenly over the days left, the least
 * recently reviewed first. Returns the ids of today's share that are not revised yet.
 */
export function listExamCardIds({
  schedules,
  revisedAtById,
  daysLeft,
  todayStartMs,
}: ExamCardsInput): string[] {
  if (!isInFinalWeeks({ daysLeft })) return [];
  const finalWeeksStartMs = getLocalDayStart(todayStartMs, daysLeft - FINAL_WEEKS_DAY_COUNT);
  const isRevisedSince = (id: string, instantMs: number): boolean =>
    (revisedAtById.get(id) ?? -Infinity) >= instantMs;

  // Cards revised today stay among the candidates, so that others do not replace them in the share.
  const candidates = schedules
    .filter(({ dueAt }) => getDaysUntilDue(dueAt, todayStartMs) >= daysLeft)
    .filter(({ lastReviewedAt }) => lastReviewedAt < todayStartMs)
    .filter(({ id }) => !isRevisedSince(id, finalWeeksStartMs) || isRevisedSince(id, todayStartMs))
    .sort(
      (first, second) =>
        first.lastReviewedAt - second.lastReviewedAt || (first.id < second.id ? -1 : 1),
    );
  return candidates
    .slice(0, Math.ceil(candidates.length / daysLeft))
    .map(({ id }) => id)
    .filter((id) => !isRevisedSince(id, todayStartMs));
}
