import { createContext, type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

/** True inside a control, where a nested control would take its taps. */
export const IsInsideControlContext = createContext(false);

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, the minimum touch target and a pressed state. */
export function Touchable({ style, role = 'button', ...pressableProps }: Props): ReactElement {
  return (
    <IsInsideControlContext value>
      <Pressable
        {...pressableProps}
        role={role}
        style={({ pressed }) => [styles.touchTarget, style, pressed && styles.pressed]}
      />
    </IsInsideControlContext>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
