import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StateView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/account/useAccount';
import { useSyncOutcome } from '@/hooks/account/useSyncOutcome';

/** Delays `children` for a signed-in student until the first sync has succeeded or failed. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('account');
  const account = useAccount();
  const syncOutcome = useSyncOutcome();

  if (!account || syncOutcome) return children;
  return (
    <Screen>
      <StateView icon={CloudDownload} title={t('firstSync.title')} message={t('firstSync.message')}>
        <Spinner />
      </StateView>
    </Screen>
  );
}
