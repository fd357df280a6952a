import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/account/ActionRow';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';

import { ExportDataRow } from './ExportDataRow';
import { SignOutRow } from './SignOutRow';

export function DataSettings(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <>
      <SectionHeader title={t('dataSection')} />
      <Card>
        <ActionRow
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          icon={ShieldCheck}
          gradient={GRADIENTS.green}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportDataRow />
      </Card>
      {account && (
        <Card>
          <SignOutRow />
          <ActionRow
            title={t('deletion.title')}
            subtitle={t('deletion.subtitle')}
            icon={UserRoundX}
            gradient={GRADIENTS.rose}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      )}
    </>
  );
}
