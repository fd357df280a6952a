import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useTabLock } from '@/hooks/sync/useTabLock';
import { TakeOverHandlerContext } from '@/hooks/sync/useTakeOverHandler';
import { useAreFontsSettled } from '@/hooks/useAreFontsSettled';

/** Mounts `children` only while this tab holds the stored data. They must create the store. */
export function TabLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('sync');
  const colorScheme = useColorScheme();
  const areFontsSettled = useAreFontsSettled();
  const { status, takeOver, takeOverHandlerRef } = useTabLock();

  if (status === 'held') {
    return <TakeOverHandlerContext value={takeOverHandlerRef}>{children}</TakeOverHandlerContext>;
  }
  if (status === 'acquiring' || !areFontsSettled) return null;
  return (
    <ThemeProvider isDark={colorScheme === 'dark'}>
      <Screen>
        <StateView
          icon={AppWindow}
          badgeIcon={ArrowLeftRight}
          title={t('otherTab.title')}
          message={t('otherTab.message')}
          action={{
            label: t('otherTab.takeOver'),
            isLoading: status === 'takingOver',
            onPress: takeOver,
          }}
        />
      </Screen>
    </ThemeProvider>
  );
}
