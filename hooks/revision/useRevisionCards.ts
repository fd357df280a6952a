import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { useAppDispatch } from '@/hooks/useStore';
import { loadExamCards, loadScopeCards } from '@/store/revision/revisionCards';

/** Loads the cards once per mounted screen. Without `scopeId`, loads today's exam cards. */
export function useRevisionCards(scopeId: string | undefined): UseQueryResult<ReviewCard[]> {
  const dispatch = useAppDispatch();
  const screenId = useId();
  return useQuery({
    queryKey: ['revisionCards', screenId, scopeId],
    queryFn: () => dispatch(scopeId === undefined ? loadExamCards() : loadScopeCards(scopeId)),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}
