import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import type { Coverage } from '@/domain/progress/coverage';

type Props = {
  coverage: Coverage;
  cardCount: number;
  onOpenExercises: () => void;
  onOpenSummary: () => void;
  onOpenCards: () => void;
};

/** The links from a chapter to its exercises, summary and cards. */
export function ChapterPractice({
  coverage,
  cardCount,
  onOpenExercises,
  onOpenSummary,
  onOpenCards,
}: Props): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);

  return (
    <Card>
      <ListRow
        title={t('chapter.exercises')}
        subtitle={t('attemptedExercises', {
          attemptedCount: coverage.attemptedExerciseCount,
          count: coverage.exerciseCount,
        })}
        leading={<IconTile icon={ListChecks} gradient={GRADIENTS.green} />}
        onPress={onOpenExercises}
      />
      <ListRow
        title={t('summary.title')}
        subtitle={t('summary.description')}
        leading={<IconTile icon={FileText} gradient={GRADIENTS.amber} />}
        onPress={onOpenSummary}
      />
      <ListRow
        title={t('chapter.cards')}
        subtitle={t('common:cardCount', { count: cardCount })}
        leading={<IconTile icon={Layers} />}
        onPress={onOpenCards}
      />
    </Card>
  );
}
