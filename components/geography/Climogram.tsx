import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/components/ui/theme';
import { useAxisFont } from '@/components/ui/useAxisFont';
import { SPACING } from '@/constants/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import { formatNumber, listMonthlyValues } from '@/domain/geography/climate';
import {
  AXIS_SECTION_COUNT,
  getPlotHeights,
  listMonthLabels,
  MIN_AXIS_TEMPERATURE_C,
  TEMPERATURE_STEP_C,
} from '@/domain/geography/climogramAxes';
import type { Station } from '@/domain/geography/questionTypes';

const AXIS_LABEL_WIDTH = 34;
/** The line's canvas starts under the axis labels, and without this ends before December. */
const PADDING_BAR = { value: 0, barWidth: AXIS_LABEL_WIDTH };
const BAR_GAP = 4;
const PLOT_HEIGHTS = { regular: 224, compact: 136 };

function listAxisLabels(firstValue: number, step: number): string[] {
  return Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_value, index) =>
    formatNumber(firstValue + index * step),
  );
}

type Props = {
  station: Station;
  title?: string;
  precipitationStepMm: number;
  size?: keyof typeof PLOT_HEIGHTS;
};

/** Temperature as a line on the left axis, and precipitation as bars on the right axis. */
export const Climogram = memo(function Climogram({
  station,
  title,
  precipitationStepMm,
  size = 'regular',
}: Props): ReactElement {
  const { t } = useTranslation('geography');
  const { colors, isDark } = useTheme();
  const mapColors = getMapColors(isDark);
  const axisFont = useAxisFont();
  const [width, setWidth] = useState(0);
  const plotWidth = width - 2 * AXIS_LABEL_WIDTH;

  const { barHeights, lineHeights } = getPlotHeights(station, precipitationStepMm);
  const monthLabels = listMonthLabels(plotWidth);
  const bars = barHeights.map((value, index) => ({ value, label: monthLabels[index] }));
  const spokenValues = listMonthlyValues(station)
    .map(({ month, temperature, precipitation }) => `${month}: ${temperature}, ${precipitation}`)
    .join('; ');

  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <AppText variant="label" align="center">
          {title}
        </AppText>
      )}
      <View style={styles.axisTitles}>
        <AppText variant="captionStrong" color="errorText">
          {t('climograms.temperature')}
        </AppText>
        <AppText variant="captionStrong" color="infoText">
          {t('climograms.precipitation')}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={spokenValues}
        style={{ height: PLOT_HEIGHTS[size] + 2 * SPACING.lg + SPACING.xs }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {plotWidth > 0 && (
          <BarChart
            // The library keeps the old line when only the width changes.
            key={plotWidth}
            data={[...bars, PADDING_BAR]}
            width={plotWidth}
            height={PLOT_HEIGHTS[size]}
            maxValue={AXIS_SECTION_COUNT}
            noOfSections={AXIS_SECTION_COUNT}
            barWidth={plotWidth / bars.length - BAR_GAP}
            spacing={BAR_GAP}
            initialSpacing={BAR_GAP / 2}
            endSpacing={0}
            frontColor={mapColors.precipitation}
            disableScroll
            disablePress
            rulesType="solid"
            rulesColor={mapColors.gridLine}
            xAxisColor={colors.borderStrong}
            xAxisLabelTextStyle={{ ...axisFont, color: colors.textSecondary }}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisLabelTexts={listAxisLabels(MIN_AXIS_TEMPERATURE_C, TEMPERATURE_STEP_C)}
            yAxisTextStyle={{ ...axisFont, color: colors.errorText }}
            secondaryYAxis={{
              maxValue: AXIS_SECTION_COUNT,
              yAxisLabelTexts: listAxisLabels(0, precipitationStepMm),
              yAxisTextStyle: { ...axisFont, color: colors.infoText },
            }}
            showLine
            lineData={lineHeights.map((value) => ({ value }))}
            lineConfig={{
              color: mapColors.temperature,
              dataPointsColor: mapColors.temperature,
              thickness: 2,
            }}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  axisTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
