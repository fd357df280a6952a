import { hashKey, type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import { useAppDispatch } from '@/hooks/useStore';
import { loadQueryResult, saveQueryResult } from '@/store/persistence/queryCache';

type PersistedQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval'
> & {
  queryKey: QueryKey;
  /** Parses the result of `queryFn`, and its own output after a JSON round trip. */
  schema: z.ZodType<Data>;
  queryFn: () => Promise<unknown>;
};

type PersistedQueryResult<Data> = {
  /** The server's result, or else the stored one. */
  data: Data | undefined;
  /** True while there is no `data` and some may still arrive. */
  isLoading: boolean;
  isFetching: boolean;
  /** The failure of the last fetch. `data` may be present too. */
  error: Error | null;
  refetch: () => void;
};

/** A query whose last result is stored under the owner's keys, and stays readable offline. */
export function usePersistedQuery<Data>({
  queryKey,
  schema,
  queryFn,
  ...options
}: PersistedQueryOptions<Data>): PersistedQueryResult<Data> {
  const dispatch = useAppDispatch();
  const queryHash = hashKey(queryKey);

  const storedQuery = useQuery({
    queryKey: ['storedQueryResult', queryHash],
    // Wrapped, because react-query rejects undefined as a result.
    queryFn: async () => ({ result: await dispatch(loadQueryResult(queryHash, schema)) }),
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
  const serverQuery = useQuery({
    ...options,
    queryKey,
    queryFn: async () => {
      const result = schema.parse(await queryFn());
      await dispatch(saveQueryResult(queryHash, result));
      return result;
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });

  const data = serverQuery.data === undefined ? storedQuery.data?.result : serverQuery.data;
  return {
    data,
    isLoading: data === undefined && (storedQuery.isLoading || serverQuery.isLoading),
    isFetching: serverQuery.isFetching,
    error: serverQuery.error,
    refetch: () => void serverQuery.refetch(),
  };
}
