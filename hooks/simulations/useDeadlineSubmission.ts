import { useEffect, useEffectEvent } from 'react';

import { useClockValue } from '@/hooks/useClockValue';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRunningAttempts } from '@/store/simulations/attemptSelectors';
import { runInBackground } from '@/store/simulations/runInBackground';
import { submitAttempt } from '@/store/simulations/submitAttempt';

/** Submits each running attempt whose deadline has passed, also one that passed before start. */
export function useDeadlineSubmission(onDeadline: () => void): void {
  const dispatch = useAppDispatch();
  const runningAttempts = useAppSelector(selectRunningAttempts);
  const overdueAttemptId = useClockValue(
    (nowMs) => runningAttempts.find(({ deviceDeadlineAt }) => deviceDeadlineAt <= nowMs)?.id ?? '',
  );
  const handleDeadline = useEffectEvent(onDeadline);

  useEffect(() => {
    if (overdueAttemptId === '') return;
    dispatch(runInBackground(submitAttempt(overdueAttemptId, { isAutomatic: true })));
    handleDeadline();
  }, [dispatch, overdueAttemptId]);
}
