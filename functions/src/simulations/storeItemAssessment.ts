import type { Firestore } from 'firebase-admin/firestore';

import type { Assessment, AttemptSnapshot } from '@/domain/simulations/attemptSchemas';
import { applyAssessment } from '@/domain/simulations/attemptTransitions';

import { RefusalError } from '../platform/errors';
import { type AttemptKey, updateAttempt } from './attemptStore';

/**
 * Stores the requirement points of one item with their `source`, and recomputes the score from the
 * clamped points. A correction replaces a self-assessment, never the reverse, and an item that is
 * not assessable stays at 0. Refuses with `attemptNotFound` or `attemptNotGraded`.
 */
export function storeItemAssessment(
  firestore: Firestore,
  key: AttemptKey,
  assessment: Assessment & { itemId: string },
): Promise<AttemptSnapshot> {
  return updateAttempt(firestore, key, (snapshot, sections) => {
    // `scaleScore` also exists while a late submission is being regraded.
    if (snapshot.attempt.scaleScore === null) throw new RefusalError('attemptNotGraded');
    return applyAssessment(snapshot, sections, assessment);
  });
}
