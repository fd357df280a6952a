import { z } from 'zod';

import { usePersistedQuery } from './sync/usePersistedQuery';
import { useServices } from './useServices';

const CATALOGUE_STALE_TIME_MS = 60 * 60_000;

/** Returns the last download of a public collection, or `bundledEntries` while that is empty. */
export function useCatalogue<Entry>(
  collectionPath: string,
  entrySchema: z.ZodType<Entry>,
  bundledEntries: readonly Entry[],
): readonly Entry[] {
  const { remoteStore } = useServices();
  const { data: entries = [] } = usePersistedQuery({
    queryKey: ['catalogue', collectionPath],
    schema: z.array(entrySchema),
    // An entry that only a later release can read is skipped.
    queryFn: async () => {
      const documents = await remoteStore.listDocuments(collectionPath);
      return documents.filter((document) => entrySchema.safeParse(document).success);
    },
    staleTime: CATALOGUE_STALE_TIME_MS,
  });
  return entries.length > 0 ? entries : bundledEntries;
}
