import '@/locales/i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@/services/appServices';

import { SessionHost } from './account/SessionHost';
import { AppContent } from './AppContent';
import { CrashScreen } from './CrashScreen';
import { TabLockGate } from './sync/TabLockGate';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <TabLockGate>
          {/* Above the error boundary, so that a retry after a crash keeps unsaved changes. */}
          <SessionHost services={services}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => services.crashReporter.reportError(error)}
            >
              <AppContent />
            </ErrorBoundary>
          </SessionHost>
        </TabLockGate>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
