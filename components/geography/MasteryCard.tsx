import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSubjectAccent } from '@/components/subjects/useSubjectAccent';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/theme';
import type { Mastery } from '@/domain/geography/practice';

type Props = { title: string; leading: ReactNode; mastery: Mastery; onPress: () => void };

/** Opens one map layer or station, and shows how much of it is mastered. */
export function MasteryCard({ title, leading, mastery, onPress }: Props): ReactElement {
  const { t } = useTranslation('geography');
  const color = useSubjectAccent('geography');
  const progress = mastery.masteredCount / mastery.totalCount;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        title={title}
        subtitle={t('mastered', mastery)}
        leading={leading}
        trailing={<ProgressRing progress={progress} size={32} strokeWidth={5} color={color} />}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
