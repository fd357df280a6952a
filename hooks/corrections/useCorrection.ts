import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { isRetryable } from '@/domain/corrections/correction';
import { buildSubmission } from '@/domain/corrections/correctionDraft';
import {
  type Correction,
  correctionSchema,
  type Submission,
} from '@/domain/corrections/correctionSchemas';
import { getRequestFailure, type RequestFailure } from '@/domain/corrections/requestFailure';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { getRecordPath } from '@/domain/sync/syncProtocol';
import { usePremiumAction } from '@/hooks/subscription/usePremiumAction';
import { usePersistedQuery } from '@/hooks/sync/usePersistedQuery';
import { useSaveQueryData } from '@/hooks/sync/useSaveQueryData';
import { useClockValue } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { closeCorrectionDraft, requestCorrection } from '@/store/corrections/correctionDrafts';
import { selectRecord } from '@/store/records/recordSelectors';
import { refreshAttempts } from '@/store/simulations/fetchAttempts';
import { runInBackground } from '@/store/simulations/runInBackground';

import { CORRECTION_LISTS_KEY, getCorrectionKey } from './correctionQueries';
import { useEntitlementRefresh } from './useEntitlementRefresh';

const POLL_INTERVAL_MS = 4_000;

const storedCorrectionSchema = correctionSchema.nullable();

type CorrectionView =
  | { status: 'loading' | 'notFound' }
  | { status: 'unavailable'; error: Error; retryLoad: () => void }
  | { status: 'editing'; draft: CorrectionDraft; failure: RequestFailure | undefined }
  | { status: 'grading' }
  | { status: 'failed'; correction: Correction; failure: RequestFailure | undefined }
  | { status: 'done'; correction: Correction };

/** Returns a function that closes a stored correction's draft, and refreshes what shows its score. */
function useApplyCorrection(): (correction: Correction) => void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  return useCallback(
    (correction) => {
      void dispatch(closeCorrectionDraft(correction));
      void queryClient.invalidateQueries({ queryKey: CORRECTION_LISTS_KEY });
      if (correction.simulationAttemptId !== null) dispatch(runInBackground(refreshAttempts()));
    },
    [dispatch, queryClient],
  );
}

/** Follows one correction from its draft to its result. `submitAnswer` is also the retry. */
export function useCorrection(
  uid: string,
  correctionId: string,
): { view: CorrectionView; submitAnswer: () => void } {
  const dispatch = useAppDispatch();
  const { remoteStore } = useServices();
  const queryClient = useQueryClient();
  const saveQueryData = useSaveQueryData();
  const applyCorrection = useApplyCorrection();
  const draft = useAppSelector((state) => selectRecord(state, 'correctionDrafts', correctionId));
  const queryKey = getCorrectionKey(correctionId);
  const query = usePersistedQuery({
    queryKey,
    schema: storedCorrectionSchema,
    queryFn: () => remoteStore.getDocument(getRecordPath(uid, 'corrections', correctionId)),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const correction = query.data;
  const canRetry = useClockValue((nowMs) => (correction ? isRetryable(correction, nowMs) : false));

  const request = useMutation({
    mutationFn: (submission: Submission) => dispatch(requestCorrection(submission)),
    onSuccess: async (response) => {
      await saveQueryData(queryKey, response);
      // The screen, and with it the effect below, may have closed.
      applyCorrection(response);
    },
    // The server may have received a request whose response was lost.
    onError: () => queryClient.cancelQueries({ queryKey }).then(query.refetch),
  });
  const failure = request.error ? getRequestFailure(request.error) : undefined;

  function sendAnswer(): void {
    const submission = correction ?? (draft && buildSubmission(draft));
    if (submission) request.mutate(submission);
  }

  const submitAnswer = usePremiumAction('submitAnswer', sendAnswer);
  const resumeSubmission = useEffectEvent(() => {
    if (draft?.isSubmitting) sendAnswer();
  });
  useEffect(() => resumeSubmission(), []);
  useEffect(() => {
    if (correction) applyCorrection(correction);
  }, [applyCorrection, correction]);
  useEntitlementRefresh([failure]);

  function getView(): CorrectionView {
    if (correction?.status === 'done') return { status: 'done', correction };
    if (request.isPending || draft?.isSubmitting) return { status: 'grading' };
    if (correction && canRetry) return { status: 'failed', correction, failure };
    if (correction) return { status: 'grading' };
    if (draft) return { status: 'editing', draft, failure };
    if (query.isLoading || query.isFetching) return { status: 'loading' };
    if (query.error) return { status: 'unavailable', error: query.error, retryLoad: query.refetch };
    return { status: 'notFound' };
  }

  return { view: getView(), submitAnswer };
}
