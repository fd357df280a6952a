import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/theme';
import { LABEL_LINE_HEIGHT_PX, type MapLabel } from '@/domain/geography/layoutLabels';
import type { Size } from '@/domain/geography/mapTypes';

const BASELINE_OFFSET_PX = 11;
const HALO_WIDTH_PX = 3;

export function MapLabels({
  labels,
  viewSize,
}: {
  labels: MapLabel[];
  viewSize: Size;
}): ReactElement {
  const { colors } = useTheme();
  const texts = labels.flatMap(({ featureId, lines, box: [left, top, right] }) =>
    lines.map((line, lineIndex) => (
      <Text
        key={`${featureId}:${lineIndex}`}
        x={(left + right) / 2}
        y={top + lineIndex * LABEL_LINE_HEIGHT_PX + BASELINE_OFFSET_PX}
        fontFamily={FONT_FAMILIES.medium}
        fontSize={TYPOGRAPHY.caption.fontSize}
        textAnchor="middle"
      >
        {line}
      </Text>
    )),
  );

  return (
    <Svg {...viewSize} style={StyleSheet.absoluteFill}>
      <G
        fill={colors.surface}
        stroke={colors.surface}
        strokeWidth={HALO_WIDTH_PX}
        strokeLinejoin="round"
      >
        {texts}
      </G>
      <G fill={colors.textPrimary}>{texts}</G>
    </Svg>
  );
}
