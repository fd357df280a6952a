import { createSelector } from '@reduxjs/toolkit';

import {
  ASSESS_SIMULATION_ITEM,
  type AttemptResponse,
  SUBMIT_SIMULATION,
} from '@/domain/simulations/simulationContracts';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { removeRequest, selectRequestState } from '@/store/sync/requestQueue';

import { saveSnapshot } from './assessments';
import { loadAttemptRecords } from './loadAttemptRecords';
import { submitAttempt } from './submitAttempt';

const QUEUED_CONTRACTS = [SUBMIT_SIMULATION, ASSESS_SIMULATION_ITEM];

/** Returns the queued submissions and assessments whose response is not stored yet. */
export const selectCompletedRequests = createSelector(
  [(state: RootState) => selectRecords(state, 'queuedRequests')],
  (requests) =>
    requests.flatMap(({ id, functionName, status }) => {
      const contract = QUEUED_CONTRACTS.find(({ name }) => name === functionName);
      if (!contract || status !== 'completed') return [];
      return { contract, requestId: id.slice(`${functionName}:`.length) };
    }),
);

/** Makes `response` readable offline, unless the device already has a later version. */
export function storeResponse(response: AttemptResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const { attempt, questions, solutions } = response;
    const { id } = attempt;
    const clockOffsetMs = response.serverNowMs - clock.getNowMs();
    await dispatch(loadAttemptRecords(id));

    // If another device or the server's job ended the attempt, this device's answers still count.
    if (attempt.state !== 'in_progress') await dispatch(submitAttempt(id));

    const localAttempt = selectRecord(getState(), 'simulationAttempts', id);
    if (attempt.version < (localAttempt?.version ?? 0)) return;
    if (attempt.state === 'in_progress' && localAttempt?.state === 'submitted') return;

    if (questions && !selectRecord(getState(), 'simulationSessions', id)) {
      dispatch(saveRecord('simulationSessions', { id, clockOffsetMs, bookmarkedItemIds: [] }));
    }
    if (questions || solutions) {
      dispatch(saveRecord('simulationPapers', { id, questions, solutions }));
    }
    dispatch(saveSnapshot(response));
  };
}

/** Unlocks an attempt whose automatic submission the server declined, and corrects its timer. */
function reopenAttempt({ attempt, serverNowMs }: AttemptResponse): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectRecord(getState(), 'simulationSessions', attempt.id);
    const clockOffsetMs = serverNowMs - clock.getNowMs();
    if (session) dispatch(saveRecord('simulationSessions', { ...session, clockOffsetMs }));
    dispatch(saveRecord('simulationAttempts', attempt));
    dispatch(removeRequest(SUBMIT_SIMULATION, attempt.id));
  };
}

export function storeQueuedResponses(onReopen?: () => void): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { contract, requestId } of selectCompletedRequests(getState())) {
      const request = selectRequestState(getState(), contract, requestId);
      if (request?.status !== 'completed') continue;
      if (contract === SUBMIT_SIMULATION && request.output.attempt.state === 'in_progress') {
        dispatch(reopenAttempt(request.output));
        onReopen?.();
        continue;
      }

      await dispatch(storeResponse(request.output));
      await dispatch(flushWrites());
      // A newer assessment of the same item may have replaced the request meanwhile.
      if (selectRequestState(getState(), contract, requestId) === request) {
        dispatch(removeRequest(contract, requestId));
      }
    }
  };
}
