import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/toast';
import { useAccount } from '@/hooks/account/useAccount';
import { useSync } from '@/hooks/sync/useSync';
import { useAppearance } from '@/hooks/useAppearance';
import { useAreFontsSettled } from '@/hooks/useAreFontsSettled';
import { useStudyData } from '@/hooks/useStudyData';

import { AccountAlerts } from './account/AccountAlerts';
import { RootNavigator } from './navigation/RootNavigator';
import { ReminderScheduler } from './reminders/ReminderScheduler';
import { SimulationWatcher } from './simulations/SimulationWatcher';
import { StorageAlerts } from './StorageAlerts';
import { SubscriptionRefresh } from './subscription/SubscriptionRefresh';

/** Keeps the splash screen until the fonts and the study data have loaded. */
export function AppContent(): ReactElement | null {
  const { t } = useTranslation();
  const areFontsSettled = useAreFontsSettled();
  const { loadStatus, retryLoad } = useStudyData();
  const account = useAccount();
  const { isDark } = useAppearance();
  const isReady = areFontsSettled && (loadStatus === 'loaded' || loadStatus === 'failed');

  useSync(isReady && loadStatus === 'loaded');

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider isDark={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {loadStatus === 'failed' ? (
        <Screen>
          <ErrorState
            title={t('loadFailure.title')}
            message={t('loadFailure.message')}
            onRetry={retryLoad}
          />
        </Screen>
      ) : (
        <RootNavigator />
      )}
      <StorageAlerts />
      <AccountAlerts />
      {account && <SubscriptionRefresh />}
      {account && loadStatus === 'loaded' && <SimulationWatcher />}
      {loadStatus === 'loaded' && <ReminderScheduler />}
      <ToastHost />
    </ThemeProvider>
  );
}
