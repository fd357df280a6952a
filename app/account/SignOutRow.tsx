import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/account/ActionRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { GRADIENTS } from '@/constants/theme';
import { useAccountContext } from '@/hooks/account/useAccountContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { prepareSignOut, selectHasDeviceOnlyWork } from '@/store/account/prepareSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { sessionManager } = useAccountContext();
  const hasDeviceOnlyWork = useAppSelector(selectHasDeviceOnlyWork);

  function showFailure(): void {
    showToast({ tone: 'error', message: t('signOut.failed') });
  }

  const preparation = useMutation({
    mutationFn: () => dispatch(prepareSignOut()),
    onError: showFailure,
  });
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut(), onError: showFailure });
  const pendingCount = preparation.data?.pendingCount ?? 0;
  const warnings = [
    pendingCount > 0 && t('signOut.pendingMessage', { count: pendingCount }),
    hasDeviceOnlyWork && t('signOut.deviceOnlyMessage'),
  ].filter(Boolean);
  const dialogContent =
    warnings.length > 0
      ? {
          icon: CloudAlert,
          title: t('signOut.pendingQuestion'),
          message: warnings.join(' '),
          confirmLabel: t('signOut.pendingConfirm'),
          isDestructive: true,
        }
      : {
          icon: LogOut,
          title: t('signOut.question'),
          message: t('signOut.message'),
          confirmLabel: t('signOut.confirm'),
        };

  return (
    <>
      <ActionRow
        title={t('signOut.title')}
        subtitle={t('signOut.subtitle')}
        icon={LogOut}
        gradient={GRADIENTS.amber}
        isBusy={preparation.isPending}
        onPress={preparation.mutate}
      />
      {preparation.isSuccess && (
        <ConfirmDialog
          {...dialogContent}
          isVisible
          isConfirming={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={preparation.reset}
        />
      )}
    </>
  );
}
