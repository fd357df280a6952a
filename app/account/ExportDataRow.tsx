import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/account/ActionRow';
import { showToast } from '@/components/ui/toast';
import { GRADIENTS } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppDispatch } from '@/hooks/useStore';
import { exportData } from '@/store/account/exportData';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const account = useAccount();
  const dataExport = useMutation({
    mutationFn: () => dispatch(exportData(account)),
    onSuccess: ({ isComplete }) => {
      if (!isComplete) showToast({ tone: 'info', message: t('export.incomplete') });
    },
    onError: () => showToast({ tone: 'error', message: t('export.failed') }),
  });

  return (
    <ActionRow
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      icon={Download}
      gradient={GRADIENTS.violet}
      isBusy={dataExport.isPending}
      onPress={dataExport.mutate}
    />
  );
}
