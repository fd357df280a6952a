import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import { BackendError } from '@/domain/backend/BackendError';
import type { CallableContract } from '@/domain/backend/callableContract';
import type { QueuedRequest } from '@/domain/records/queuedRequestSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

import { assertSession } from './assertSession';

export type RequestState<Output> =
  | { status: 'waiting'; failureReason: QueuedRequest['failureReason'] }
  | { status: 'refused'; refusalCode: string | undefined }
  | { status: 'completed'; output: Output };

const INVALID_OUTPUT_STATE = { status: 'refused', refusalCode: 'invalidOutput' } as const;

function getRecordId({ name }: CallableContract, requestId: string): string {
  return `${name}:${requestId}`;
}

const getRequestState = weakMapMemoize(
  (request: QueuedRequest, outputSchema: z.ZodType): RequestState<unknown> => {
    const { status, failureReason, refusalCode } = request;
    if (status === 'waiting') return { status, failureReason };
    if (status === 'refused') return { status, refusalCode };
    const result = outputSchema.safeParse(request.output);
    if (!result.success) return INVALID_OUTPUT_STATE;
    return { status, output: result.data };
  },
);

/** Returns undefined for a request that was never queued or was removed. */
export function selectRequestState<OutputSchema extends z.ZodType>(
  state: RootState,
  contract: CallableContract<z.ZodType, OutputSchema>,
  requestId: string,
): RequestState<z.output<OutputSchema>> | undefined {
  const request = selectRecord(state, 'queuedRequests', getRecordId(contract, requestId));
  if (!request) return undefined;
  return getRequestState(request, contract.outputSchema) as RequestState<z.output<OutputSchema>>;
}

/** Returns the requests that have no response yet, oldest first, in a new array. */
export function selectWaitingRequests(state: RootState): QueuedRequest[] {
  return selectRecords(state, 'queuedRequests')
    .filter(({ status }) => status === 'waiting')
    .sort((first, second) => first.queuedAt - second.queuedAt);
}

/**
 * Stores a call and sends it until the server responds, so the function must be idempotent. Does
 * nothing while `requestId` is waiting or completed. Throws a ZodError on invalid `input`.
 */
export function enqueueRequest<InputSchema extends z.ZodType>(
  contract: CallableContract<InputSchema>,
  requestId: string,
  input: z.input<InputSchema>,
): AppThunk {
  return (dispatch, getState, { clock, requestScheduler }) => {
    contract.inputSchema.parse(input);
    const status = selectRequestState(getState(), contract, requestId)?.status;
    if (status === 'waiting' || status === 'completed') return;

    // queuedAt orders the queue, so it must grow even when the clock is set back.
    const lastQueuedAt = selectWaitingRequests(getState()).at(-1)?.queuedAt ?? 0;
    dispatch(
      saveRecord('queuedRequests', {
        id: getRecordId(contract, requestId),
        functionName: contract.name,
        timeoutSeconds: contract.timeoutSeconds,
        queuedAt: Math.max(clock.getNowMs(), lastQueuedAt + 1),
        status: 'waiting',
        input,
      }),
    );
    void requestScheduler.requestRun();
  };
}

/** Forgets a request and its response. `requestId` can then be queued again. */
export function removeRequest(contract: CallableContract, requestId: string): AppThunk {
  return (dispatch, getState) => {
    const request = selectRecord(getState(), 'queuedRequests', getRecordId(contract, requestId));
    if (!request) return;
    // A tombstone keeps its fields, and is parsed at every start.
    dispatch(saveRecord('queuedRequests', { ...request, input: undefined, output: undefined }));
    dispatch(deleteRecord('queuedRequests', request.id));
  };
}

/** Resolves to the fields of `request` that its response or its failure changes. */
function sendRequest(request: QueuedRequest): AppThunk<Promise<Partial<QueuedRequest>>> {
  return async (dispatch, _getState, { functionsClient }) => {
    const { functionName: name, timeoutSeconds, input } = request;
    const contract = { name, timeoutSeconds, inputSchema: z.unknown(), outputSchema: z.unknown() };
    try {
      await dispatch(assertSession());
      const output = await functionsClient.callFunction(contract, input);
      return { status: 'completed', input: undefined, output };
    } catch (error) {
      if (!(error instanceof BackendError)) return { failureReason: 'failed' };
      if (error.reason !== 'refused') return { failureReason: error.reason };
      return { status: 'refused', refusalCode: error.refusalCode };
    }
  };
}

/**
 * Sends the waiting requests in order. A failure delays only the later calls to the same function.
 * Resolves to false when a request must be retried.
 */
export function sendWaitingRequests(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crashReporter, recordRepository }) => {
    const isQueued = (request: QueuedRequest): boolean =>
      !recordRepository.isClosed &&
      selectRecord(getState(), 'queuedRequests', request.id) === request;

    const failedFunctionNames = new Set<string>();
    for (const request of selectWaitingRequests(getState())) {
      const { functionName } = request;
      if (failedFunctionNames.has(functionName) || !isQueued(request)) continue;
      const changes = await dispatch(sendRequest(request));
      if (changes.failureReason) failedFunctionNames.add(functionName);
      try {
        if (isQueued(request)) dispatch(saveRecord('queuedRequests', { ...request, ...changes }));
      } catch (error) {
        // The output is too long to store, and would be so again.
        crashReporter.reportError(error, { operation: 'sendWaitingRequests', functionName });
        dispatch(saveRecord('queuedRequests', { ...request, ...INVALID_OUTPUT_STATE }));
      }
    }
    return failedFunctionNames.size === 0;
  };
}
