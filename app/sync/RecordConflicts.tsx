import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ConflictNotice } from '@/components/sync/ConflictNotice';
import { showToast } from '@/components/ui/toast';
import { COLLECTIONS, type CollectionName } from '@/domain/records/collections';
import type { ConflictCopy } from '@/domain/records/conflictCopySchema';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deleteRecord } from '@/store/records/recordThunks';
import { restoreConflictCopy, selectConflictCopies } from '@/store/sync/conflictCopies';

type Props = {
  collection: CollectionName;
  recordId: string;
  /** Converts a stored field that is not plain text, such as HTML, for display. */
  formatText?: (storedText: string) => string;
};

/** Offers the conflict copies of a loaded record, newest first. Place it above the editor. */
export function RecordConflicts({
  collection,
  recordId,
  formatText = (storedText) => storedText,
}: Props): ReactElement | null {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const copies = useAppSelector(
    (state) => selectConflictCopies(state, collection, recordId),
    shallowEqual,
  );
  const [newestCopy] = copies;
  if (!newestCopy) return null;

  function restoreCopy(copy: ConflictCopy): void {
    dispatch(restoreConflictCopy(collection, copy)).then(
      () => showToast({ tone: 'success', message: t('conflict.restored') }),
      () => showToast({ tone: 'error', message: t('conflict.restoreFailed') }),
    );
  }

  const texts = (COLLECTIONS[collection].textFields ?? []).map((field) =>
    formatText(newestCopy.textsByField[field] ?? ''),
  );
  return (
    <ConflictNotice
      text={texts.join('\n\n').trim()}
      editedAt={newestCopy.editedAt}
      versionCount={copies.length}
      onRestore={() => restoreCopy(newestCopy)}
      onDiscard={() => dispatch(deleteRecord('conflictCopies', newestCopy.id))}
    />
  );
}
