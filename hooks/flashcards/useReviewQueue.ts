import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import {
  loadReviewQueue,
  type ReviewQueue,
  type ReviewRequest,
} from '@/store/flashcards/reviewQueue';

/** Loads the queue once per mounted screen. Later changes to the store do not rebuild it. */
export function useReviewQueue(request: ReviewRequest): UseQueryResult<ReviewQueue | null> {
  const dispatch = useAppDispatch();
  const screenId = useId();
  return useQuery({
    queryKey: ['reviewQueue', screenId, request],
    queryFn: () => dispatch(loadReviewQueue(request)),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}
