import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GradientView } from '@/components/ui/GradientView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { listWorkExerciseIds } from '@/domain/works/workParts';
import type { WorkOutline } from '@/domain/works/workSchema';

import { GENRE_THEMES } from './genreThemes';

type Props = { work: WorkOutline; attemptedCount: number; onPress: () => void };

export function WorkCard({ work, attemptedCount, onPress }: Props): ReactElement {
  const { t } = useTranslation('works');
  const { icon, gradient } = GENRE_THEMES[work.genre];
  const itemCount = listWorkExerciseIds(work, 'workQuiz').length;

  return (
    <Card onPress={onPress} style={styles.card}>
      <GradientView gradient={gradient} style={styles.edge} />
      <ListRow
        title={work.title}
        subtitle={`${work.author} · ${work.species}`}
        leading={<IconTile icon={icon} gradient={gradient} size={54} />}
        hasChevron
      />
      <View style={styles.badges}>
        <Badge tone="neutral" label={work.year} />
        <Badge label={t(`movements.${work.movement}`)} />
        {attemptedCount > 0 && (
          <Badge
            tone={attemptedCount === itemCount ? 'success' : 'warning'}
            icon={ListChecks}
            label={t('quiz.shortProgress', { attemptedCount, itemCount })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
