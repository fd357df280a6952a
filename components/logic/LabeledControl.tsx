import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

type Props = { label: string; children: ReactNode };

/** Shows `label` as a text field does. The control itself names it to a screen reader. */
export function LabeledControl({ label, children }: Props): ReactElement {
  return (
    <View style={styles.control}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs },
});
