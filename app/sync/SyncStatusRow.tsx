import type { ReactElement } from 'react';

import { SyncStatusView } from '@/components/sync/SyncStatusView';
import { usePendingChangeCount } from '@/hooks/sync/usePendingChangeCount';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppDispatch } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/syncStatusSlice';
import { retrySync } from '@/store/sync/syncThunks';

/** The state of sync for a signed-in student. Place it in a `Card`. */
export function SyncStatusRow({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useFocusedSelector(selectSyncStatus);
  const pendingCount = usePendingChangeCount();

  return (
    <SyncStatusView
      status={status}
      pendingCount={pendingCount}
      onRetry={() => void dispatch(retrySync())}
      onSignIn={onSignIn}
    />
  );
}
