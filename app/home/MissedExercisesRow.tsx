import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectBacklog, selectPlannedMissedExercises } from '@/store/progress/remainingWork';

const BACKLOG_SET_SIZE = 10;

export function MissedExercisesRow({ todayStartMs }: { todayStartMs: number }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const missedExercises = useFocusedSelector((state) =>
    selectPlannedMissedExercises(state, todayStartMs),
  );
  const backlog = useFocusedSelector((state) => selectBacklog(state, todayStartMs));

  function openMissedExercises(maxCount: number): void {
    navigation.navigate('ExercisePlayer', { scope: 'missed', maxCount: String(maxCount) });
  }

  if (missedExercises.length === 0 && backlog.missedExerciseCount > 0) {
    return (
      <ListRow
        title={t('today.finishedTasks.missed')}
        subtitle={t('backlog.hint')}
        leading={<IconTile icon={Check} gradient={GRADIENTS.green} />}
        onPress={() => openMissedExercises(BACKLOG_SET_SIZE)}
      />
    );
  }

  if (missedExercises.length === 0) {
    return (
      <ListRow
        title={t('today.noMissed')}
        subtitle={t('today.noMissedHint')}
        leading={<IconTile icon={Check} gradient={GRADIENTS.green} />}
      />
    );
  }

  const subjectIds = [...new Set(missedExercises.map(({ subjectId }) => subjectId))];
  return (
    <ListRow
      title={t('today.missed', { count: missedExercises.length })}
      subtitle={subjectIds.map((id) => t(`common:subjects.${id}`)).join(', ')}
      leading={<IconTile icon={RotateCcw} gradient={GRADIENTS.rose} />}
      onPress={() => openMissedExercises(missedExercises.length)}
    />
  );
}
