import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';
import { getFailureReason } from '@/domain/backend/BackendError';
import { useAccountContext } from '@/hooks/account/useAccountContext';
import { useGoBack } from '@/hooks/account/useGoBack';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useSignIn } from '@/hooks/account/useSignIn';

import { ExportDataRow } from './ExportDataRow';

const CONSEQUENCES = [
  { id: 'data', icon: Eraser, gradient: GRADIENTS.rose },
  { id: 'timing', icon: Clock, gradient: GRADIENTS.blue },
  { id: 'subscription', icon: CreditCard, gradient: GRADIENTS.amber },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { session, sessionManager } = useAccountContext();
  const goBack = useGoBack();
  const signIn = useSignIn();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const openDialog = useSignedInAction('deleteAccount', () => setIsDialogVisible(true));
  const deletion = useMutation({
    mutationFn: () => sessionManager.deleteAccount(),
    onMutate: () => setIsDialogVisible(false),
  });
  const header = <ScreenHeader title={t('deletion.title')} onBack={goBack} />;

  if (!session.account) {
    return (
      <Screen header={header}>
        <StateView
          icon={UserRoundX}
          title={t('guest.title')}
          message={t('deletion.guestMessage')}
          action={{ label: t('signIn'), onPress: signIn }}
        />
      </Screen>
    );
  }

  const isOffline = getFailureReason(deletion.error) === 'offline';
  const footer = (
    <>
      {deletion.isError && (
        <View role="alert">
          <Notice
            tone="error"
            icon={TriangleAlert}
            title={t('deletion.failureTitle')}
            message={t(isOffline ? 'deletion.offline' : 'deletion.failed')}
          />
        </View>
      )}
      <Button
        variant="danger"
        label={t('deletion.action')}
        isLoading={deletion.isPending}
        onPress={openDialog}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StateView
        icon={UserRoundX}
        gradient={GRADIENTS.rose}
        title={t('deletion.heading')}
        message={t('deletion.message', { email: session.account.email })}
      />
      <Card>
        {CONSEQUENCES.map(({ id, icon, gradient }) => (
          <ListRow
            key={id}
            title={t(`deletion.${id}.title`)}
            subtitle={t(`deletion.${id}.body`)}
            leading={<IconTile icon={icon} gradient={gradient} />}
          />
        ))}
      </Card>
      <Card>
        <ExportDataRow />
      </Card>
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        icon={UserRoundX}
        title={t('deletion.question')}
        message={t('deletion.warning')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deletion.mutate}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
