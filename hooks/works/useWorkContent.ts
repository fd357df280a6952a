import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WorkContent } from '@/domain/works/workSchema';
import { loadWorkContent } from '@/services/works/workIndex';

export function useWorkContent(workId: string): UseQueryResult<WorkContent> {
  return useQuery({
    queryKey: ['workContent', workId],
    queryFn: () => loadWorkContent(workId),
    staleTime: Infinity,
    retry: false,
  });
}
