import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorToken, GRADIENTS, RADII, SHADOWS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Icon } from './Icon';
import { createStyleHook, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useIsTextEnlarged } from './useIsTextEnlarged';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant | 'disabled', ColorToken> = {
  primary: 'onPrimary',
  secondary: 'primaryText',
  danger: 'errorText',
  text: 'primaryText',
  disabled: 'textSecondary',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextEnlarged = useIsTextEnlarged();
  const appearance = isDisabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, size === 'regular' && styles.regular, styles[appearance], style]}
    >
      {appearance === 'primary' && (
        <GradientView
          gradient={GRADIENTS.primary}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText
        variant={size === 'regular' && !isTextEnlarged ? 'subheading' : 'label'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={labelColor} size={18} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.medium,
  },
  regular: { minHeight: 54 },
  gradient: { borderRadius: RADII.medium },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: SHADOWS.raised },
  secondary: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.errorContainer },
  text: {},
  disabled: { backgroundColor: colors.border },
}));
