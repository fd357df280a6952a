import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppDispatch } from '@/hooks/useStore';
import { loadSearchIndex, type SearchIndex } from '@/store/search/loadSearchIndex';

/** Loads the index again whenever the screen regains focus, because a card may have been edited. */
export function useSearchIndex(): UseQueryResult<SearchIndex> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['searchIndex'],
    queryFn: () => dispatch(loadSearchIndex()),
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    // Structural sharing would compare every entry with its previous version.
    structuralSharing: false,
  });
}
