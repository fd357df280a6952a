import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

type Props = { isVisible: boolean; onConfirm: () => void; onCancel: () => void };

export function DiscardCardDialog(dialogProps: Props): ReactElement {
  const { t } = useTranslation('packs');
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon={Pencil}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
    />
  );
}
