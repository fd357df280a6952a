import { createContext, type RefObject, useContext, useEffect } from 'react';

import type { SessionManager } from '@/store/account/SessionManager';

export type TakeOverHandlerRef = RefObject<(() => Promise<void>) | null>;

export const TakeOverHandlerContext = createContext<TakeOverHandlerRef | null>(null);

/** Closes `sessionManager` before another browser tab reads the data. */
export function useTakeOverHandler(sessionManager: SessionManager): void {
  const handlerRef = useContext(TakeOverHandlerContext);

  useEffect(() => {
    if (handlerRef) handlerRef.current = () => sessionManager.close();
  }, [handlerRef, sessionManager]);
}
