import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { listWordThresholds, type WordThreshold } from '@/domain/exercises/selfAssessment';

import { WordThresholdBadge } from './WordThresholdBadge';

type Props = { rubric: readonly WordThreshold[]; wordCount: number };

/** The length of an answer, against each word threshold of `rubric`. */
export const WordCounter = memo(function WordCounter({ rubric, wordCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Badge tone="neutral" label={t('wordCount', { count: wordCount })} />
      {listWordThresholds(rubric).map((threshold, index) => (
        <WordThresholdBadge key={index} threshold={threshold} wordCount={wordCount} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
