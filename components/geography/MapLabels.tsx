import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import { getBoxCenter } from '@/domain/geography/geometry';
import type { LabelLayout, MapLabel } from '@/domain/geography/layoutLabels';
import type { Size } from '@/domain/geography/mapTypes';
import { LABEL_LINE_HEIGHT_PX } from '@/domain/geography/wrapLabel';

import type { HighlightsById } from './MapDrawing';

const BASELINE_OFFSET_PX = 11;
const HALO_WIDTH_PX = 3;
const CALLOUT_RADIUS_PX = 8;
const LEADER_LINE_WIDTH_PX = 1.5;

function LabelText({ label: { lines, box } }: { label: MapLabel }): ReactElement[] {
  const [x, y] = getBoxCenter(box);
  const top = y - (lines.length * LABEL_LINE_HEIGHT_PX) / 2;
  return lines.map((line, lineIndex) => (
    <Text
      key={lineIndex}
      x={x}
      y={top + lineIndex * LABEL_LINE_HEIGHT_PX + BASELINE_OFFSET_PX}
      fontFamily={FONT_FAMILIES.medium}
      fontSize={TYPOGRAPHY.caption.fontSize}
      textAnchor="middle"
    >
      {line}
    </Text>
  ));
}

function Callout({ label, color }: { label: MapLabel; color: string }): ReactElement {
  const { colors } = useTheme();
  const [left, top, right, bottom] = label.box;
  const [centerX, centerY] = getBoxCenter(label.box);
  return (
    <G fill={colors.surface}>
      <Line
        x1={centerX}
        y1={centerY}
        x2={label.anchor[0]}
        y2={label.anchor[1]}
        stroke={color}
        strokeWidth={LEADER_LINE_WIDTH_PX}
      />
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        rx={CALLOUT_RADIUS_PX}
        fill={color}
        stroke={colors.surface}
      />
      <LabelText label={label} />
    </G>
  );
}

type Props = { layout: LabelLayout; highlightsById: HighlightsById; viewSize: Size };

export function MapLabels({ layout, highlightsById, viewSize }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const mapColors = getMapColors(isDark);
  const texts = layout.plainLabels.map((label) => (
    <LabelText key={label.featureId} label={label} />
  ));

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
      {layout.callouts.map((label) => (
        <Callout
          key={label.featureId}
          label={label}
          color={mapColors[highlightsById[label.featureId] ?? 'selected']}
        />
      ))}
    </Svg>
  );
}
