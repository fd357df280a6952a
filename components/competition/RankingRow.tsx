import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';
import type { RankedEntry } from '@/domain/competition/competitionContracts';

import { Avatar } from './Avatar';
import { getEntryTexts } from './getEntryTexts';

export function RankingRow({ entry, isOwn }: { entry: RankedEntry; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('competition');
  const styles = useStyles();
  const { name, score, accessibilityLabel } = getEntryTexts(t, entry, isOwn);

  return (
    <View
      accessible
      role="listitem"
      aria-label={accessibilityLabel}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <AppText variant="label" color="textSecondary" align="center" style={styles.rank}>
        {entry.rank}
      </AppText>
      <Avatar nickname={entry.nickname} isOwn={isOwn} size={36} />
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="captionStrong" color="primaryText" align="right" style={styles.score}>
        {score}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.small,
  },
  ownRow: { backgroundColor: colors.primaryContainer },
  rank: { minWidth: SPACING.xl },
  name: { flex: 1 },
  score: { maxWidth: '35%' },
}));
