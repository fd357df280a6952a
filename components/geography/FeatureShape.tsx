import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import { MARKER_HALO_RADIUS_PX } from '@/domain/geography/layoutLabels';
import type { MapFeature } from '@/domain/geography/mapTypes';

const PLAIN_SIZES_PX = { marker: 3.5, river: 1.5, border: 0.7 };
const HIGHLIGHTED_SIZES_PX = { marker: 6, river: 4, border: 1.5 };

export type Highlight = 'selected' | 'correct' | 'incorrect';

type Props = { feature: MapFeature; unitsPerPixel: number; highlight?: Highlight };

export const FeatureShape = memo(function FeatureShape({
  feature,
  unitsPerPixel,
  highlight,
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const mapColors = getMapColors(isDark);
  const sizes = highlight ? HIGHLIGHTED_SIZES_PX : PLAIN_SIZES_PX;
  const borderColor = mapColors[feature.landform ? 'reliefBorder' : 'areaBorder'];
  const center = { cx: feature.anchor[0], cy: feature.anchor[1] };

  return (
    <>
      {feature.geometry.type === 'MultiPolygon' && (
        <Path
          d={feature.svgPath}
          fill={mapColors[highlight ?? feature.landform ?? 'area']}
          stroke={highlight ? colors.surface : borderColor}
          strokeWidth={sizes.border * unitsPerPixel}
        />
      )}
      {feature.geometry.type === 'MultiLineString' && (
        <Path
          d={feature.svgPath}
          fill="none"
          stroke={mapColors[highlight ?? 'river']}
          strokeWidth={sizes.river * unitsPerPixel}
        />
      )}
      {feature.hasMarker && (
        <G fill={mapColors[highlight ?? 'marker']}>
          {highlight && (
            <Circle {...center} r={MARKER_HALO_RADIUS_PX * unitsPerPixel} opacity={0.3} />
          )}
          <Circle
            {...center}
            r={sizes.marker * unitsPerPixel}
            stroke={colors.surface}
            strokeWidth={unitsPerPixel}
          />
        </G>
      )}
    </>
  );
});
