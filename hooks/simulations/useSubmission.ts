import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { BackendFailureReason } from '@/domain/backend/BackendError';
import { SUBMIT_SIMULATION } from '@/domain/simulations/simulationContracts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { runInBackground } from '@/store/simulations/runInBackground';
import { submitAttempt } from '@/store/simulations/submitAttempt';
import { selectRequestState } from '@/store/sync/requestQueue';
import { syncNow } from '@/store/sync/syncThunks';

type Submission = {
  /** Undefined while the server is grading. */
  failureReason: BackendFailureReason | undefined;
  isRetrying: boolean;
  retrySubmission: () => void;
};

/** Follows the queued submission of an attempt whose state is `submitted`. */
export function useSubmission(attemptId: string): Submission {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) =>
    selectRequestState(state, SUBMIT_SIMULATION, attemptId),
  );
  const retry = useMutation({
    mutationFn: async () => {
      await dispatch(submitAttempt(attemptId));
      await dispatch(syncNow());
    },
  });

  // Without a request, another device submitted. Submitting again completes the grading.
  const hasRequest = request !== undefined;
  useEffect(() => {
    if (!hasRequest) dispatch(runInBackground(submitAttempt(attemptId)));
  }, [attemptId, dispatch, hasRequest]);

  const waitingReason = request?.status === 'waiting' ? request.failureReason : undefined;
  return {
    failureReason: request?.status === 'refused' ? 'refused' : waitingReason,
    isRetrying: retry.isPending,
    retrySubmission: retry.mutate,
  };
}
