import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { closeAbandonedAttempt } from '@/domain/simulations/attemptTransitions';
import { gradeAttempt } from '@/domain/simulations/gradeAttempt';

import { assertNotDeleted } from '../account/deletedUsers';
import { defineScheduledJob } from '../platform/defineScheduledJob';
import { type AttemptKey, readAutosavedAnswers, updateAttempt } from './attemptStore';

/** Lets the submission of a device that is online at the deadline arrive first. */
export const SUBMISSION_GRACE_MS = 15 * 60_000;

async function closeAttempt(firestore: Firestore, key: AttemptKey): Promise<void> {
  await assertNotDeleted(firestore, key.uid);
  const answers = await readAutosavedAnswers(firestore, key);
  await updateAttempt(firestore, key, (snapshot, sections) =>
    closeAbandonedAttempt(snapshot, sections, answers),
  );
  await updateAttempt(firestore, key, gradeAttempt);
}

/** Grades or expires the attempts that nobody submitted, and repeats any grading that failed. */
export const closeAbandonedSimulations = defineScheduledJob(
  { name: 'closeAbandonedSimulations', schedule: 'every 30 minutes' },
  async ({ firestore, clock }) => {
    const overdueAttempts = await firestore
      .collectionGroup('simulationAttempts')
      .where('state', 'in', ['in_progress', 'submitted'])
      .where('deadlineAt', '<=', clock.getNowMs() - SUBMISSION_GRACE_MS)
      .get();

    for (const { ref } of overdueAttempts.docs) {
      const user = ref.parent.parent;
      try {
        if (user) await closeAttempt(firestore, { uid: user.id, attemptId: ref.id });
      } catch (error) {
        logger.error(`Closing the attempt ${ref.path} failed`, error);
      }
    }
  },
);
