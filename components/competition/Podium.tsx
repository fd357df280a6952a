import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { MEDAL_COLORS } from '@/constants/theme/medalColors';
import type { Ranking } from '@/domain/competition/competitionContracts';

import { Avatar } from './Avatar';
import { getEntryTexts } from './getEntryTexts';

/** From left to right. */
const STEPS = [
  { rank: 2, minHeight: 88, avatarSize: 48, medal: MEDAL_COLORS.silver },
  { rank: 1, minHeight: 110, avatarSize: 56, medal: MEDAL_COLORS.gold },
  { rank: 3, minHeight: 72, avatarSize: 48, medal: MEDAL_COLORS.bronze },
];

export function Podium({ ranking }: { ranking: Ranking }): ReactElement {
  const { t } = useTranslation('competition');

  return (
    <View role="list" aria-label={t('ranking.podium')} style={styles.podium}>
      {STEPS.map(({ rank, minHeight, avatarSize, medal }) => {
        const entry = ranking.topEntries[rank - 1];
        const isOwn = rank === ranking.ownEntry?.rank;
        const texts = entry && getEntryTexts(t, entry, isOwn);
        const stepTextProps = {
          maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
          style: { color: medal.text },
        };
        return (
          <View
            key={rank}
            accessible
            role="listitem"
            aria-label={texts?.accessibilityLabel}
            style={styles.column}
          >
            {rank === 1 && <Icon icon={Crown} color="warningText" />}
            <Avatar
              nickname={entry?.nickname}
              isOwn={isOwn}
              size={avatarSize}
              ringColor={medal.ring}
            />
            <AppText
              variant={entry ? 'captionStrong' : 'caption'}
              color={isOwn ? 'primaryText' : 'textPrimary'}
              align="center"
              style={styles.name}
            >
              {texts?.name ?? t('ranking.vacant')}
            </AppText>
            <GradientView gradient={medal.gradient} style={[styles.step, { minHeight }]}>
              <AppText variant="title" {...stepTextProps}>
                {rank}
              </AppText>
              <AppText variant="captionStrong" align="center" {...stepTextProps}>
                {texts?.score}
              </AppText>
            </GradientView>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
  },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
});
