import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/theme';
import { MONTH_NAMES } from '@/domain/geography/climate';

export function MonthPicker({ onSelect }: { onSelect: (month: string) => void }): ReactElement {
  // Enlarged names may not fit a third of the row, so they set their own widths.
  const hasEqualColumns = useWindowDimensions().fontScale <= 1;
  const monthStyle = [styles.month, hasEqualColumns && styles.equalColumn];

  return (
    <View style={styles.grid}>
      {MONTH_NAMES.map((month) => (
        <Card key={month} onPress={() => onSelect(month)} style={monthStyle}>
          <AppText variant="label" align="center">
            {month}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    minWidth: '31%',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    borderRadius: RADII.small,
    borderWidth: 2,
  },
  equalColumn: { flexBasis: '31%' },
});
