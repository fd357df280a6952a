import { buildReviewQueue } from '@/domain/flashcards/buildReviewQueue';
import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import {
  EXTRA_NEW_CARD_LIMIT,
  getDaysUntilFirstDue,
  planReview,
} from '@/domain/flashcards/reviewPlan';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectPlannedNewCardLimit } from '@/store/progress/dailyPlan';
import { selectPlannedCardCount } from '@/store/progress/remainingWork';

import { loadPackCards, markPackOpened, selectPack } from './packs';
import { selectNewCardLimit, selectPackProgress } from './reviewPlan';

export type ReviewRequest = {
  /** Without it, the review covers all packs. */
  packId?: string;
  /** Replaces the daily limit on new cards with `EXTRA_NEW_CARD_LIMIT`, or with the daily plan's. */
  mode?: 'extra' | 'plan';
};

export type ReviewQueue = {
  cards: ReviewCard[];
  /** The packs left out because their cards failed to load. */
  failedPackCount: number;
  extraNewCount: number;
  daysUntilFirstDue: number | null;
};

function selectModeLimit(
  state: RootState,
  mode: ReviewRequest['mode'],
  todayStartMs: number,
): number {
  if (mode === 'extra') return EXTRA_NEW_CARD_LIMIT;
  if (mode === 'plan') return selectPlannedNewCardLimit(state, todayStartMs);
  return selectNewCardLimit(state, todayStartMs);
}

/**
 * Loads the cards of one review and marks its pack opened. Resolves to null for an unknown pack, and
 * rejects only when every planned pack fails to load.
 */
export function loadReviewQueue({
  packId,
  mode,
}: ReviewRequest): AppThunk<Promise<ReviewQueue | null>> {
  return async (dispatch, getState, { clock }) => {
    if (packId !== undefined) {
      const pack = selectPack(getState(), packId);
      if (!pack) return null;
      if (pack.source === 'bundled') dispatch(markPackOpened(packId));
    }

    const state = getState();
    const todayStartMs = getLocalDayStart(clock.getNowMs());
    const packs = selectPackProgress(state, todayStartMs).filter(
      ({ pack }) => packId === undefined || pack.id === packId,
    );
    const plan = planReview(packs, selectModeLimit(state, mode, todayStartMs));
    const results = await Promise.allSettled(
      plan.packs.map(async (plannedPack) => ({
        ...plannedPack,
        cards: await dispatch(loadPackCards(plannedPack.pack)),
      })),
    );
    const loadedPacks = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && loadedPacks.length === 0) throw failure.reason;

    const maxCardCount = mode === 'plan' ? selectPlannedCardCount(state, todayStartMs) : Infinity;
    return {
      cards: buildReviewQueue(loadedPacks, todayStartMs).slice(0, maxCardCount),
      failedPackCount: results.length - loadedPacks.length,
      extraNewCount: plan.extraNewCount,
      daysUntilFirstDue: getDaysUntilFirstDue(packs, todayStartMs),
    };
  };
}
