import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GeographyQuestion } from '@/domain/geography/questionTypes';

/** Loads every map and climogram question. Their data is evaluated only once `isEnabled`. */
export function useGeographyQuestions(isEnabled: boolean): UseQueryResult<GeographyQuestion[]> {
  return useQuery({
    queryKey: ['geographyQuestions'],
    queryFn: async () =>
      (await import('@/services/geography/questionBank')).listGeographyQuestions(),
    enabled: isEnabled,
    // The default mode pauses a query while the device is offline.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}
