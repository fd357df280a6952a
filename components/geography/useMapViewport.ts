import { useCallback, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/theme';
import type { Point } from '@/domain/geography/mapTypes';
import {
  FULL_VIEWPORT,
  getFitScale,
  getMapPoint,
  type MapFrame,
  panViewport,
  type Viewport,
  zoomViewport,
} from '@/domain/geography/viewport';

const MAX_TAP_DISTANCE_PX = 10;

type MapViewport = {
  /** The viewport at the end of the latest gesture or animation. */
  viewport: Viewport;
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  animateViewport: (viewport: Viewport) => void;
};

/** Pans and zooms on the UI thread. React renders once, when a gesture ends. */
export function useMapViewport(
  frame: MapFrame,
  onTap: (point: Point, pixelsPerUnit: number) => void,
): MapViewport {
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const liveViewport = useSharedValue(FULL_VIEWPORT);
  const fitScale = getFitScale(frame);

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      const pivot = getMapPoint([focalX, focalY], liveViewport.get(), frame);
      liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, pivot, frame));
    })
    .onEnd(() => scheduleOnRN(setViewport, liveViewport.get()));
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    // While the whole map is visible, a drag scrolls the screen.
    .enabled(viewport.zoom > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveViewport.set(panViewport(liveViewport.get(), [changeX, changeY], frame));
    })
    .onEnd(() => scheduleOnRN(setViewport, liveViewport.get()));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onEnd(({ x, y }) => {
      const point = getMapPoint([x, y], liveViewport.get(), frame);
      scheduleOnRN(onTap, point, fitScale * liveViewport.get().zoom);
    });
  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = liveViewport.get();
    return {
      transform: [{ scale: zoom }, { translateX: -x * fitScale }, { translateY: -y * fitScale }],
    };
  });

  const animateViewport = useCallback(
    (nextViewport: Viewport): void => {
      liveViewport.set(withTiming(nextViewport, { duration: DURATIONS_MS.slow }));
      setViewport(nextViewport);
    },
    [liveViewport],
  );

  return { viewport, gesture, animatedStyle, animateViewport };
}
