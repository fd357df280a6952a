import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useIsWideLayout } from './useIsWideLayout';

/** A short list: one column on a phone, two on a tablet. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const cellWidth = useIsWideLayout() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: cellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
