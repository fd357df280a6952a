import type { AppThunk } from '@/store/createAppStore';
import { loadCollection } from '@/store/persistence/persistenceThunks';
import { selectCollectionLoadStatus } from '@/store/persistence/storageStatusSlice';

const ATTEMPT_COLLECTIONS = ['simulationAnswers', 'simulationPapers', 'simulationResults'] as const;

/** Loads one attempt's answers, paper and result from the device. Rejects when a read fails. */
export function loadAttemptRecords(attemptId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const collection of ATTEMPT_COLLECTIONS) {
      await dispatch(loadCollection(collection, attemptId));
      if (selectCollectionLoadStatus(getState(), collection, attemptId) === 'failed') {
        throw new Error(`Loading ${collection} of attemptId ${attemptId} failed`);
      }
    }
  };
}
