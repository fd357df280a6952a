import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LIGHT_COLORS, MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { formatCountdown } from '@/domain/simulations/countdown';

const WARNING_SECONDS = 10 * 60;

/** White in both themes, for a gradient background. */
export function CountdownPill({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { t } = useTranslation('simulations');
  const time = formatCountdown(remainingSeconds);
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const color = isEnding ? LIGHT_COLORS.errorText : LIGHT_COLORS.textPrimary;
  const Glyph = isEnding ? Hourglass : Timer;

  return (
    <View accessible role="timer" aria-label={t('runner.timeLeft', { time })} style={styles.pill}>
      <Glyph color={color} size={16} />
      <AppText
        variant="subheading"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.time, { color }]}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
    backgroundColor: LIGHT_COLORS.surface,
    borderRadius: RADII.pill,
  },
  // The digits of Poppins differ in width, so the pill would otherwise resize at each tick.
  time: { minWidth: 64 },
});
