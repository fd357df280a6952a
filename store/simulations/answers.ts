import type { CollectionRecord } from '@/domain/records/collections';
import { type AnswerSaveState, EMPTY_ANSWER, isAnswered } from '@/domain/simulations/answers';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectSaveStatus } from '@/store/persistence/storageStatusSlice';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { commitRecordBatches, createRecordBatch } from '@/store/records/recordThunks';

import { selectClockOffsetMs } from './attemptSelectors';

export function getAnswerId(attemptId: string, itemId: string): string {
  return `${attemptId}_${itemId}`;
}

export function selectAnswer(state: RootState, attemptId: string, itemId: string): AnswerContent {
  return selectRecord(state, 'simulationAnswers', getAnswerId(attemptId, itemId)) ?? EMPTY_ANSWER;
}

/** Returns a new array. */
export function selectAnswers(
  state: RootState,
  attemptId: string,
): CollectionRecord<'simulationAnswers'>[] {
  return selectRecords(state, 'simulationAnswers').filter(
    (answer) => answer.attemptId === attemptId,
  );
}

/** Returns a new array, sorted so that a shallow comparison detects no change on a keystroke. */
export function selectAnsweredItemIds(state: RootState, attemptId: string): string[] {
  return selectAnswers(state, attemptId)
    .filter(isAnswered)
    .map(({ itemId }) => itemId)
    .sort();
}

export function selectAnswerSaveState(state: RootState, attemptId: string): AnswerSaveState {
  if (selectSaveStatus(state) === 'failed') return 'failed';
  const answers = selectAnswers(state, attemptId);
  if (answers.length === 0) return 'empty';
  return answers.some(({ isDirty }) => isDirty) ? 'device' : 'server';
}

/** Stamps the change with the server's time. Does nothing once the attempt is submitted. */
export function saveAnswer(
  attemptId: string,
  itemId: string,
  changes: Partial<AnswerContent>,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    if (selectRecord(state, 'simulationAttempts', attemptId)?.state !== 'in_progress') return;

    const id = getAnswerId(attemptId, itemId);
    const fields = { ...selectAnswer(state, attemptId, itemId), ...changes, id, attemptId, itemId };
    const serverNowMs = clock.getNowMs() + selectClockOffsetMs(state, attemptId);
    const batch = createRecordBatch(state, 'simulationAnswers', [fields], serverNowMs);
    dispatch(commitRecordBatches([batch]));
  };
}
