import type { CardSchedule } from '../records/cardScheduleSchema';
import type { SubjectId } from '../subjects/subjectIds';
import { isDue } from '../time/dueDays';
import type { PackOutline } from './flashcardTypes';

type ScheduleDates = Pick<CardSchedule, 'id' | 'dueAt' | 'lastReviewedAt'>;

export type PackProgress = {
  pack: PackOutline;
  isOpened: boolean;
  /** One per reviewed card. */
  schedules: readonly ScheduleDates[];
  dueCount: number;
  /** The unreviewed cards that can be introduced, before the daily limit applies. */
  availableNewCount: number;
};

function countUnreviewedCards(
  cardIds: readonly string[],
  schedules: readonly ScheduleDates[],
): number {
  const unreviewedIds = new Set(cardIds);
  for (const { id } of schedules) unreviewedIds.delete(id);
  return unreviewedIds.size;
}

export function calculatePackProgress(
  { pack, isOpened, schedules }: Pick<PackProgress, 'pack' | 'isOpened' | 'schedules'>,
  todayStartMs: number,
): PackProgress {
  return {
    pack,
    isOpened,
    schedules,
    dueCount: schedules.filter(({ dueAt }) => isDue(dueAt, todayStartMs)).length,
    availableNewCount: isOpened
      ? Math.max(0, pack.cardCount - schedules.length)
      : countUnreviewedCards(pack.coveredCardIds, schedules),
  };
}

/** Returns the distinct subjects of `packs`, in order of first appearance. */
export function listSubjectIds(packs: readonly PackProgress[]): SubjectId[] {
  return [...new Set(packs.flatMap(({ pack }) => pack.subjectId ?? []))];
}
