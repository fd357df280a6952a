import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useIsWideLayout } from './useIsWideLayout';

type Props = {
  children: ReactNode;
  /** A cell that is alone in the last row takes both columns. */
  isLastRowFilled?: boolean;
};

/** A short list: one column on a phone, two on a tablet. */
export function Grid({ children, isLastRowFilled = false }: Props): ReactElement {
  const cellWidth = useIsWideLayout() ? '50%' : '100%';
  const cellSize: ViewStyle = { width: cellWidth, flexGrow: isLastRowFilled ? 1 : 0 };
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, cellSize]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
