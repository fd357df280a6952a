import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isPagePending } from '@/domain/corrections/correctionDraft';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { usePremiumAction } from '@/hooks/subscription/usePremiumAction';
import { useAppDispatch } from '@/hooks/useStore';
import { processPendingPages, updatePage } from '@/store/corrections/draftPages';

import { useEntitlementRefresh } from './useEntitlementRefresh';

/** Uploads and transcribes the draft's pending pages, also those that a restart interrupted. */
export function usePageProcessing({ id, pages }: CorrectionDraft): {
  retryPage: (pageId: string) => void;
} {
  const dispatch = useAppDispatch();
  const pendingPageId = pages.find(isPagePending)?.id;
  const { mutate: processPages } = useMutation({
    mutationFn: () => dispatch(processPendingPages(id)),
    // A run outlives its screen. The scope makes the next run wait for it.
    scope: { id },
  });

  useEffect(() => {
    if (pendingPageId !== undefined) processPages();
  }, [pendingPageId, processPages]);
  useEntitlementRefresh(pages.map(({ failure }) => failure));

  const retryPage = usePremiumAction('retryPage', (pageId: string) =>
    dispatch(updatePage(id, pageId, { status: 'uploading', failure: undefined })),
  );
  return { retryPage };
}
