import type { PackOutline, ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { AppThunk } from '@/store/createAppStore';
import { loadPackCards, selectPacks } from '@/store/flashcards/packs';
import { selectPackProgress } from '@/store/flashcards/reviewPlan';
import { selectPlannedExamCardIds } from '@/store/progress/remainingWork';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

export function recordCardRevision(cardId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(saveRecord('cardRevisions', { id: cardId, revisedAt: clock.getNowMs() }));
  };
}

function loadCards(packs: readonly PackOutline[]): AppThunk<Promise<ReviewCard[]>> {
  return async (dispatch) =>
    (await Promise.all(packs.map((pack) => dispatch(loadPackCards(pack))))).flat();
}

/**
 * Resolves to every card of a subject or a chapter, the least recently revised first, so that an
 * interrupted revision continues where it stopped.
 */
export function loadScopeCards(scopeId: string): AppThunk<Promise<ReviewCard[]>> {
  return async (dispatch, getState) => {
    const packs = selectPacks(getState()).filter(
      ({ id, subjectId }) => id === scopeId || subjectId === scopeId,
    );
    const cards = await dispatch(loadCards(packs));
    const getRevisedAt = ({ id }: ReviewCard): number =>
      selectRecord(getState(), 'cardRevisions', id)?.revisedAt ?? 0;
    return cards.sort((first, second) => getRevisedAt(first) - getRevisedAt(second));
  };
}

/** Resolves to the cards of `selectPlannedExamCardIds`. */
export function loadExamCards(): AppThunk<Promise<ReviewCard[]>> {
  return async (dispatch, getState, { clock }) => {
    const todayStartMs = getLocalDayStart(clock.getNowMs());
    const cardIds = new Set(selectPlannedExamCardIds(getState(), todayStartMs));
    const packs = selectPackProgress(getState(), todayStartMs)
      .filter(({ schedules }) => schedules.some(({ id }) => cardIds.has(id)))
      .map(({ pack }) => pack);
    return (await dispatch(loadCards(packs))).filter(({ id }) => cardIds.has(id));
  };
}
