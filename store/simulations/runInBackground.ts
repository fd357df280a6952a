import { BackendError } from '@/domain/backend/BackendError';
import type { AppThunk } from '@/store/createAppStore';

/** Runs `thunk` without a waiting screen. A later trigger repeats it after a back-end failure. */
export function runInBackground(thunk: AppThunk<Promise<void>>): AppThunk {
  return (dispatch, _getState, { crashReporter, recordRepository }) => {
    dispatch(thunk).catch((error: unknown) => {
      const isExpected = error instanceof BackendError || recordRepository.isClosed;
      if (!isExpected) crashReporter.reportError(error, { operation: 'syncSimulations' });
    });
  };
}
