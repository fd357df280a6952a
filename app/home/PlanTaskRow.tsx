import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import type { PlanTask } from '@/store/progress/remainingWork';

const TILES_BY_KIND = {
  reading: { icon: BookOpen, gradient: GRADIENTS.blue },
  practice: { icon: ListChecks, gradient: GRADIENTS.amber },
  revision: { icon: Shuffle, gradient: GRADIENTS.amber },
};

export function PlanTaskRow({ task }: { task: PlanTask }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { kind, remainingCount, target, hasLaterTargets } = task;

  if (!target) {
    return (
      <ListRow
        title={t(`today.finishedTasks.${kind}`)}
        leading={<IconTile icon={Check} gradient={GRADIENTS.green} />}
      />
    );
  }

  function openTarget(targetId: string): void {
    if (kind === 'reading') {
      navigation.navigate('Lesson', { lessonId: targetId });
      return;
    }
    const scope = kind === 'practice' ? 'lesson' : 'revision';
    navigation.navigate('ExercisePlayer', {
      scope,
      scopeId: targetId,
      maxCount: String(remainingCount),
    });
  }

  return (
    <ListRow
      title={t(`today.tasks.${kind}`, { count: remainingCount })}
      subtitle={t(hasLaterTargets ? 'today.firstTarget' : `today.targets.${kind}`, {
        title: target.title,
      })}
      leading={<IconTile {...TILES_BY_KIND[kind]} />}
      onPress={() => openTarget(target.id)}
    />
  );
}
