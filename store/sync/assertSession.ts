import { BackendError } from '@/domain/backend/BackendError';
import type { AppThunk } from '@/store/createAppStore';

/** Rejects unless the store's owner is signed in, so that nothing is sent as another account. */
export function assertSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { auth, ownerId }) => {
    if ((await auth.getUserId()) !== ownerId) throw new BackendError('unauthenticated');
  };
}
