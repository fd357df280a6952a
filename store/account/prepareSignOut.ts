import type { AppThunk } from '@/store/createAppStore';
import { countPendingChanges, syncNow } from '@/store/sync/syncThunks';

import { type DeviceOnlyWorkKind, selectDeviceOnlyWorkKinds } from './deviceOnlyWork';

const SYNC_TIMEOUT_MS = 8_000;

type UnsentWork = { pendingCount: number; deviceOnlyKinds: DeviceOnlyWorkKind[] };

/** Sends the waiting changes, and resolves to what a sign-out would still lose. */
export function prepareSignOut(): AppThunk<Promise<UnsentWork>> {
  return async (dispatch, getState, { clock }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<void>((resolve) => {
      timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    });
    await Promise.race([dispatch(syncNow()), timeout]);
    clearTimeout(timer);

    return {
      pendingCount: await dispatch(countPendingChanges()),
      deviceOnlyKinds: selectDeviceOnlyWorkKinds(getState(), clock.getNowMs()),
    };
  };
}
