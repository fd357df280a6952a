import { createAttempt } from '@/domain/simulations/attemptTransitions';
import { START_SIMULATION } from '@/domain/simulations/simulationContracts';

import { defineCallable } from '../platform/defineCallable';
import { getAttempts, readAttempt, writeAttempt } from './attemptStore';
import { attachPaper, getPaper } from './papers';

export const startSimulation = defineCallable(
  START_SIMULATION,
  async ({ uid, input: { attemptId, paperId } }, { firestore, clock }) => {
    const paper = getPaper(paperId);
    const attempts = getAttempts(firestore, uid);

    const snapshot = await firestore.runTransaction(async (transaction) => {
      const [requestedAttempt, unsubmittedAttempts] = await Promise.all([
        transaction.get(attempts.doc(attemptId)),
        transaction.get(
          attempts.where('paperId', '==', paperId).where('state', '==', 'in_progress'),
        ),
      ]);
      const nowMs = clock.getNowMs();
      const existingAttempt = requestedAttempt.exists
        ? requestedAttempt
        : unsubmittedAttempts.docs.find((document) => document.get('deadlineAt') > nowMs);
      if (existingAttempt) {
        return readAttempt(firestore, { uid, attemptId: existingAttempt.id }, transaction);
      }

      const newSnapshot = createAttempt(attemptId, paper, nowMs);
      writeAttempt(firestore, transaction, { uid, attemptId }, newSnapshot);
      return newSnapshot;
    });
    return attachPaper(snapshot, clock.getNowMs());
  },
);
