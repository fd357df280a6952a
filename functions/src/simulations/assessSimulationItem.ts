import { ASSESS_SIMULATION_ITEM } from '@/domain/simulations/simulationContracts';

import { defineCallable } from '../platform/defineCallable';
import { storeItemAssessment } from './storeItemAssessment';

export const assessSimulationItem = defineCallable(
  ASSESS_SIMULATION_ITEM,
  async ({ uid, input: { attemptId, ...assessment } }, { firestore, clock }) => {
    const snapshot = await storeItemAssessment(firestore, { uid, attemptId }, assessment);
    return { ...snapshot, serverNowMs: clock.getNowMs() };
  },
);
