import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { createStyleHook } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { BASE_POINTS, SCALE_MAX } from '@/domain/simulations/paper';
import { getGrade, type PaperScore } from '@/domain/simulations/scorePaper';

export function ScoreSummary({ score }: { score: PaperScore }): ReactElement {
  const { t } = useTranslation('simulations');
  const styles = useStyles();
  const { scaleScore, openPoints, pointsBySource } = score;
  const isProvisional = openPoints > 0;
  const points = { ...pointsBySource, base: BASE_POINTS };
  const sources = (['check', 'self', 'correction', 'base'] as const).filter(
    (source) => source === 'self' || points[source] > 0,
  );

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('result.scoreLabel', { scaleScore, scaleMax: SCALE_MAX })}
        style={styles.scoreRow}
      >
        <AppText
          variant="display"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.score}
        >
          {scaleScore}
        </AppText>
        <AppText variant="subheading" color="textSecondary">{`/ ${SCALE_MAX}`}</AppText>
      </View>
      <Badge
        tone={isProvisional ? 'warning' : 'primary'}
        label={t(isProvisional ? 'result.provisional' : 'result.grade', {
          grade: getGrade(scaleScore),
        })}
      />
      <View style={styles.sources}>
        {sources.map((source) => (
          <View key={source} accessible style={styles.source}>
            <AppText variant="subheading">{t('shortPoints', { points: points[source] })}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`result.sources.${source}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { alignItems: 'center', borderRadius: RADII.sheet },
  scoreRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.xs,
    marginBottom: -SPACING.md,
  },
  score: { fontSize: 56, lineHeight: 72 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.sm },
  // A tile is at least as wide as its one-word label, which cannot wrap.
  source: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.medium,
  },
}));
