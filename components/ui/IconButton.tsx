import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorToken, MIN_TOUCH_TARGET, RADII } from '@/constants/theme';

import { Icon } from './Icon';
import { createStyleHook } from './theme';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  primary: 'onPrimary',
  onGradient: 'onPrimary',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorToken>;

type Props = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} size={22} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
  surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  primary: { backgroundColor: colors.primary },
  onGradient: { backgroundColor: colors.onPrimaryOverlay },
  plain: {},
  disabled: { opacity: 0.4 },
}));
