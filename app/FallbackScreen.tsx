import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

/** A screen that replaces the whole app. It hides the splash screen and uses the system's theme. */
export function FallbackScreen({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useColorScheme();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ThemeProvider isDark={colorScheme === 'dark'}>
      <StatusBar style="auto" />
      <Screen>{children}</Screen>
    </ThemeProvider>
  );
}
