import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { StateIllustration } from './StateIllustration';

/** At the default text size, the action falls below the viewport in a shorter window. */
const REGULAR_LAYOUT_MIN_HEIGHT = 720;

type Props = Omit<ComponentProps<typeof StateIllustration>, 'isCompact'> & {
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
  /** Keeps the state compact and at the top, where an open keyboard does not cover it. */
  isAboveKeyboard?: boolean;
  /** Shown between the message and the action. */
  children?: ReactNode;
};

/** An empty, error, locked or finished state: an illustration, one sentence and one action. */
export function StateView({
  title,
  message,
  action,
  isAboveKeyboard = false,
  children,
  ...illustrationProps
}: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = isAboveKeyboard || height < REGULAR_LAYOUT_MIN_HEIGHT * fontScale;

  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        isAboveKeyboard && styles.topContainer,
      ]}
    >
      <StateIllustration {...illustrationProps} isCompact={isCompact} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  compactContainer: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  topContainer: { flexGrow: 0, paddingTop: SPACING.lg },
  title: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg },
  message: { paddingHorizontal: SPACING.lg },
  action: { alignSelf: 'center', marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
