import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Spinner } from '@/components/ui/Spinner';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { TYPOGRAPHY } from '@/constants/theme';
import { isPagePending } from '@/domain/corrections/correctionDraft';
import { type DraftPage, MAX_STORED_TEXT_LENGTH } from '@/domain/records/correctionDraftSchemas';

import { FailureNotice } from './FailureNotice';
import { PagePhoto } from './PagePhoto';
import { PageThumbnail } from './PageThumbnail';

type Props = {
  page: DraftPage;
  pageIndex: number;
  pageCount: number;
  photoUri: string | null;
  onTranscriptChange: (transcript: string) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onRetry: () => void;
};

/** One photographed page: its status, and then its editable transcript. */
export function PageCard({
  page,
  pageIndex,
  pageCount,
  photoUri,
  onTranscriptChange,
  onMove,
  onRemove,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const pageNumber = pageIndex + 1;
  const moveItems = [
    { label: t('page.moveUp'), icon: ArrowUp, toIndex: pageIndex - 1 },
    { label: t('page.moveDown'), icon: ArrowDown, toIndex: pageIndex + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < pageCount)
    .map(({ toIndex, ...item }) => ({ ...item, onPress: () => onMove(toIndex) }));

  return (
    <Card>
      <ListRow
        title={t('page.title', { pageNumber })}
        subtitle={t(`page.statuses.${page.status}`)}
        leading={
          <Touchable
            aria-label={t('page.photo', { pageNumber })}
            aria-expanded={isPhotoOpen}
            onPress={() => setIsPhotoOpen(!isPhotoOpen)}
          >
            <PageThumbnail uri={photoUri} />
          </Touchable>
        }
        trailing={
          <>
            {isPagePending(page) && <Spinner />}
            <OverflowMenu
              accessibilityLabel={t('page.menu', { pageNumber })}
              items={[...moveItems, { label: t('page.remove'), icon: Trash, onPress: onRemove }]}
            />
          </>
        }
      />
      {isPhotoOpen && photoUri !== null && <PagePhoto uri={photoUri} pageNumber={pageNumber} />}
      {page.status === 'transcribed' && (
        <TextField
          multiline
          isLabelHidden
          label={t('page.transcript', { pageNumber })}
          helperText={page.transcript === '' ? t('page.noText') : undefined}
          value={page.transcript}
          maxLength={MAX_STORED_TEXT_LENGTH}
          autoCorrect={false}
          onChangeText={onTranscriptChange}
          style={styles.transcript}
        />
      )}
      {page.failure && (
        <>
          <FailureNotice title={t('page.failure')} failure={page.failure} />
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('common:retry')}
            onPress={onRetry}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 180, maxHeight: 240, lineHeight: TYPOGRAPHY.reading.lineHeight },
});
