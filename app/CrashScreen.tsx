import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const colorScheme = useColorScheme();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ThemeProvider isDark={colorScheme === 'dark'}>
      <Screen>
        <ErrorState onRetry={resetErrorBoundary} />
      </Screen>
    </ThemeProvider>
  );
}
