import { useEffect, useState } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppDispatch } from '@/hooks/useStore';
import { countPendingChanges } from '@/store/sync/syncThunks';

/** Counts again after each change while the screen is focused. Undefined until the first count. */
export function usePendingChangeCount(): number | undefined {
  const dispatch = useAppDispatch();
  const records = useFocusedSelector((state) => state.records);
  const [pendingCount, setPendingCount] = useState<number>();

  useEffect(() => {
    // Sync meets the same read failure, and reports it.
    dispatch(countPendingChanges()).then(setPendingCount, () => undefined);
  }, [dispatch, records]);

  return pendingCount;
}
