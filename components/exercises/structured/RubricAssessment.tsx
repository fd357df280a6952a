import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import type { Rubric } from '@/domain/exercises/rubricSchema';
import { type ClaimedPoints, isWordThresholdMet } from '@/domain/exercises/selfAssessment';

import { PointsPicker } from './PointsPicker';
import { WordThresholdBadge } from './WordThresholdBadge';

type Props = {
  rubric: Rubric;
  wordCount: number;
  claimedPoints: ClaimedPoints;
  isDisabled?: boolean;
  onChange: (claimedPoints: ClaimedPoints) => void;
};

/** One card per requirement, on which the student picks a score. `scoreRubric` gives the total. */
export function RubricAssessment({
  rubric,
  wordCount,
  claimedPoints,
  isDisabled = false,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['exercises', 'common']);

  function claimPoints(requirementIndex: number, points: number): void {
    onChange(
      rubric.map((_, index) =>
        index === requirementIndex ? points : (claimedPoints[index] ?? null),
      ),
    );
  }

  return (
    <View style={styles.list}>
      {rubric.map((requirement, index) => (
        <Card key={index}>
          <Markdown source={requirement.requirement} variant="body" />
          {isWordThresholdMet(requirement, wordCount) ? (
            <PointsPicker
              requirement={requirement}
              selectedPoints={claimedPoints[index] ?? null}
              isDisabled={isDisabled}
              onSelect={(points) => claimPoints(index, points)}
            />
          ) : (
            <>
              <WordThresholdBadge threshold={requirement} wordCount={wordCount} />
              <AppText color="textSecondary">
                {t('threshold.unmet', { words: t('common:wordCount', { count: wordCount }) })}
              </AppText>
            </>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
