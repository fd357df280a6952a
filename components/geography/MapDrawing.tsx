import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import type { MapFeature, MapScene, Size } from '@/domain/geography/mapTypes';
import { getFitScale, type Viewport } from '@/domain/geography/viewport';

import { FeatureShape, type Highlight } from './FeatureShape';

const BASE_BORDER_WIDTH_PX = 0.7;

export type HighlightsById = Partial<Record<string, Highlight>>;

type BackdropProps = { scene: MapScene; unitsPerPixel: number };

const Backdrop = memo(function Backdrop({ scene, unitsPerPixel }: BackdropProps): ReactElement {
  const { outerLand, outerBorder, base, baseBorder } = getMapColors(useTheme().isDark);
  return (
    <>
      <Path d={scene.landPath} fill={outerLand} />
      <Path d={scene.borderPath} fill="none" stroke={outerBorder} strokeWidth={unitsPerPixel} />
      <Path
        d={scene.basePath}
        fill={base}
        stroke={baseBorder}
        strokeWidth={BASE_BORDER_WIDTH_PX * unitsPerPixel}
      />
    </>
  );
});

type Props = {
  scene: MapScene;
  viewSize: Size;
  viewport: Viewport;
  highlightsById: HighlightsById;
};

/** Draws the part of `scene` that `viewport` shows. */
export function MapDrawing({ scene, viewSize, viewport, highlightsById }: Props): ReactElement {
  const unitsPerPixel = 1 / (getFitScale({ viewSize, mapSize: scene.size }) * viewport.zoom);
  const width = viewSize.width * unitsPerPixel;
  const height = viewSize.height * unitsPerPixel;

  // Markers lie above areas, and a highlighted feature above others of its sort.
  const getDepth = ({ id, hasMarker }: MapFeature): number =>
    (hasMarker ? 2 : 0) + (highlightsById[id] ? 1 : 0);
  const features = [...scene.features].sort((first, second) => getDepth(first) - getDepth(second));

  return (
    <Svg
      {...viewSize}
      viewBox={`${viewport.x - width / 2} ${viewport.y - height / 2} ${width} ${height}`}
    >
      <G fillRule="evenodd" strokeLinejoin="round" strokeLinecap="round">
        <Backdrop scene={scene} unitsPerPixel={unitsPerPixel} />
        {features.map((feature) => (
          <FeatureShape
            key={feature.id}
            feature={feature}
            unitsPerPixel={unitsPerPixel}
            highlight={highlightsById[feature.id]}
          />
        ))}
      </G>
    </Svg>
  );
}
