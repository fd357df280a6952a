import { receiveSubmission } from '@/domain/simulations/attemptTransitions';
import { gradeAttempt } from '@/domain/simulations/gradeAttempt';
import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';

import { defineCallable } from '../platform/defineCallable';
import { readAutosavedAnswers, updateAttempt } from './attemptStore';
import { attachPaper } from './papers';

/** Commits the answers before grading them, so that a grading failure loses none. */
export const submitSimulation = defineCallable(
  SUBMIT_SIMULATION,
  async ({ uid, input }, { firestore, clock }) => {
    const key = { uid, attemptId: input.attemptId };
    const answers = [...input.answers, ...(await readAutosavedAnswers(firestore, key))];
    await updateAttempt(firestore, key, (snapshot, sections) =>
      receiveSubmission(snapshot, sections, { ...input, answers }, clock.getNowMs()),
    );
    const gradedSnapshot = await updateAttempt(firestore, key, gradeAttempt);
    return attachPaper(gradedSnapshot, clock.getNowMs());
  },
);
