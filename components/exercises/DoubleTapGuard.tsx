import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the 300 ms within which Android reads two taps as a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;

type Props = { stepKey: string; children: ReactNode };

/**
 * Ignores touches briefly after it mounts and after `stepKey` changes, so that the second tap of a
 * double tap cannot press a control that has just appeared.
 */
export function DoubleTapGuard({ stepKey, children }: Props): ReactElement {
  const [enabledStepKey, setEnabledStepKey] = useState<string>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledStepKey(stepKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [stepKey]);

  return (
    // A collapsable view would be flattened on each change of pointerEvents, reparenting its children.
    <View collapsable={false} style={[styles.guard, enabledStepKey !== stepKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { flex: 1 },
  blocked: { pointerEvents: 'none', userSelect: 'none' },
});
