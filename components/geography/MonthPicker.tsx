import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/theme';
import { MONTH_NAMES } from '@/domain/geography/climate';

export function MonthPicker({ onSelect }: { onSelect: (month: string) => void }): ReactElement {
  return (
    <View style={styles.grid}>
      {MONTH_NAMES.map((month) => (
        <Card key={month} onPress={() => onSelect(month)} style={styles.month}>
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
});
