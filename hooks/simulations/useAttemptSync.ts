import { useCallback, useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshAttempts, refreshClockOffsets } from '@/store/simulations/fetchAttempts';
import { runInBackground } from '@/store/simulations/runInBackground';
import { selectCompletedRequests, storeQueuedResponses } from '@/store/simulations/storeResponses';

/** Stores queued responses, and refreshes the attempts at start, on foreground and on reconnect. */
export function useAttemptSync(onReopen: () => void): void {
  const dispatch = useAppDispatch();
  const { auth, networkMonitor } = useServices();
  const completedRequests = useAppSelector(selectCompletedRequests);

  const handleReopen = useEffectEvent(() => {
    // The server's time in a queued response is stale if the app was suspended in between.
    dispatch(runInBackground(refreshClockOffsets()));
    onReopen();
  });

  useEffect(() => {
    if (completedRequests.length === 0) return;
    dispatch(runInBackground(storeQueuedResponses(() => handleReopen())));
  }, [completedRequests, dispatch]);

  useEffect(
    () => auth.onUserChange(() => dispatch(runInBackground(refreshAttempts()))),
    [auth, dispatch],
  );

  // The student sets the clock in another app, and the network sets it on reconnect.
  const refreshAttemptsAndTimers = useCallback(() => {
    dispatch(runInBackground(refreshAttempts()));
    dispatch(runInBackground(refreshClockOffsets()));
  }, [dispatch]);

  useEffect(
    () =>
      networkMonitor.onChange((isOnline) => {
        if (isOnline) refreshAttemptsAndTimers();
      }),
    [networkMonitor, refreshAttemptsAndTimers],
  );

  useAppStateChange((isActive) => {
    if (isActive) refreshAttemptsAndTimers();
  });
}
