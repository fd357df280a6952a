import Files from 'lucide-react-native/icons/files';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { GRADIENTS } from '@/constants/theme';
import { formatDate } from '@/locales/formatDate';

type Props = {
  /** The text that lost the conflict. */
  text: string;
  editedAt: number;
  /** Includes the version that `text` belongs to. */
  versionCount: number;
  onRestore: () => void;
  onDiscard: () => void;
};

/** Announces another version of a text, and opens a sheet to restore or discard it. */
export function ConflictNotice(props: Props): ReactElement {
  const { text, editedAt, versionCount, onRestore, onDiscard } = props;
  const { t } = useTranslation('sync');
  const [overlay, setOverlay] = useState<'sheet' | 'discardDialog' | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setOverlay('sheet');
  }

  function closeOverlay(runAction?: () => void): void {
    setOverlay(null);
    runAction?.();
  }

  return (
    <>
      <Card onPress={openSheet}>
        <ListRow
          hasChevron
          title={t('conflict.versionCount', { count: versionCount })}
          subtitle={t('conflict.cause')}
          leading={<IconTile icon={Files} gradient={GRADIENTS.amber} />}
        />
      </Card>
      <Sheet
        isVisible={overlay === 'sheet'}
        title={t('conflict.sheetTitle')}
        onClose={() => closeOverlay()}
        footer={
          <ButtonRow>
            <Button
              variant="danger"
              label={t('conflict.discard')}
              onPress={() => setOverlay('discardDialog')}
            />
            <Button label={t('conflict.restore')} onPress={() => closeOverlay(onRestore)} />
          </ButtonRow>
        }
      >
        <AppText color="textSecondary">{t('conflict.explanation')}</AppText>
        <Card>
          <Badge tone="warning" label={formatDate(editedAt, 'dayMonthTime')} />
          <AppText selectable variant="reading">
            {text}
          </AppText>
        </Card>
      </Sheet>
      <ConfirmDialog
        isDestructive
        isVisible={overlay === 'discardDialog'}
        icon={Trash}
        title={t('conflict.discardTitle')}
        message={t('conflict.discardMessage')}
        confirmLabel={t('conflict.discard')}
        onConfirm={() => closeOverlay(onDiscard)}
        onCancel={openSheet}
      />
    </>
  );
}
