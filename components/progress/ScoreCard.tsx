import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, NARROW_LAYOUT_MAX_WIDTH, SPACING } from '@/constants/theme';
import {
  calculatePreparationScore,
  SCORE_PART_NAMES,
  type ScoreParts,
} from '@/domain/progress/preparationScore';

import { ScoreExplanationSheet } from './ScoreExplanationSheet';

const MIN_PARTS_WIDTH = 130;
const RING_SIZE = 108;
/** Leaves one line for the title at 320 wide. */
const NARROW_RING_SIZE = 94;

export function ScoreCard({ parts }: { parts: ScoreParts }): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const score = calculatePreparationScore(parts);

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.columns}>
        <View accessible role="img" aria-label={t('score.label', { score })}>
          <ProgressRing
            progress={score / 100}
            size={width < NARROW_LAYOUT_MAX_WIDTH ? NARROW_RING_SIZE : RING_SIZE}
            strokeWidth={11}
            color={colors.accent}
            trackColor={colors.onPrimaryOverlay}
          >
            <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1}>
              {score}
            </AppText>
            <AppText
              variant="caption"
              color="onPrimaryMuted"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.outOf}
            >
              {t('score.outOf')}
            </AppText>
          </ProgressRing>
        </View>
        <View style={[styles.parts, { flexBasis: MIN_PARTS_WIDTH * fontScale }]}>
          <AppText role="heading" variant="subheading" color="onPrimary">
            {t('score.title')}
          </AppText>
          {SCORE_PART_NAMES.map((name) => (
            <ScorePart key={name} label={t(`score.parts.${name}`)} ratio={parts[name]} />
          ))}
        </View>
      </View>
      <Touchable
        aria-label={t('score.explanationTitle')}
        onPress={() => setIsExplanationVisible(true)}
        style={styles.labelRow}
      >
        <AppText variant="caption" color="onPrimaryMuted" style={styles.label}>
          {t('score.disclaimer')}
        </AppText>
        <Icon icon={Info} color="onPrimaryMuted" size={18} />
      </Touchable>
      <ScoreExplanationSheet
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      />
    </SummaryCard>
  );
}

function ScorePart({ label, ratio }: { label: string; ratio: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionStrong" color="onPrimary">
          {ratio === null ? '–' : `${Math.round(ratio * 100)}%`}
        </AppText>
      </View>
      <ProgressBar
        progress={ratio ?? 0}
        accessibilityLabel={label}
        color={colors.onPrimaryMuted}
        trackColor={colors.onPrimaryOverlay}
        height={5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  outOf: { marginTop: -SPACING.xs },
  parts: { flexGrow: 1, flexShrink: 1, gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
