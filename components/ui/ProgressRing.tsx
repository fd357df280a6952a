import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';
import { useAnimatedProgress } from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  /** From 0 to 1. The ring is decorative: `children` or a text beside it states the value. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: string;
  trackColor?: string;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };

  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor ?? colors.border} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              animatedProps={arcProps}
              stroke={color ?? colors.primaryText}
              strokeDasharray={circumference}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
