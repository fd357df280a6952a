import { Fragment, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, Path, Pattern, Text } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { type ColorToken, FONT_FAMILIES } from '@/constants/theme';

import { type Point, RADIUS } from './vennGeometry';

const HATCH_SPACING = 7;

type Props = {
  accessibilityLabel: string;
  viewBox: string;
  height: number;
  circles: { label: string; center: Point; labelPoint: Point }[];
  /** Consecutive shadings are hatched in opposite directions. */
  shadings: { path: string; color: ColorToken }[];
  marks: { point: Point; color: ColorToken; isCircled?: boolean }[];
};

export function VennCanvas({
  accessibilityLabel,
  viewBox,
  height,
  circles,
  shadings,
  marks,
}: Props): ReactElement {
  const { colors } = useTheme();
  const patternPrefix = useId();

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width="100%" height={height} viewBox={viewBox}>
        <Defs>
          {shadings.map(({ color }, index) => (
            <Pattern
              key={color}
              id={patternPrefix + color}
              width={HATCH_SPACING}
              height={HATCH_SPACING}
              patternUnits="userSpaceOnUse"
            >
              <HatchLines isRising={index % 2 === 0} color={colors[color]} />
            </Pattern>
          ))}
        </Defs>
        {shadings.map(({ path, color }) => (
          <Path key={color} d={path} fill={`url(#${patternPrefix}${color})`} />
        ))}
        {circles.map(({ label, center, labelPoint }) => (
          <Fragment key={label}>
            <Circle
              cx={center.x}
              cy={center.y}
              r={RADIUS}
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={2}
            />
            <Text
              x={labelPoint.x}
              y={labelPoint.y + 6}
              fill={colors.textPrimary}
              fontFamily={FONT_FAMILIES.semibold}
              fontSize={17}
              textAnchor="middle"
            >
              {label}
            </Text>
          </Fragment>
        ))}
        {marks.map(({ point: { x, y }, color, isCircled }) => (
          <Fragment key={color}>
            {isCircled && (
              <Circle
                cx={x}
                cy={y}
                r={14}
                fill="none"
                stroke={colors[color]}
                strokeDasharray="4 3"
                strokeWidth={1.5}
              />
            )}
            <Path
              d={`M${x - 7} ${y - 7}l14 14m0 -14l-14 14`}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeWidth={3.5}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

/** One tile's diagonal and its two neighbours, which fill the tile's corners. */
function HatchLines({ isRising, color }: { isRising: boolean; color: string }): ReactElement[] {
  const [startY, endY] = isRising ? [HATCH_SPACING, 0] : [0, HATCH_SPACING];
  return [-HATCH_SPACING, 0, HATCH_SPACING].map((startX) => (
    <Line
      key={startX}
      x1={startX}
      y1={startY}
      x2={startX + HATCH_SPACING}
      y2={endY}
      stroke={color}
      strokeLinecap="square"
      strokeWidth={1.1}
    />
  ));
}
