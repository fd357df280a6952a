import { useState } from 'react';

import type { SyncStatus } from '@/domain/sync/syncStatus';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/syncStatusSlice';

type SyncOutcome = Exclude<SyncStatus, 'idle' | 'syncing'>;

/** Returns the outcome of the last sync that this component saw, also during the next one. */
export function useSyncOutcome(): SyncOutcome | undefined {
  const status = useAppSelector(selectSyncStatus);
  const [outcome, setOutcome] = useState<SyncOutcome>();
  if (status !== 'idle' && status !== 'syncing' && status !== outcome) setOutcome(status);
  return outcome;
}
