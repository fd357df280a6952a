import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackTitleSheet } from '@/components/flashcards/PackTitleSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { showToast } from '@/components/ui/toast';
import type { Pack } from '@/domain/records/packSchema';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

type Props = { pack: Pack; cardCount: number; onDeleted: () => void };

export function PackMenu({ pack, cardCount, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const dispatch = useAppDispatch();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  function deletePack(): void {
    // The dialog accepts a second tap while it fades out.
    if (openDialog !== 'delete') return;
    closeDialog();
    dispatch(deleteRecord('packs', pack.id));
    showToast({
      message: t('pack.deleted'),
      action: { label: t('undo'), onPress: () => dispatch(saveRecord('packs', pack)) },
    });
    onDeleted();
  }

  return (
    <>
      <OverflowMenu
        accessibilityLabel={t('pack.menu')}
        items={[
          { label: t('pack.rename'), icon: Pencil, onPress: () => setOpenDialog('rename') },
          { label: t('pack.delete'), icon: Trash, onPress: () => setOpenDialog('delete') },
        ]}
      />
      <PackTitleSheet
        isVisible={openDialog === 'rename'}
        heading={t('pack.rename')}
        submitLabel={t('common:save')}
        savedTitle={pack.title}
        onSubmit={(title) => dispatch(saveRecord('packs', { ...pack, title }))}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        isDestructive
        icon={Trash}
        title={t('pack.deleteTitle')}
        message={t('pack.deleteMessage', {
          title: pack.title,
          cards: t('common:cardCount', { count: cardCount }),
        })}
        confirmLabel={t('pack.deleteConfirm')}
        onConfirm={deletePack}
        onCancel={closeDialog}
      />
    </>
  );
}
