import { hashKey, useQueryClient } from '@tanstack/react-query';

import type { Entitlement } from '@/domain/subscription/entitlement';
import { useAppDispatch } from '@/hooks/useStore';
import { saveQueryResult } from '@/store/persistence/queryCache';

import { ENTITLEMENT_QUERY_KEY } from './useEntitlement';

/** Returns a function that replaces the result of `useEntitlement` with a newer one. */
export function useSaveEntitlement(): (entitlement: Entitlement | null) => Promise<void> {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return async (entitlement) => {
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, { entitlement });
    await dispatch(saveQueryResult(hashKey(ENTITLEMENT_QUERY_KEY), { entitlement }));
  };
}
