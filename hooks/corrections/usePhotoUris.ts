import { useQueries } from '@tanstack/react-query';

import { getPhotoKey } from '@/domain/media/mediaKeys';
import { useServices } from '@/hooks/useServices';
import { getPhotoFileUri } from '@/services/corrections/photoFiles';

/** Returns the URI of each page's photo, or null while it is unavailable. */
export function usePhotoUris(
  uid: string,
  pageIds: string[],
  location: 'device' | 'server',
): (string | null)[] {
  const { mediaStore } = useServices();
  const queries = useQueries({
    queries: pageIds.map((pageId) => ({
      queryKey: ['photoUri', location, pageId],
      queryFn: () =>
        location === 'device'
          ? getPhotoFileUri(uid, pageId)
          : mediaStore.getUrl(getPhotoKey(uid, pageId)),
      // A signed URL expires, so it must not outlive its screen.
      gcTime: 0,
      retry: false,
      refetchOnWindowFocus: false,
    })),
  });
  return queries.map(({ data }) => data ?? null);
}
