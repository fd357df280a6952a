import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import {
  AXIS_SECTION_COUNT,
  getPlotHeights,
  getPrecipitationStepMm,
} from '@/domain/geography/climogramAxes';
import type { Station } from '@/domain/geography/questionTypes';

/** A decorative climogram without axes. One unit is a month wide and a grid section high. */
export function ClimogramThumbnail({ station }: { station: Station }): ReactElement {
  const mapColors = getMapColors(useTheme().isDark);
  const { barHeights, lineHeights } = getPlotHeights(station, getPrecipitationStepMm([station]));
  const bars = barHeights.map((height, index) => `M${index + 0.5} 0v${-height}`);
  const linePoints = lineHeights.map((height, index) => `${index + 0.5},${-height}`);

  return (
    <View aria-hidden>
      <Svg
        width={60}
        height={44}
        viewBox={`0 ${-AXIS_SECTION_COUNT} ${bars.length} ${AXIS_SECTION_COUNT}`}
      >
        <Path d={bars.join('')} stroke={mapColors.precipitation} strokeWidth={0.75} />
        <Polyline
          points={linePoints.join(' ')}
          fill="none"
          stroke={mapColors.temperature}
          strokeWidth={0.35}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
