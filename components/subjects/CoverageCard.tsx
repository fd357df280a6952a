import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useTheme } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { Coverage } from '@/domain/progress/coverage';
import type { SubjectId } from '@/domain/subjects/subjectIds';

const MAX_RING_FONT_SCALE = 1.2;

type Props = { subjectId: SubjectId; title: string; badgeLabels: string[]; coverage: Coverage };

/** The summary card of a subject or a chapter. */
export function CoverageCard({ subjectId, title, badgeLabels, coverage }: Props): ReactElement {
  const { t } = useTranslation('subjects');
  const { colors } = useTheme();
  const coveredRatio = coverage.coveredLessonCount / coverage.lessonCount;

  return (
    <SummaryCard gradient={SUBJECT_THEMES[subjectId].cardGradient} style={styles.card}>
      <View style={styles.texts}>
        {badgeLabels.length > 0 && (
          <View style={styles.badges}>
            {badgeLabels.map((label) => (
              <Badge key={label} label={label} tone="onGradient" />
            ))}
          </View>
        )}
        <AppText variant="heading" color="onPrimary">
          {title}
        </AppText>
        <AppText color="onPrimary">
          {t('coveredLessons', {
            coveredCount: coverage.coveredLessonCount,
            count: coverage.lessonCount,
          })}
        </AppText>
      </View>
      <ProgressRing
        progress={coveredRatio}
        size={76}
        strokeWidth={8}
        color={colors.onPrimary}
        trackColor={colors.onPrimaryOverlay}
      >
        <AppText variant="subheading" color="onPrimary" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
          {Math.round(coveredRatio * 100)}%
        </AppText>
      </ProgressRing>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginBottom: SPACING.xs },
});
