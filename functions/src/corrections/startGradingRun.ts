import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { isRetryable } from '@/domain/corrections/correction';
import { type Correction, correctionSchema } from '@/domain/corrections/correctionSchemas';
import { getRecordPath } from '@/domain/sync/syncProtocol';

/** The monthly `correctionCount` above which each correction is logged. None is refused. */
const FAIR_USE_CORRECTION_COUNT = 200;

type GradingRun = {
  correction: Correction;
  /** False when the stored correction is done, or another call is grading it. */
  isStarted: boolean;
  /** The month's count, when this run added to it. */
  correctionCount?: number;
};

/** Stores and counts `newCorrection`. A retry keeps the stored answer, and is not counted. */
export async function startGradingRun(
  firestore: Firestore,
  uid: string,
  newCorrection: Correction,
): Promise<GradingRun> {
  const { id, startedAt } = newCorrection;
  const month = format(startedAt, 'yyyy-MM', { in: tz('Europe/Bucharest') });
  const correctionReference = firestore.doc(getRecordPath(uid, 'corrections', id));
  const counterReference = firestore.doc(getRecordPath(uid, 'usageCounters', month));

  const run = await firestore.runTransaction<GradingRun>(async (transaction) => {
    const [document, counter] = await transaction.getAll(correctionReference, counterReference);
    if (!document?.exists) {
      const correctionCount = Number(counter?.get('correctionCount') ?? 0) + 1;
      transaction.set(counterReference, { month, correctionCount });
      transaction.set(correctionReference, newCorrection);
      return { correction: newCorrection, isStarted: true, correctionCount };
    }

    const stored = correctionSchema.parse(document.data());
    if (!isRetryable(stored, startedAt)) return { correction: stored, isStarted: false };
    const correction: Correction = { ...stored, status: 'pending', startedAt };
    transaction.set(correctionReference, correction);
    return { correction, isStarted: true };
  });

  const { correctionCount = 0 } = run;
  if (correctionCount > FAIR_USE_CORRECTION_COUNT) {
    logger.warn('correctionCount exceeds the fair-use limit', { uid, month, correctionCount });
  }
  return run;
}
