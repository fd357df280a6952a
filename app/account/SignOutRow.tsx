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
import { useAppDispatch } from '@/hooks/useStore';
import { prepareSignOut } from '@/store/account/prepareSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { sessionManager } = useAccountContext();

  function showFailure(): void {
    showToast({ tone: 'error', message: t('signOut.failed') });
  }

  const preparation = useMutation({
    mutationFn: () => dispatch(prepareSignOut()),
    onError: showFailure,
  });
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut(), onError: showFailure });
  const { pendingCount = 0, deviceOnlyKinds = [] } = preparation.data ?? {};
  const workList = deviceOnlyKinds.map((kind) => t(`signOut.deviceOnlyKinds.${kind}`)).join(', ');
  const warnings = [
    pendingCount > 0 && t('signOut.pendingMessage', { count: pendingCount }),
    deviceOnlyKinds.length > 0 && t('signOut.deviceOnlyMessage', { workList }),
  ].filter(Boolean);
  const dialogContent =
    warnings.length > 0
      ? {
          icon: CloudAlert,
          title: t('signOut.pendingQuestion'),
          message: warnings.join('\n\n'),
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
