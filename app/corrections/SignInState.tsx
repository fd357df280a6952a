import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { useSignIn } from '@/hooks/account/useSignIn';

export function SignInState(): ReactElement {
  const { t } = useTranslation('corrections');
  const signIn = useSignIn();
  return (
    <StateView
      icon={ClipboardCheck}
      badgeIcon={Lock}
      title={t('signIn.title')}
      message={t('signIn.message')}
      action={{ label: t('signIn.action'), onPress: () => signIn() }}
    />
  );
}
