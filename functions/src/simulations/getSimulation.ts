import { GET_SIMULATION } from '@/domain/simulations/simulationContracts';

import { defineCallable } from '../platform/defineCallable';
import { readAttempt } from './attemptStore';
import { attachPaper } from './papers';

export const getSimulation = defineCallable(
  GET_SIMULATION,
  async ({ uid, input: { attemptId } }, { firestore, clock }) => {
    const snapshot = await readAttempt(firestore, { uid, attemptId });
    return attachPaper(snapshot, clock.getNowMs());
  },
);
