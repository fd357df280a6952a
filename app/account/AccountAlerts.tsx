import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { useAccountContext } from '@/hooks/account/useAccountContext';
import { useIsSignInExpired } from '@/hooks/account/useIsSignInExpired';
import { useObservableState } from '@/hooks/useObservableState';
import { i18n } from '@/locales/i18n';

const STATUS_ICONS = {
  opening: ShieldCheck,
  completing: ShieldCheck,
  cancelled: LogIn,
  refused: ShieldX,
  unreachable: WifiOff,
  failed: TriangleAlert,
};

/** Shows the state of a sign-in, and announces a change of owner or an expired sign-in. */
export function AccountAlerts(): ReactElement | null {
  const { t } = useTranslation('account');
  const { session, sessionManager, signInFlow } = useAccountContext();
  const status = useObservableState(signInFlow.status);
  const isSignInExpired = useIsSignInExpired();

  useEffect(() => {
    if (session.change) showToast({ message: i18n.t(`account:changes.${session.change}`) });
  }, [session.change]);

  useEffect(() => {
    if (!isSignInExpired || sessionManager.isSigningOut) return;
    showToast({
      tone: 'info',
      message: i18n.t('account:expired'),
      action: { label: i18n.t('account:signIn'), onPress: () => void signInFlow.startSignIn({}) },
    });
  }, [isSignInExpired, sessionManager, signInFlow]);

  if (status === 'idle') return null;
  const isBusy = status === 'opening' || status === 'completing';
  return (
    <ConfirmDialog
      isVisible
      icon={STATUS_ICONS[status]}
      title={t(`signInStatuses.${status}.title`)}
      message={t(`signInStatuses.${status}.message`)}
      confirmLabel={t(isBusy ? 'pleaseWait' : 'retry')}
      cancelLabel={t('notNow')}
      isConfirming={isBusy}
      onConfirm={() => void signInFlow.retrySignIn()}
      onCancel={() => signInFlow.cancelSignIn()}
    />
  );
}
