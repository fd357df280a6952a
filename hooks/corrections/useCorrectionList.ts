import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

import { summarizeCorrection } from '@/domain/corrections/correction';
import {
  correctionSchema,
  type CorrectionSummary,
  correctionSummarySchema,
} from '@/domain/corrections/correctionSchemas';
import { getCollectionPath } from '@/domain/sync/syncProtocol';
import { usePersistedQuery } from '@/hooks/sync/usePersistedQuery';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import type { ListOptions } from '@/services/remoteStore/remoteStore';
import { closeCorrectionDraft } from '@/store/corrections/correctionDrafts';
import { saveQueryResult } from '@/store/persistence/queryCache';

import { CORRECTION_LISTS_KEY, getCorrectionKey } from './correctionQueries';

const summariesSchema = z.array(correctionSummarySchema);

/** Lists corrections, newest first. Each replaces its draft on the device, and opens offline. */
export function useCorrectionList(
  uid: string,
  options: ListOptions,
): ReturnType<typeof usePersistedQuery<CorrectionSummary[]>> {
  const dispatch = useAppDispatch();
  const { remoteStore } = useServices();

  return usePersistedQuery({
    queryKey: [...CORRECTION_LISTS_KEY, options],
    schema: summariesSchema,
    queryFn: async () => {
      const path = getCollectionPath(uid, 'corrections');
      const documents = await remoteStore.listDocuments(path, options);
      const corrections = documents.map((document) => correctionSchema.parse(document));
      for (const correction of corrections) {
        void dispatch(saveQueryResult(hashKey(getCorrectionKey(correction.id)), correction));
        void dispatch(closeCorrectionDraft(correction));
      }
      return corrections
        .map(summarizeCorrection)
        .sort((first, second) => second.createdAt - first.createdAt);
    },
  });
}
