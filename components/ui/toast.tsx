import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING, TONES } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { createStyleHook, DARK_THEME, LIGHT_THEME, ThemeContext, useTheme } from './theme';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;
/** The height of a screen's header, whose back button and actions a toast must not cover. */
const HEADER_HEIGHT = MIN_TOUCH_TARGET + 2 * SPACING.md;
const TOAST_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

type ToastOptions = {
  message: string;
  tone?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
};

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({ type: 'message', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastMessage({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon icon={TOAST_ICONS[tone]} color={TONES[tone].text} />
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          size="compact"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Uses the opposite theme, so that a toast stands out from the cards that it covers. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  return (
    <ThemeContext value={isDark ? LIGHT_THEME : DARK_THEME}>
      <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />
    </ThemeContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 480,
    minHeight: MIN_TOUCH_TARGET + SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.borderStrong,
    borderRadius: RADII.medium,
    borderWidth: 1,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1 },
}));
