import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { formatNumber, getRange, getSum, listMonthlyValues } from '@/domain/geography/climate';
import type { Station } from '@/domain/geography/questionTypes';

/** The annual and monthly figures behind a climogram. */
export function StationFigures({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('geography');
  const { monthlyTempC, monthlyPrecipMm } = station;
  const stats = [
    {
      value: formatNumber(getSum(monthlyTempC) / monthlyTempC.length),
      label: t('climograms.meanTemperature'),
    },
    { value: formatNumber(getRange(monthlyTempC)), label: t('climograms.temperatureRange') },
    { value: Math.round(getSum(monthlyPrecipMm)), label: t('climograms.annualPrecipitation') },
  ];

  return (
    <>
      <StatRow stats={stats} />
      <SectionHeader title={t('climograms.monthlyValues')} caption={t('climograms.period')} />
      <Card>
        {listMonthlyValues(station).map(({ month, temperature, precipitation }) => (
          <View key={month} accessible style={styles.row}>
            <AppText variant="label" style={styles.cell}>
              {month}
            </AppText>
            <AppText color="errorText" align="right" style={styles.cell}>
              {temperature}
            </AppText>
            <AppText color="infoText" align="right" style={styles.cell}>
              {precipitation}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Enlarged text moves a whole cell to the next line instead of breaking a word.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cell: { flexGrow: 1, minWidth: '33%' },
});
