import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/components/ui/theme';
import { SPACING, TONES } from '@/constants/theme';
import type { ChapterScore } from '@/domain/simulations/attemptSchemas';

import { getScoreTone } from './getScoreTone';

const COLLAPSED_CHAPTER_COUNT = 4;

type Props = { chapters: (ChapterScore & { title: string })[] };

export function ChapterChart({ chapters }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChapters = isExpanded ? chapters : chapters.slice(0, COLLAPSED_CHAPTER_COUNT);

  return (
    <Card>
      {visibleChapters.map(({ chapterId, title, awardedPoints, openPoints, maxPoints }) => {
        const tone = openPoints > 0 ? 'primary' : getScoreTone(awardedPoints, maxPoints);
        return (
          <View key={chapterId} style={styles.chapter}>
            <View style={styles.labels}>
              <AppText style={styles.title}>{title}</AppText>
              <AppText variant="label">{`${awardedPoints} / ${maxPoints}`}</AppText>
            </View>
            <ProgressBar
              progress={awardedPoints / maxPoints}
              accessibilityLabel={title}
              color={colors[TONES[tone].text]}
              height={8}
            />
            {openPoints > 0 && (
              <AppText variant="caption" color="textSecondary">
                {t('result.open', { points: openPoints })}
              </AppText>
            )}
          </View>
        );
      })}
      {visibleChapters.length < chapters.length && (
        <Button
          variant="text"
          size="compact"
          label={t('result.allChapters', { chapterCount: chapters.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chapter: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  title: { flex: 1 },
  expandButton: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
