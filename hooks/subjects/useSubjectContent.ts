import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SubjectContent } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';

function getSubjectContentQuery(subjectId: SubjectId): UseQueryOptions<SubjectContent> {
  return {
    queryKey: ['subjectContent', subjectId],
    queryFn: () => loadSubjectContent(subjectId),
    // The default mode pauses a query while the device is offline.
    networkMode: 'always',
    staleTime: Infinity,
    // The module registry keeps the content in memory, so eviction would free nothing.
    gcTime: Infinity,
    retry: false,
  };
}

export function useSubjectContent(subjectId: SubjectId): UseQueryResult<SubjectContent> {
  return useQuery(getSubjectContentQuery(subjectId));
}

/** Returns one query result per id, in the order of `subjectIds`. */
export function useSubjectContents(
  subjectIds: readonly SubjectId[],
): UseQueryResult<SubjectContent>[] {
  return useQueries({ queries: subjectIds.map(getSubjectContentQuery) });
}
