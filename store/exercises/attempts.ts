import { createSelector, nanoid } from '@reduxjs/toolkit';

import { applyAttempt, projectAttempts } from '@/domain/exercises/exerciseProgress';
import type { Attempt } from '@/domain/records/attemptSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import { selectCollectionLoadStatus } from '@/store/persistence/storageStatusSlice';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { commitRecordBatches, createRecordBatch, saveRecords } from '@/store/records/recordThunks';

type Answer = Pick<Attempt, 'exerciseId' | 'isCorrect' | 'answerText' | 'awardedPoints'>;

/** Returns the loaded attempts at `exerciseId`, newest first. */
export const selectExerciseAttempts = createSelector(
  [
    (state: RootState) => selectRecords(state, 'attempts'),
    (_state: RootState, exerciseId: string) => exerciseId,
  ],
  (attempts, exerciseId): Attempt[] =>
    attempts
      .filter((attempt) => attempt.exerciseId === exerciseId)
      .sort((first, second) => second.answeredAt - first.answeredAt),
);

/** Appends an attempt and updates its `exerciseProgress` atomically, without loading the log. */
export function recordAttempt(answer: Answer): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const nowMs = clock.getNowMs();
    const progress = selectRecord(state, 'exerciseProgress', answer.exerciseId);
    // A rebuild orders attempts by answeredAt, so it must grow even when the clock is set back.
    const answeredAt = progress ? Math.max(nowMs, progress.lastAnsweredAt + 1) : nowMs;
    const attempt = { ...answer, id: nanoid(), answeredAt };

    dispatch(
      commitRecordBatches([
        createRecordBatch(state, 'attempts', [attempt], nowMs),
        createRecordBatch(state, 'exerciseProgress', [applyAttempt(progress, attempt)], nowMs),
      ]),
    );
  };
}

/** Recomputes `exerciseProgress` from the attempt log. Rejects when the log fails to load. */
export function rebuildExerciseProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadCollection('attempts'));
    const loadStatus = selectCollectionLoadStatus(getState(), 'attempts');
    if (loadStatus !== 'loaded') {
      throw new Error(
        `attempts must be loaded to rebuild exerciseProgress, status is ${loadStatus}`,
      );
    }
    const attempts = selectRecords(getState(), 'attempts');
    dispatch(saveRecords('exerciseProgress', projectAttempts(attempts)));
  };
}
