import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useObservableState } from '@/hooks/useObservableState';
import { ObservableState } from '@/store/ObservableState';

import { DevMenu } from './DevMenu';
import { registerMenuShortcut } from './registerMenuShortcut';

const OPENING_TOUCH_COUNT = 3;

const isMenuOpen = new ObservableState(false);

registerMenuShortcut(() => isMenuOpen.setValue(true));

function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
  if (nativeEvent.touches.length === OPENING_TOUCH_COUNT) isMenuOpen.setValue(true);
}

/** Renders the dev menu beside `children`. It draws nothing until it is opened. */
export function DevMenuHost({ children }: { children?: ReactNode }): ReactElement {
  const isOpen = useObservableState(isMenuOpen);
  const colorScheme = useColorScheme();

  return (
    <View style={styles.root} onTouchStart={handleTouchStart}>
      {children}
      {isOpen && (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={StyleSheet.absoluteFill}>
          <ThemeProvider isDark={colorScheme === 'dark'}>
            <DevMenu onClose={() => isMenuOpen.setValue(false)} />
          </ThemeProvider>
        </SafeAreaProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
