import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SubjectContent } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { useServices } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';

function getSubjectContentQuery(
  subjectId: SubjectId,
  services: AppServices,
): UseQueryOptions<SubjectContent> {
  return {
    queryKey: ['subjectContent', subjectId],
    queryFn: () => loadSubjectContent(subjectId, services),
    // The default mode pauses a query while the device is offline.
    networkMode: 'always',
    staleTime: Infinity,
    // The module registry keeps the content in memory, so eviction would free nothing.
    gcTime: Infinity,
    retry: false,
    // Refetching a failed subject would unmount a session that is playing without it.
    refetchOnWindowFocus: false,
  };
}

export function useSubjectContent(subjectId: SubjectId): UseQueryResult<SubjectContent> {
  return useQuery(getSubjectContentQuery(subjectId, useServices()));
}

/** Returns one query result per id, in the order of `subjectIds`. */
export function useSubjectContents(
  subjectIds: readonly SubjectId[],
): UseQueryResult<SubjectContent>[] {
  const services = useServices();
  return useQueries({ queries: subjectIds.map((id) => getSubjectContentQuery(id, services)) });
}
