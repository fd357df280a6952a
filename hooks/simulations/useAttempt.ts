import { useQuery } from '@tanstack/react-query';

import { type BackendFailureReason, getFailureReason } from '@/domain/backend/BackendError';
import type { AttemptSnapshot } from '@/domain/simulations/attemptSchemas';
import type { PaperSection } from '@/domain/simulations/paper';
import type { Question } from '@/domain/simulations/paperSchemas';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { type RunningAttempt, selectRunningAttempts } from '@/store/simulations/attemptSelectors';
import { fetchAttempt } from '@/store/simulations/fetchAttempts';
import { loadAttemptRecords } from '@/store/simulations/loadAttemptRecords';

export type GradedAttempt = AttemptSnapshot & { solutions: PaperSection[] };

export type AttemptView =
  | { status: 'loading' | 'submitted' | 'expired' }
  | { status: 'unavailable'; reason: BackendFailureReason; retryLoad: () => void }
  | { status: 'in_progress'; attempt: RunningAttempt; questions: PaperSection<Question>[] }
  | ({ status: 'graded'; isOutdated: boolean } & GradedAttempt);

/** Returns undefined while the device lacks a record that the attempt's state needs. */
function useStoredView(attemptId: string): AttemptView | undefined {
  const attempt = useAppSelector((state) => selectRecord(state, 'simulationAttempts', attemptId));
  const paper = useAppSelector((state) => selectRecord(state, 'simulationPapers', attemptId));
  const result = useAppSelector((state) => selectRecord(state, 'simulationResults', attemptId));
  const runningAttempt = useAppSelector(selectRunningAttempts).find(({ id }) => id === attemptId);

  if (runningAttempt && paper?.questions) {
    return { status: 'in_progress', attempt: runningAttempt, questions: paper.questions };
  }
  if (attempt?.state === 'graded' && paper?.solutions && result) {
    const { itemResults, version } = result;
    const isOutdated = version !== attempt.version;
    return { status: 'graded', attempt, itemResults, solutions: paper.solutions, isOutdated };
  }
  if (attempt?.state === 'submitted' || attempt?.state === 'expired') {
    return { status: attempt.state };
  }
  return undefined;
}

/** Loads an attempt from the device, and asks the server only for what the device lacks. */
export function useAttempt(attemptId: string): AttemptView {
  const dispatch = useAppDispatch();
  const storedView = useStoredView(attemptId);
  const isIncomplete = !storedView || (storedView.status === 'graded' && storedView.isOutdated);

  // Both queries put their data in the store. They return null because undefined is not allowed.
  const deviceQuery = useQuery({
    queryKey: ['simulationRecords', attemptId],
    queryFn: () => dispatch(loadAttemptRecords(attemptId)).then(() => null),
    staleTime: Infinity,
    retry: false,
  });
  const serverQuery = useQuery({
    queryKey: ['simulationAttempt', attemptId],
    queryFn: () => dispatch(fetchAttempt(attemptId)).then(() => null),
    enabled: deviceQuery.isSuccess && isIncomplete,
    staleTime: 0,
    refetchOnReconnect: true,
    retry: false,
  });

  if (deviceQuery.isSuccess && storedView) return storedView;

  const query = deviceQuery.isSuccess ? serverQuery : deviceQuery;
  if (query.isPending || query.isFetching) return { status: 'loading' };
  return {
    status: 'unavailable',
    reason: getFailureReason(query.error),
    retryLoad: () => void query.refetch(),
  };
}
