import Bell from 'lucide-react-native/icons/bell';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { usePushPermission } from '@/hooks/reminders/usePushPermission';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

import { ReminderList } from './ReminderList';

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders');
  const { data: settings, isError, refetch } = useReminderSettings();
  const { permission } = usePushPermission();

  function renderContent(): ReactElement {
    if (permission === 'unsupported') {
      return (
        <StateView
          icon={Bell}
          badgeIcon={Smartphone}
          title={t('unsupported.title')}
          message={t('unsupported.message')}
          action={{ label: t('unsupported.action'), onPress: navigation.goBack }}
        />
      );
    }
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    return settings ? <ReminderList settings={settings} /> : <Skeleton />;
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
