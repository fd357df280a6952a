import { useRef, useState } from 'react';

import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import {
  advanceSession,
  createSession,
  getCurrentStep,
  type ReviewSession,
  type ReviewStep,
} from '@/domain/flashcards/reviewSession';
import type { Rating } from '@/domain/flashcards/scheduleReview';
import { playAnswerHaptic, playSelectionHaptic } from '@/hooks/haptics';
import { useAppDispatch } from '@/hooks/useStore';
import { rateCard, revertRating, type ScheduleChange } from '@/store/flashcards/ratings';
import { recordReviewDay } from '@/store/progress/studyDays';
import { recordCardRevision } from '@/store/revision/revisionCards';

/** A node of the undo history, which is a linked list so that a rating copies nothing. */
type HistoryNode = {
  session: ReviewSession;
  previous?: HistoryNode;
  /** What the rating that led to this node saved. Absent after a repeat and in a revision. */
  scheduleChange?: ScheduleChange;
};

type ReviewControls = {
  session: ReviewSession;
  step: ReviewStep | null;
  isRevealed: boolean;
  canUndo: boolean;
  revealAnswer: () => void;
  rateStep: (rating: Rating) => void;
  undoRating: () => void;
};

/** With `isRevision`, no rating changes a schedule. */
export function useReviewSession(
  cards: readonly ReviewCard[],
  isRevision: boolean,
): ReviewControls {
  const dispatch = useAppDispatch();
  const [history, setHistory] = useState<HistoryNode>({ session: createSession(cards) });
  const [isRevealed, setIsRevealed] = useState(false);
  // Two presses can arrive before the next render, and only the first may save a rating.
  const canRateRef = useRef(false);
  const { session, previous } = history;
  const step = getCurrentStep(session);

  function revealAnswer(): void {
    canRateRef.current = true;
    setIsRevealed(true);
    playSelectionHaptic();
  }

  function rateStep(rating: Rating): void {
    if (!step || !canRateRef.current) return;
    canRateRef.current = false;
    const isScheduled = !isRevision && !step.isRepeat;
    const scheduleChange = isScheduled ? dispatch(rateCard(step.card, rating)) : undefined;
    if (isRevision && rating !== 'again') dispatch(recordCardRevision(step.card.id));
    dispatch(recordReviewDay());
    setHistory({ session: advanceSession(session, rating), previous: history, scheduleChange });
    setIsRevealed(false);
    playAnswerHaptic(rating !== 'again');
  }

  function undoRating(): void {
    if (!previous) return;
    if (history.scheduleChange) dispatch(revertRating(history.scheduleChange));
    setHistory(previous);
    setIsRevealed(false);
    playSelectionHaptic();
  }

  const canUndo = previous !== undefined;
  return { session, step, isRevealed, canUndo, revealAnswer, rateStep, undoRating };
}
