import { useCallback, useEffect, useRef, useState } from 'react';

import { acquireTabLock } from '@/services/tabLock';

import type { TakeOverHandlerRef } from './useTakeOverHandler';

type TabLock = {
  status: 'acquiring' | 'held' | 'heldByOtherTab' | 'takingOver';
  takeOver: () => void;
  takeOverHandlerRef: TakeOverHandlerRef;
};

/** Holds the web's tab lock from mount until the page closes or another tab takes over. */
export function useTabLock(): TabLock {
  const [status, setStatus] = useState<TabLock['status']>('acquiring');
  const takeOverHandlerRef: TakeOverHandlerRef = useRef(null);

  const requestLock = useCallback((isTakeOver: boolean) => {
    void acquireTabLock(isTakeOver).then(async (lock) => {
      if (lock) {
        setStatus('held');
        await lock.whenStolen;
      }
      setStatus('heldByOtherTab');
      await takeOverHandlerRef.current?.();
      lock?.release();
    });
  }, []);

  useEffect(() => requestLock(false), [requestLock]);

  function takeOver(): void {
    setStatus('takingOver');
    requestLock(true);
  }

  return { status, takeOver, takeOverHandlerRef };
}
