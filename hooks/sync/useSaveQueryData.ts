import { hashKey, type QueryKey, useQueryClient } from '@tanstack/react-query';

import { useAppDispatch } from '@/hooks/useStore';
import { saveQueryResult } from '@/store/persistence/queryCache';

/** Returns a function that replaces the result of a persisted query with a function's response. */
export function useSaveQueryData(): (queryKey: QueryKey, data: unknown) => Promise<void> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  return async (queryKey, data) => {
    // A fetch that started earlier would overwrite `data` with an older result.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
    await dispatch(saveQueryResult(hashKey(queryKey), data));
  };
}
