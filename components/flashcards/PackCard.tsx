import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { PackProgress } from '@/domain/flashcards/packProgress';

import { PackIcon } from './PackIcon';

type Props = { progress: PackProgress; onPress: () => void };

export function PackCard({ progress, onPress }: Props): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const { pack, schedules, dueCount } = progress;
  const startedCount = schedules.length;
  const isStarted = startedCount > 0;
  const total = t('common:cardCount', { count: pack.cardCount });
  const subtitle = isStarted ? t('pack.started', { startedCount, total }) : total;
  const dueLabel = dueCount > 0 ? t('pack.due', { dueCount }) : t('pack.upToDate');
  const labels = isStarted ? [pack.title, subtitle, dueLabel] : [pack.title, subtitle];

  return (
    <Card accessibilityLabel={labels.join(', ')} onPress={onPress} style={styles.card}>
      <ListRow
        title={pack.title}
        subtitle={subtitle}
        leading={<PackIcon pack={pack} />}
        hasChevron
      />
      {isStarted && (
        <View style={styles.progressRow}>
          <View style={styles.bar}>
            <ProgressBar progress={startedCount / pack.cardCount} accessibilityLabel={subtitle} />
          </View>
          <Badge label={dueLabel} tone={dueCount > 0 ? 'primary' : 'success'} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
