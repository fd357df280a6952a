import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useTheme } from '@/components/ui/theme';
import { GRADIENTS, MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';
import type { ExerciseOutcome } from '@/domain/records/exerciseSessionSchema';

import { DoubleTapGuard } from './DoubleTapGuard';

type Props = {
  outcomes: readonly ExerciseOutcome[];
  /** `title` names what follows, and `label` is its button. */
  nextStep?: { title: string; label: string; onPress: () => void };
  onClose: () => void;
};

export function ExerciseSummary({ outcomes, nextStep, onClose }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { colors } = useTheme();
  const correctCount = outcomes.filter((outcome) => outcome === 'correct').length;
  const missedCount = outcomes.filter((outcome) => outcome === 'incorrect').length;
  const skippedCount = outcomes.length - correctCount - missedCount;
  const areAllCorrect = correctCount === outcomes.length;
  const stats = [
    { value: correctCount, label: t('summary.correct', { count: correctCount }) },
    { value: missedCount, label: t('summary.missed') },
    ...(skippedCount > 0 ? [{ value: skippedCount, label: t('summary.skipped') }] : []),
  ];

  const footer = (
    <>
      {nextStep && (
        <Button label={nextStep.label} trailingIcon={ArrowRight} onPress={nextStep.onPress} />
      )}
      <Button
        variant={nextStep ? 'secondary' : 'primary'}
        label={t('summary.close')}
        onPress={onClose}
      />
    </>
  );

  return (
    <DoubleTapGuard stepKey="summary">
      <Screen footer={footer}>
        <View style={styles.content}>
          <SummaryCard>
            <View style={styles.ring}>
              <ProgressRing
                progress={correctCount / Math.max(1, outcomes.length)}
                size={136}
                strokeWidth={12}
                color={colors.accent}
                trackColor={colors.onPrimaryOverlay}
              >
                <AppText
                  variant="display"
                  color="onPrimary"
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {correctCount}
                </AppText>
                <AppText
                  variant="caption"
                  color="onPrimaryMuted"
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {t('summary.outOf', { total: outcomes.length })}
                </AppText>
              </ProgressRing>
            </View>
            <AppText role="heading" variant="title" color="onPrimary" align="center">
              {t(areAllCorrect ? 'summary.perfectTitle' : 'summary.title')}
            </AppText>
            <StatRow stats={stats} isOnGradient />
          </SummaryCard>
          {(nextStep || !areAllCorrect) && (
            <Card>
              {missedCount > 0 && (
                <ListRow
                  title={t('summary.missedReturn', { count: missedCount })}
                  subtitle={t('summary.missedHint')}
                  leading={<IconTile icon={RotateCcw} gradient={GRADIENTS.rose} />}
                />
              )}
              {skippedCount > 0 && (
                <ListRow
                  title={t('summary.skippedTitle')}
                  subtitle={t('summary.skippedHint')}
                  leading={<IconTile icon={PenLine} gradient={GRADIENTS.amber} />}
                />
              )}
              {nextStep && (
                <ListRow
                  title={t('summary.next')}
                  subtitle={nextStep.title}
                  leading={<IconTile icon={BookOpen} />}
                />
              )}
            </Card>
          )}
        </View>
      </Screen>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  ring: { alignItems: 'center', paddingTop: SPACING.sm },
});
