import { BackendError } from '@/domain/backend/BackendError';
import type { AppServices } from '@/services/appServices';

import type { FunctionsClient } from './functionsClient';

/**
 * Returns a client that calls as `uid` or not at all, so that one owner's data is never sent with
 * another's token. For a guest, `uid` is undefined and only public functions are callable.
 */
export function bindFunctionsClient(
  { auth, functionsClient }: Pick<AppServices, 'auth' | 'functionsClient'>,
  uid: string | undefined,
): FunctionsClient {
  return {
    async callFunction(contract, input) {
      if (!contract.isPublic && (await auth.getUserId()) !== uid) {
        throw new BackendError('unauthenticated');
      }
      return functionsClient.callFunction(contract, input);
    },
  };
}
