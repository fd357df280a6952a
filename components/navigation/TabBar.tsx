import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/ui/AppLogo';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';

import { TabButton } from './TabButton';

type Props = { tabs: ComponentProps<typeof TabButton>[]; isSideRail: boolean };

export function TabBar({ tabs, isSideRail }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = tabs.map((tab) => <TabButton key={tab.label} {...tab} />);

  if (isSideRail) {
    return (
      <View
        style={[styles.rail, { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left }]}
      >
        <AppLogo size={48} />
        <View role="tablist" style={styles.railTabs}>
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {buttons}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  rail: {
    alignItems: 'center',
    gap: SPACING.xxl,
    backgroundColor: colors.surface,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  railTabs: { width: 96, gap: SPACING.md },
}));
