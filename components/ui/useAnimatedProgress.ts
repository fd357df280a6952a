import { useEffect } from 'react';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

/** Animates from 0 to `progress`, clamped to 0..1. `withTiming` respects reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    animatedProgress.set(withTiming(clamp(progress, 0, 1), { duration: DURATIONS_MS.slow }));
  }, [animatedProgress, progress]);

  return animatedProgress;
}
