import { millisecondsInSecond } from 'date-fns/constants';

import { sumBy } from '../numbers/sumBy';
import { MODEL_FUNCTION_TIMEOUT_SECONDS } from './correctionContracts';
import type { Correction, CorrectionSummary, TutorMessage } from './correctionSchemas';

/** By then, the function that started the grading run has timed out. */
export const PENDING_TIMEOUT_MS = (MODEL_FUNCTION_TIMEOUT_SECONDS + 30) * millisecondsInSecond;

export function isRetryable({ status, startedAt }: Correction, nowMs: number): boolean {
  return status === 'failed' || (status === 'pending' && nowMs - startedAt >= PENDING_TIMEOUT_MS);
}

export function summarizeCorrection(correction: Correction): CorrectionSummary {
  const { id, subjectId, title, status, createdAt, items } = correction;
  const awardedPoints = sumBy(items, (item) => item.awardedPoints);
  const maxPoints = sumBy(items, (item) => item.maxPoints);
  return { id, subjectId, title, status, createdAt, awardedPoints, maxPoints };
}

export function sortMessages(messages: readonly TutorMessage[]): TutorMessage[] {
  return [...messages].sort((first, second) => first.sentAt - second.sentAt);
}
