import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';
import type { FunctionsClient } from '@/services/functionsClient/functionsClient';

import { clockOffsetMs } from './offsetClock';

/**
 * Lets the dev menu's clock offset end a paper. The emulated server keeps the real time and would
 * decline the timer's submission, so that is sent as the student's own.
 */
export function acceptOffsetDeadlines(functionsClient: FunctionsClient): FunctionsClient {
  return {
    callFunction(contract, input) {
      if (contract.name !== SUBMIT_SIMULATION.name || clockOffsetMs.getValue() <= 0) {
        return functionsClient.callFunction(contract, input);
      }
      return functionsClient.callFunction(
        contract,
        Object.assign({}, input, { isAutomatic: false }),
      );
    },
  };
}
