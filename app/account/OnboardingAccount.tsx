import LogIn from 'lucide-react-native/icons/log-in';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSyncOutcome } from '@/hooks/account/useSyncOutcome';

import { SignOutRow } from './SignOutRow';

/** Offers sign-in to a guest, and explains to a signed-in student why no subject is chosen yet. */
export function OnboardingAccount(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const signIn = useSignIn();
  const syncOutcome = useSyncOutcome();

  if (!account) {
    return (
      <Button
        variant="secondary"
        size="compact"
        icon={LogIn}
        label={t('haveAccount')}
        onPress={signIn}
      />
    );
  }
  return (
    <Card>
      <ListRow
        title={t('signedIn.title')}
        subtitle={account.email}
        leading={<IconTile icon={UserRoundCheck} gradient={GRADIENTS.green} />}
      />
      <AppText color="textSecondary">
        {t(syncOutcome === 'synced' ? 'firstSync.empty' : 'firstSync.failed')}
      </AppText>
      <SignOutRow />
    </Card>
  );
}
