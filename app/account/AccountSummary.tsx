import type { ReactElement } from 'react';

import { SyncStatusRow } from '@/app/sync/SyncStatusRow';
import { AccountHeader } from '@/components/account/AccountHeader';
import { Card } from '@/components/ui/Card';
import { useAccount } from '@/hooks/account/useAccount';
import { useSignIn } from '@/hooks/account/useSignIn';

export function AccountSummary(): ReactElement {
  const account = useAccount();
  const signIn = useSignIn();

  return (
    <>
      <AccountHeader account={account} onSignIn={signIn} />
      {account && (
        <Card>
          <SyncStatusRow onSignIn={signIn} />
        </Card>
      )}
    </>
  );
}
