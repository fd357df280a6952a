import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS, RADII } from '@/constants/theme';

import { GradientView } from './GradientView';

/** The gradient of a dark header, from the top of the display to `overhang` below the header. */
export function HeaderBackdrop({ overhang }: { overhang: number }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <GradientView
      gradient={GRADIENTS.night}
      style={[styles.backdrop, { top: -top, left: -left, right: -right, bottom: -overhang }]}
    >
      {isFocused && <StatusBar style="light" />}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
});
