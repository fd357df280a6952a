import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';

import { useTheme } from './theme';
import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: string;
  trackColor?: string;
  height?: number;
};

export function ProgressBar({
  progress,
  accessibilityLabel,
  color,
  trackColor,
  height = 6,
}: Props): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.border }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color ?? colors.primaryText }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
