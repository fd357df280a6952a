import { createContext, type RefObject, useContext, useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { closeStore, flushWrites } from '@/store/persistence/persistenceThunks';

export type TakeOverHandlerRef = RefObject<(() => Promise<void>) | null>;

export const TakeOverHandlerContext = createContext<TakeOverHandlerRef | null>(null);

/** Closes the store before another browser tab reads the data. */
export function useTakeOverHandler(): void {
  const dispatch = useAppDispatch();
  const handlerRef = useContext(TakeOverHandlerContext);

  useEffect(() => {
    if (!handlerRef) return;
    handlerRef.current = async () => {
      // The repository has reported a failure, and the other tab must get the data regardless.
      await dispatch(flushWrites()).catch(() => undefined);
      await dispatch(closeStore());
    };
  }, [dispatch, handlerRef]);
}
