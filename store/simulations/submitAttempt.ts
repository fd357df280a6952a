import { itemAnswerSchema } from '@/domain/simulations/attemptSchemas';
import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';
import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { enqueueRequest } from '@/store/sync/requestQueue';

import { selectAnswers } from './answers';
import { selectClockOffsetMs } from './attemptSelectors';
import { loadAttemptRecords } from './loadAttemptRecords';

/** Queues this device's answers once, and locks them. Rejects when they cannot be read. */
export function submitAttempt(
  attemptId: string,
  { isAutomatic = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    await dispatch(loadAttemptRecords(attemptId));
    const state = getState();
    const attempt = selectRecord(state, 'simulationAttempts', attemptId);
    if (attempt?.state !== 'in_progress' && attempt?.state !== 'submitted') return;

    const answers = selectAnswers(state, attemptId).map((answer) => itemAnswerSchema.parse(answer));
    const submittedAt = clock.getNowMs() + selectClockOffsetMs(state, attemptId);
    const input = { attemptId, submittedAt, answers, isAutomatic };
    dispatch(enqueueRequest(SUBMIT_SIMULATION, attemptId, input));
    if (attempt.state === 'in_progress') {
      dispatch(saveRecord('simulationAttempts', { ...attempt, state: 'submitted' }));
    }
  };
}
