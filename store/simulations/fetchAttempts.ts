import { clampValue } from '@/domain/numbers/clampValue';
import { simulationAttemptSchema } from '@/domain/simulations/attemptSchemas';
import { GET_SIMULATION, START_SIMULATION } from '@/domain/simulations/simulationContracts';
import { getCollectionPath } from '@/domain/sync/syncProtocol';
import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { assertSession } from '@/store/sync/assertSession';

import { selectRunningAttempts } from './attemptSelectors';
import { storeResponse } from './storeResponses';

/** Resolves to the id of the paper's running attempt, which is `newAttemptId` when it had none. */
export function startAttempt(paperId: string, newAttemptId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { functionsClient }) => {
    const input = { attemptId: newAttemptId, paperId };
    const response = await functionsClient.callFunction(START_SIMULATION, input);
    await dispatch(storeResponse(response));
    return response.attempt.id;
  };
}

/** Downloads one attempt with its paper or its result. */
export function fetchAttempt(attemptId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { functionsClient }) => {
    const response = await functionsClient.callFunction(GET_SIMULATION, { attemptId });
    await dispatch(storeResponse(response));
  };
}

/**
 * Stores the attempts that changed on the server. Of an attempt that was finished entirely on other
 * devices, only the summary is downloaded until the student opens it.
 */
export function refreshAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { remoteStore, ownerId }) => {
    await dispatch(assertSession());
    const path = getCollectionPath(ownerId, 'simulationAttempts');

    for (const document of await remoteStore.listDocuments(path)) {
      const attempt = simulationAttemptSchema.parse(document);
      const localAttempt = selectRecord(getState(), 'simulationAttempts', attempt.id);
      if (localAttempt && localAttempt.version >= attempt.version) continue;

      const hasSession = selectRecord(getState(), 'simulationSessions', attempt.id) !== undefined;
      if (hasSession || attempt.state === 'in_progress') await dispatch(fetchAttempt(attempt.id));
      else dispatch(saveRecord('simulationAttempts', attempt));
    }
  };
}

/** Corrects the timers of the running attempts after the device's clock was changed. */
export function refreshClockOffsets(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, functionsClient }) => {
    for (const { id: attemptId } of selectRunningAttempts(getState())) {
      const sentAt = clock.getNowMs();
      const { serverNowMs } = await functionsClient.callFunction(GET_SIMULATION, { attemptId });
      const session = selectRecord(getState(), 'simulationSessions', attemptId);
      if (!session) continue;

      // The server read its clock at some time during the call, so a slow call changes nothing.
      const minOffsetMs = serverNowMs - clock.getNowMs();
      const maxOffsetMs = serverNowMs - sentAt;
      const clockOffsetMs = clampValue(session.clockOffsetMs, minOffsetMs, maxOffsetMs);
      dispatch(saveRecord('simulationSessions', { ...session, clockOffsetMs }));
    }
  };
}
