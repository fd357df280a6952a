import { isDue } from '../time/dueDays';
import type { ReviewCard } from './flashcardTypes';
import type { PlannedPack } from './reviewPlan';

type LoadedPack = PlannedPack & { cards: readonly ReviewCard[] };

function listDueCards(
  { cards, schedules }: LoadedPack,
  todayStartMs: number,
): { card: ReviewCard; dueAt: number }[] {
  const dueAtByCardId = new Map(schedules.map(({ id, dueAt }) => [id, dueAt]));
  return cards.flatMap((card) => {
    const dueAt = dueAtByCardId.get(card.id);
    return dueAt !== undefined && isDue(dueAt, todayStartMs) ? { card, dueAt } : [];
  });
}

function listNewCards({ pack, isOpened, cards, schedules, newCount }: LoadedPack): ReviewCard[] {
  const reviewedIds = new Set(schedules.map(({ id }) => id));
  const coveredIds = new Set(pack.coveredCardIds);
  return cards
    .filter(({ id }) => !reviewedIds.has(id) && (isOpened || coveredIds.has(id)))
    .slice(0, newCount);
}

/** Returns the due cards, the earliest due first, followed by the new cards in pack order. */
export function buildReviewQueue(packs: readonly LoadedPack[], todayStartMs: number): ReviewCard[] {
  const dueCards = packs
    .flatMap((pack) => listDueCards(pack, todayStartMs))
    .sort((first, second) => first.dueAt - second.dueAt)
    .map(({ card }) => card);
  return dueCards.concat(packs.flatMap(listNewCards));
}
