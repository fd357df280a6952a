import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 120;

/** Gives its buttons equal widths, and stacks them when enlarged text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
