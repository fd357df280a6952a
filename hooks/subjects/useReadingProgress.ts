import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { clampValue } from '@/domain/numbers/clampValue';

/** Progress changes in steps, so that most scroll events cause no render. */
const STEP_COUNT = 50;
const SCROLL_THROTTLE_MS = 50;

type ReadingProgress = {
  /** The share of the scroll range that is above the viewport, from 0 to 1. */
  progress: number;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
};

export function useReadingProgress(): ReadingProgress {
  const [progress, setProgress] = useState(0);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const scrollRange = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const ratio = clampValue(nativeEvent.contentOffset.y / Math.max(1, scrollRange), 0, 1);
    setProgress(Math.round(ratio * STEP_COUNT) / STEP_COUNT);
  };

  return { progress, scrollViewProps: { onScroll, scrollEventThrottle: SCROLL_THROTTLE_MS } };
}
