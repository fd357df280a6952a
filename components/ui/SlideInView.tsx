import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from './useAnimatedProgress';

const SLIDE_DISTANCE = 32;

/** Fades in and slides up when mounted. */
export function SlideInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useAnimatedProgress(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: SLIDE_DISTANCE * (1 - progress.get()) }],
  }));

  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
