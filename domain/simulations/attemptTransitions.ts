import { millisecondsInMinute } from 'date-fns/constants';

import { clampValue } from '../numbers/clampValue';
import { areAnswersEqual, EMPTY_ANSWER, isAnswered } from './answers';
import type { Assessment, AttemptSnapshot, ItemAnswer, ItemResults } from './attemptSchemas';
import { listPaperItems, type Paper, type PaperSection } from './paper';
import { isAssessable } from './scoreItem';
import { scorePaper } from './scorePaper';

/** Covers the error of a device's measured clock offset. */
export const DEADLINE_TOLERANCE_MS = 10_000;

// A transition that changes nothing returns the same `snapshot` object.

export function createAttempt(id: string, paper: Paper, nowMs: number): AttemptSnapshot {
  return {
    attempt: {
      id,
      version: 1,
      paperId: paper.id,
      track: paper.track,
      paperNumber: paper.paperNumber,
      state: 'in_progress',
      startedAt: nowMs,
      deadlineAt: nowMs + paper.durationMinutes * millisecondsInMinute,
      submittedAt: null,
      scaleScore: null,
      openPoints: 0,
      chapterScores: [],
    },
    itemResults: {},
  };
}

/** Returns an ungraded result for each item whose newest answer differs from the stored one. */
function findChangedResults(
  sections: PaperSection[],
  itemResults: ItemResults,
  answers: ItemAnswer[],
): ItemResults {
  const newestFirst = [...answers].sort((first, second) => second.updatedAt - first.updatedAt);
  const changedResults: ItemResults = {};
  for (const { id } of listPaperItems(sections)) {
    const storedAnswer = itemResults[id]?.answer;
    const answer = newestFirst.find(({ itemId }) => itemId === id);
    if (!answer || (storedAnswer && storedAnswer.updatedAt >= answer.updatedAt)) continue;
    if (!areAnswersEqual(answer, storedAnswer ?? EMPTY_ANSWER)) changedResults[id] = { answer };
  }
  return changedResults;
}

/** Merges `answers` item by item, at any time. Unchanged items keep their points. */
export function acceptSubmission(
  snapshot: AttemptSnapshot,
  sections: PaperSection[],
  { answers, submittedAt }: { answers: ItemAnswer[]; submittedAt: number },
): AttemptSnapshot {
  const { attempt, itemResults } = snapshot;
  const changedResults = findChangedResults(sections, itemResults, answers);
  if (attempt.state !== 'in_progress' && Object.keys(changedResults).length === 0) return snapshot;

  const clampedSubmittedAt = clampValue(submittedAt, attempt.startedAt, attempt.deadlineAt);
  return {
    attempt: {
      ...attempt,
      state: 'submitted',
      submittedAt: attempt.submittedAt ?? clampedSubmittedAt,
    },
    itemResults: { ...itemResults, ...changedResults },
  };
}

/** Declines an automatic submission while `serverNowMs` is before the deadline. */
export function receiveSubmission(
  snapshot: AttemptSnapshot,
  sections: PaperSection[],
  submission: { answers: ItemAnswer[]; submittedAt: number; isAutomatic?: boolean },
  serverNowMs: number,
): AttemptSnapshot {
  const { state, deadlineAt } = snapshot.attempt;
  const hasTimeLeft = state === 'in_progress' && serverNowMs < deadlineAt - DEADLINE_TOLERANCE_MS;
  if (submission.isAutomatic && hasTimeLeft) return snapshot;
  return acceptSubmission(snapshot, sections, submission);
}

/** Submits the autosaved `answers` of an attempt in progress, or expires it when they are blank. */
export function closeAbandonedAttempt(
  snapshot: AttemptSnapshot,
  sections: PaperSection[],
  answers: ItemAnswer[],
): AttemptSnapshot {
  const { attempt } = snapshot;
  if (attempt.state !== 'in_progress') return snapshot;
  if (!answers.some(isAnswered)) return { ...snapshot, attempt: { ...attempt, state: 'expired' } };
  return acceptSubmission(snapshot, sections, { answers, submittedAt: attempt.deadlineAt });
}

export function recomputeScore(
  { attempt, itemResults }: AttemptSnapshot,
  sections: PaperSection[],
): AttemptSnapshot {
  const { scaleScore, openPoints, chapterScores } = scorePaper(sections, itemResults);
  return { attempt: { ...attempt, scaleScore, openPoints, chapterScores }, itemResults };
}

/** A correction outranks a self-assessment. Within one source, the later assessment wins. */
function canReplaceAssessment(stored: Assessment | undefined, incoming: Assessment): boolean {
  if (!stored) return true;
  if (stored.source !== incoming.source) return incoming.source === 'correction';
  return incoming.assessedAt >= stored.assessedAt;
}

/** Ignores an item that is not assessable, and an assessment that the stored one outranks. */
export function applyAssessment(
  snapshot: AttemptSnapshot,
  sections: PaperSection[],
  { itemId, source, requirementPoints, wordCount, assessedAt }: Assessment & { itemId: string },
): AttemptSnapshot {
  const item = listPaperItems(sections).find(({ id }) => id === itemId);
  const result = item && snapshot.itemResults[item.id];
  if (!result || !isAssessable(result)) return snapshot;

  const canDeclareWordCount = result.answer.isOnPaper || source === 'correction';
  const assessment = {
    source,
    requirementPoints,
    wordCount: canDeclareWordCount ? wordCount : undefined,
    assessedAt,
  };
  if (!canReplaceAssessment(result.assessment, assessment)) return snapshot;

  const itemResults = { ...snapshot.itemResults, [itemId]: { ...result, assessment } };
  return recomputeScore({ ...snapshot, itemResults }, sections);
}
