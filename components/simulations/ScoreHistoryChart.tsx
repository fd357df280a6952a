import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/components/ui/theme';
import { useAxisFont } from '@/components/ui/useAxisFont';
import { SCALE_MAX } from '@/domain/simulations/paper';
import type { FinalAttempt } from '@/domain/simulations/scorePaper';
import { formatDate } from '@/locales/formatDate';

const MAX_POINT_COUNT = 6;
const CHART_HEIGHT = 120;
const AXIS_LABEL_WIDTH = 32;
const EDGE_SPACING = 24;

/** `attempts` is ordered newest first. */
export function ScoreHistoryChart({ attempts }: { attempts: FinalAttempt[] }): ReactElement {
  const { t } = useTranslation('simulations');
  const { colors } = useTheme();
  const axisFont = useAxisFont();
  const [width, setWidth] = useState(0);

  const points = attempts
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map(({ scaleScore, startedAt }) => ({
      value: scaleScore,
      label: formatDate(startedAt, 'numericDayMonth'),
    }));
  const scores = points.map(({ value }) => value).join(', ');
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const labelStyle = { ...axisFont, color: colors.textSecondary };

  return (
    <Card>
      <AppText variant="label">{t('archive.chartTitle')}</AppText>
      <View
        accessible
        role="img"
        aria-label={t('archive.chartLabel', { scores })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <LineChart
            key={width}
            areaChart
            disableScroll
            data={points}
            width={plotWidth}
            height={CHART_HEIGHT}
            maxValue={SCALE_MAX}
            noOfSections={4}
            showFractionalValues={false}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            spacing={(plotWidth - 2 * EDGE_SPACING) / Math.max(1, points.length - 1)}
            color={colors.primaryText}
            thickness={3}
            dataPointsColor={colors.primaryText}
            dataPointsRadius={5}
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.25}
            endOpacity={0.02}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisTextStyle={labelStyle}
            xAxisLabelTextStyle={labelStyle}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
});
