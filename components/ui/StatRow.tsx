import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyleHook } from './theme';

type Props = {
  stats: readonly { value: string | number; label: string }[];
  isOnGradient?: boolean;
};

/** Two or three figures in equal tiles. */
export function StatRow({ stats, isOnGradient = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={[styles.tile, isOnGradient && styles.tileOnGradient]}>
          <AppText
            variant="heading"
            color={isOnGradient ? 'onPrimary' : 'textPrimary'}
            align="center"
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color={isOnGradient ? 'onPrimary' : 'textSecondary'}
            align="center"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.medium,
  },
  tileOnGradient: { backgroundColor: colors.onPrimaryOverlay },
}));
