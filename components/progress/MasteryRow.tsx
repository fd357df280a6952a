import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubjectAccent } from '@/components/subjects/useSubjectAccent';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { Mastery } from '@/domain/progress/mastery';
import type { SubjectId } from '@/domain/subjects/subjectIds';

type Props = { subjectId: SubjectId; title: string; mastery: Mastery; onPress: () => void };

export function MasteryRow({ subjectId, title, mastery, onPress }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const accentColor = useSubjectAccent(subjectId);
  const { gradedCount, correctCount, exerciseCount, ratio } = mastery;
  const isStarted = gradedCount > 0;

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={
          isStarted ? t('mastery.solved', { correctCount, exerciseCount }) : t('mastery.notStarted')
        }
        trailing={isStarted && <AppText variant="label">{`${Math.round(ratio * 100)}%`}</AppText>}
        onPress={onPress}
      />
      <ProgressBar progress={ratio} accessibilityLabel={title} color={accentColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
