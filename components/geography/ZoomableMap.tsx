import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import { isInBox } from '@/domain/geography/geometry';
import { layoutLabels } from '@/domain/geography/layoutLabels';
import type { MapFeature, MapScene, Point, Size } from '@/domain/geography/mapTypes';
import { pickFeature } from '@/domain/geography/pickFeature';
import {
  FULL_VIEWPORT,
  getFitScale,
  getFocusViewport,
  getPixel,
  zoomViewport,
} from '@/domain/geography/viewport';

import { type HighlightsById, MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MapToolbar } from './MapToolbar';
import { useMapViewport } from './useMapViewport';

export type ZoomableMapProps = {
  scene: MapScene;
  /** The size of the map above its toolbar. */
  viewSize: Size;
  accessibilityLabel: string;
  caption: string;
  highlightsById: HighlightsById;
  labeledFeatures: readonly MapFeature[];
  /** The map moves to this feature whenever it changes. */
  focusedFeature?: MapFeature;
  onFeaturePress?: (feature: MapFeature) => void;
};

/**
 * A gesture scales a drawing of the whole map, which blurs it. When the gesture ends, a second
 * drawing of only the visible part covers it at the screen's resolution.
 */
export function ZoomableMap({
  scene,
  viewSize,
  accessibilityLabel,
  caption,
  highlightsById,
  labeledFeatures,
  focusedFeature,
  onFeaturePress,
}: ZoomableMapProps): ReactElement {
  const mapColors = getMapColors(useTheme().isDark);
  const frame = { viewSize, mapSize: scene.size };

  function pressFeatureAt(point: Point, pixelsPerUnit: number): void {
    const feature = pickFeature(scene.features, point, pixelsPerUnit);
    if (feature) onFeaturePress?.(feature);
  }
  const { viewport, gesture, animatedStyle, animateViewport } = useMapViewport(
    frame,
    pressFeatureAt,
  );

  const focusFeature = useEffectEvent((feature: MapFeature) =>
    animateViewport(getFocusViewport(feature, scene, viewSize)),
  );
  useEffect(() => {
    if (focusedFeature) focusFeature(focusedFeature);
  }, [focusedFeature]);

  // The whole map is already drawn, so zooming out to it renders no feature again.
  const revealHighlights = useEffectEvent(() => {
    const isAnyHidden = scene.features
      .filter(({ id }) => highlightsById[id])
      .some(
        ({ anchor }) =>
          !isInBox(getPixel(anchor, viewport, frame), [0, 0, viewSize.width, viewSize.height]),
      );
    if (isAnyHidden) animateViewport(FULL_VIEWPORT);
  });
  const isAnswerShown = Object.values(highlightsById).includes('correct');
  useEffect(() => {
    if (isAnswerShown) revealHighlights();
  }, [isAnswerShown, viewSize]);

  function changeZoom(factor: number): void {
    const selectedFeature = scene.features.find(({ id }) => highlightsById[id] === 'selected');
    const pivot = selectedFeature?.anchor ?? [viewport.x, viewport.y];
    animateViewport(zoomViewport(viewport, factor, pivot, frame));
  }

  const drawingProps = { scene, viewSize, highlightsById };
  const inverseTransform = [
    { translateX: viewport.x * getFitScale(frame) },
    { translateY: viewport.y * getFitScale(frame) },
    { scale: 1 / viewport.zoom },
  ];

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction={viewport.zoom > 1 ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          style={styles.view}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.drawing, animatedStyle]}>
            <MapDrawing {...drawingProps} viewport={FULL_VIEWPORT} />
            <View style={[StyleSheet.absoluteFill, { transform: inverseTransform }]}>
              {viewport.zoom > 1 && (
                <View style={{ backgroundColor: mapColors.sea }}>
                  <MapDrawing {...drawingProps} viewport={viewport} />
                </View>
              )}
              <MapLabels
                layout={layoutLabels(labeledFeatures, Object.keys(highlightsById), viewport, frame)}
                highlightsById={highlightsById}
                viewSize={viewSize}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <MapToolbar caption={caption} zoom={viewport.zoom} onZoom={changeZoom} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  drawing: { pointerEvents: 'none' },
});
