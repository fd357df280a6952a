import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { NEW_CARD_STATE, type Rating, scheduleReview } from '@/domain/flashcards/scheduleReview';
import type { CardSchedule } from '@/domain/records/cardScheduleSchema';
import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

/** `previousSchedule` is undefined after the first rating of a new card. */
export type ScheduleChange = { cardId: string; previousSchedule: CardSchedule | undefined };

/** Saves the card's next schedule, and returns the input of `revertRating`. */
export function rateCard(card: ReviewCard, rating: Rating): AppThunk<ScheduleChange> {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const previousSchedule = selectRecord(getState(), 'cardSchedules', card.id);
    dispatch(
      saveRecord('cardSchedules', {
        ...scheduleReview(previousSchedule ?? NEW_CARD_STATE, rating, nowMs),
        id: card.id,
        packId: previousSchedule?.packId ?? card.pack.id,
        firstReviewedAt: previousSchedule?.firstReviewedAt ?? nowMs,
        lastReviewedAt: nowMs,
      }),
    );
    return { cardId: card.id, previousSchedule };
  };
}

export function revertRating({ cardId, previousSchedule }: ScheduleChange): AppThunk {
  return previousSchedule
    ? saveRecord('cardSchedules', previousSchedule)
    : deleteRecord('cardSchedules', cardId);
}
