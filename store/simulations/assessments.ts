import type { Assessment, AttemptSnapshot } from '@/domain/simulations/attemptSchemas';
import { applyAssessment } from '@/domain/simulations/attemptTransitions';
import { ASSESS_SIMULATION_ITEM } from '@/domain/simulations/simulationContracts';
import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { enqueueRequest, removeRequest, selectWaitingRequests } from '@/store/sync/requestQueue';

import { getAnswerId } from './answers';
import { selectClockOffsetMs } from './attemptSelectors';

/** Stores `snapshot` with the assessments that still wait in the request queue applied to it. */
export function saveSnapshot(snapshot: AttemptSnapshot): AppThunk {
  return (dispatch, getState) => {
    const { id, version } = snapshot.attempt;
    const sections = selectRecord(getState(), 'simulationPapers', id)?.solutions ?? [];
    const { attempt, itemResults } = selectWaitingRequests(getState())
      .filter(({ functionName }) => functionName === ASSESS_SIMULATION_ITEM.name)
      .map(({ input }) => ASSESS_SIMULATION_ITEM.inputSchema.parse(input))
      .filter(({ attemptId }) => attemptId === id)
      .reduce((current, assessment) => applyAssessment(current, sections, assessment), snapshot);

    dispatch(saveRecord('simulationResults', { id, version, itemResults }));
    dispatch(saveRecord('simulationAttempts', attempt));
  };
}

/** Updates the score at once, and queues the item's whole self-assessment for the server. */
export function assessItem(
  attemptId: string,
  itemId: string,
  changes: Partial<Pick<Assessment, 'requirementPoints' | 'wordCount'>>,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const attempt = selectRecord(getState(), 'simulationAttempts', attemptId);
    const result = selectRecord(getState(), 'simulationResults', attemptId);
    if (!attempt || !result) return;

    const { itemResults, version } = result;
    const previous = itemResults[itemId]?.assessment;
    const serverNowMs = clock.getNowMs() + selectClockOffsetMs(getState(), attemptId);
    const requestId = getAnswerId(attemptId, itemId);
    dispatch(removeRequest(ASSESS_SIMULATION_ITEM, requestId));
    dispatch(
      enqueueRequest(ASSESS_SIMULATION_ITEM, requestId, {
        requirementPoints: [],
        ...previous,
        ...changes,
        attemptId,
        itemId,
        source: 'self',
        assessedAt: Math.max(serverNowMs, (previous?.assessedAt ?? 0) + 1),
      }),
    );
    dispatch(saveSnapshot({ attempt: { ...attempt, version }, itemResults }));
  };
}
