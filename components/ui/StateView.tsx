import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { StateIllustration } from './StateIllustration';

type Props = ComponentProps<typeof StateIllustration> & {
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
  /** Shown between the message and the action. */
  children?: ReactNode;
};

/** An empty, error, locked or finished state: an illustration, one sentence and one action. */
export function StateView({
  title,
  message,
  action,
  children,
  ...illustrationProps
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <StateIllustration {...illustrationProps} />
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
  title: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg },
  message: { paddingHorizontal: SPACING.lg },
  action: { alignSelf: 'center', marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
