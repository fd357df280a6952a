import { createSelector } from '@reduxjs/toolkit';

import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import { SCALE_MAX } from '@/domain/simulations/paper';
import { hasFinalScore } from '@/domain/simulations/scorePaper';
import type { RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';

export type RunningAttempt = SimulationAttempt & {
  /** `deadlineAt` on this device's clock. */
  deviceDeadlineAt: number;
};

/** Returns the attempts, newest first. */
export const selectAttempts = createSelector(
  [(state: RootState) => selectRecords(state, 'simulationAttempts')],
  (attempts): SimulationAttempt[] =>
    [...attempts].sort((first, second) => second.startedAt - first.startedAt),
);

/** Omits an attempt without a measured clock offset, so that a wrong clock cannot end it early. */
export const selectRunningAttempts = createSelector(
  [selectAttempts, (state: RootState) => selectRecords(state, 'simulationSessions')],
  (attempts, sessions): RunningAttempt[] =>
    attempts.flatMap((attempt) => {
      const session = sessions.find(({ id }) => id === attempt.id);
      if (attempt.state !== 'in_progress' || !session) return [];
      return { ...attempt, deviceDeadlineAt: attempt.deadlineAt - session.clockOffsetMs };
    }),
);

export function selectClockOffsetMs(state: RootState, attemptId: string): number {
  return selectRecord(state, 'simulationSessions', attemptId)?.clockOffsetMs ?? 0;
}

/** Returns the score of the latest fully assessed attempt from 0 to 1, or null without one. */
export function selectLatestScoreRatio(state: RootState): number | null {
  const attempt = selectAttempts(state).find(hasFinalScore);
  return attempt ? attempt.scaleScore / SCALE_MAX : null;
}
