import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { createStyleHook } from './theme';

const BLOCK_HEIGHTS = {
  list: [120, 76, 76, 76, 76],
  text: [28, 16, 16, 16, 96, 16, 16, 16],
  question: [72, 56, 56, 56, 56],
  card: [420, 60],
};

/** The loading state, in the shape of the content that follows. */
export function Skeleton({
  layout = 'list',
}: {
  layout?: keyof typeof BLOCK_HEIGHTS;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')} style={styles.column}>
      {BLOCK_HEIGHTS[layout].map((height, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - index * 0.1 }]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { gap: SPACING.md },
  block: { backgroundColor: colors.border, borderRadius: RADII.card },
}));
