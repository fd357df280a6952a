import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyleHook } from './theme';
import { useIsTextEnlarged } from './useIsTextEnlarged';

type Props = {
  stats: readonly { value: string | number; label: string }[];
  isOnGradient?: boolean;
};

/** Two or three figures in equal tiles, which are stacked when the text is enlarged. */
export function StatRow({ stats, isOnGradient = false }: Props): ReactElement {
  const styles = useStyles();
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <View style={[styles.row, isTextEnlarged && styles.wrappingRow]}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          style={[
            styles.tile,
            isTextEnlarged ? styles.fullWidthTile : styles.equalWidthTile,
            isOnGradient && styles.tileOnGradient,
          ]}
        >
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
            align={isTextEnlarged ? 'left' : 'center'}
            style={styles.label}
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
  wrappingRow: { flexWrap: 'wrap' },
  equalWidthTile: { flex: 1 },
  fullWidthTile: {
    width: '100%',
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  tile: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
  tileOnGradient: { backgroundColor: colors.onPrimaryOverlay },
}));
