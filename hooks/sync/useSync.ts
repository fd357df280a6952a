import { useEffect } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { retrySync, startSync, stopSync, syncNow } from '@/store/sync/syncThunks';

/** Syncs at start, on foreground and background, on reconnect and after a new sign-in. */
export function useSync(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { auth, networkMonitor } = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    const isStarted = dispatch(startSync());
    if (!isStarted) return;

    // Also called with the restored session, which starts the first run.
    const unsubscribeFromAuth = auth.onUserChange(() => void dispatch(retrySync()));
    const unsubscribeFromNetwork = networkMonitor.onChange((isOnline) => {
      if (isOnline) void dispatch(syncNow());
    });
    return () => {
      unsubscribeFromAuth();
      unsubscribeFromNetwork();
      dispatch(stopSync());
    };
  }, [auth, dispatch, isEnabled, networkMonitor]);

  useAppStateChange(() => void dispatch(syncNow()));
}
