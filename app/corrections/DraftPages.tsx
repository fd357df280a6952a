import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageCard } from '@/components/corrections/PageCard';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { usePageProcessing } from '@/hooks/corrections/usePageProcessing';
import { usePhotoUris } from '@/hooks/corrections/usePhotoUris';
import { useAppDispatch } from '@/hooks/useStore';
import { movePage, removePage, updatePage } from '@/store/corrections/draftPages';

export function DraftPages({ uid, draft }: { uid: string; draft: CorrectionDraft }): ReactElement {
  const { t } = useTranslation('corrections');
  const dispatch = useAppDispatch();
  const { id, pages } = draft;
  const { retryPage } = usePageProcessing(draft);
  const pageIds = pages.map((page) => page.id);
  const photoUris = usePhotoUris(uid, pageIds, 'device');
  const [pageIdToRemove, setPageIdToRemove] = useState<string>();

  function confirmRemoval(): void {
    if (pageIdToRemove !== undefined) dispatch(removePage(id, pageIdToRemove));
    setPageIdToRemove(undefined);
  }

  return (
    <>
      {pages.some(({ status }) => status !== 'failed') && (
        <Notice
          tone="primary"
          icon={Info}
          title={t('editor.checkTitle')}
          message={t('editor.checkMessage')}
        />
      )}
      {pages.map((page, index) => (
        <PageCard
          key={page.id}
          page={page}
          pageIndex={index}
          pageCount={pages.length}
          photoUri={photoUris[index] ?? null}
          onTranscriptChange={(transcript) => dispatch(updatePage(id, page.id, { transcript }))}
          onMove={(toIndex) => dispatch(movePage(id, index, toIndex))}
          onRemove={() => setPageIdToRemove(page.id)}
          onRetry={() => retryPage(page.id)}
        />
      ))}
      <ConfirmDialog
        isDestructive
        isVisible={pageIdToRemove !== undefined}
        icon={Trash}
        title={t('page.removal.title')}
        message={t('page.removal.message')}
        confirmLabel={t('page.removal.confirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setPageIdToRemove(undefined)}
      />
    </>
  );
}
