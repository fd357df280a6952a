import type { Entitlement } from '@/domain/subscription/entitlement';
import { useSaveQueryData } from '@/hooks/sync/useSaveQueryData';

import { ENTITLEMENT_QUERY_KEY } from './useEntitlement';

/** Returns a function that replaces the result of `useEntitlement` with a newer one. */
export function useSaveEntitlement(): (entitlement: Entitlement | null) => Promise<void> {
  const saveQueryData = useSaveQueryData();
  return (entitlement) => saveQueryData(ENTITLEMENT_QUERY_KEY, { entitlement });
}
