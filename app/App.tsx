import '@/locales/i18n';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { createAppStore } from '@/store/createAppStore';

import { AppContent } from './AppContent';
import { CrashScreen } from './CrashScreen';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  // Created above the error boundary, so that a retry after a crash keeps unsaved changes.
  const [store] = useState(() => createAppStore(services));
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: 0 } },
      }),
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={(error) => services.crashReporter.reportError(error)}
        >
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <QueryClientProvider client={queryClient}>
                <AppContent />
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
