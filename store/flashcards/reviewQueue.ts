import { buildReviewQueue } from '@/domain/flashcards/buildReviewQueue';
import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import {
  EXTRA_NEW_CARD_LIMIT,
  getDaysUntilFirstDue,
  planReview,
} from '@/domain/flashcards/reviewPlan';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { AppThunk } from '@/store/createAppStore';

import { loadPackCards, markPackOpened, selectPack } from './packs';
import { selectNewCardLimit, selectPackProgress } from './reviewPlan';

export type ReviewRequest = {
  /** Without it, the review covers all packs. */
  packId?: string;
  /** `extra` replaces the daily limit on new cards with `EXTRA_NEW_CARD_LIMIT`. */
  mode?: 'extra';
};

export type ReviewQueue = {
  cards: ReviewCard[];
  extraNewCount: number;
  daysUntilFirstDue: number | null;
};

/** Loads the cards of one review and marks its pack opened. Resolves to null for an unknown pack. */
export function loadReviewQueue({
  packId,
  mode,
}: ReviewRequest): AppThunk<Promise<ReviewQueue | null>> {
  return async (dispatch, getState, { clock }) => {
    if (packId !== undefined) {
      if (!selectPack(getState(), packId)) return null;
      dispatch(markPackOpened(packId));
    }

    const state = getState();
    const todayStartMs = getLocalDayStart(clock.getNowMs());
    const packs = selectPackProgress(state, todayStartMs).filter(
      ({ pack }) => packId === undefined || pack.id === packId,
    );
    const newCardLimit =
      mode === 'extra' ? EXTRA_NEW_CARD_LIMIT : selectNewCardLimit(state, todayStartMs);
    const plan = planReview(packs, newCardLimit);
    const loadedPacks = await Promise.all(
      plan.packs.map(async (plannedPack) => ({
        ...plannedPack,
        cards: await dispatch(loadPackCards(plannedPack.pack)),
      })),
    );

    return {
      cards: buildReviewQueue(loadedPacks, todayStartMs),
      extraNewCount: plan.extraNewCount,
      daysUntilFirstDue: getDaysUntilFirstDue(packs, todayStartMs),
    };
  };
}
