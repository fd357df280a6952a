import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/components/ui/theme';
import { MAX_READING_WIDTH, SPACING } from '@/constants/theme';

type Props = { header: ReactNode; children: ReactNode };

/**
 * Keeps `header` mounted above a sequence of `Screen`s, so that its progress bar advances instead
 * of refilling from zero for each of them.
 */
export function SharedHeaderLayout({ header, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom }), [bottom]);

  return (
    <View style={[styles.layout, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>{header}</View>
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  header: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
