import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';

import { createStyleHook } from './theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, accessibilityLabel, style }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: SHADOWS.card,
  },
}));
