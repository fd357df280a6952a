import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectPlannedRepetition, selectPlannedReview } from '@/store/progress/remainingWork';

export function DueCardsRow({ todayStartMs }: { todayStartMs: number }): ReactElement {
  const { t } = useTranslation(['flashcards', 'home', 'common', 'packs']);
  const navigation = useNavigation();
  const plan = useFocusedSelector((state) => selectPlannedReview(state, todayStartMs));
  const { dueCardCount } = useFocusedSelector((state) =>
    selectPlannedRepetition(state, todayStartMs),
  );
  const { packs, newCount, startedCount } = plan;
  // Cards unlocked today are outside the plan, which is then `done` before any card was reviewed.
  const status = plan.status === 'done' && startedCount === 0 ? 'notStarted' : plan.status;
  const hasOnlyBacklog = status === 'due' && dueCardCount === 0;
  const icon =
    status === 'done' || hasOnlyBacklog ? (
      <IconTile icon={CheckCheck} gradient={GRADIENTS.green} />
    ) : (
      <IconTile icon={Layers} />
    );

  if (hasOnlyBacklog) {
    return (
      <ListRow
        title={t('home:today.finishedTasks.cards')}
        subtitle={t('home:backlog.hint')}
        leading={icon}
        onPress={() => navigation.navigate('Review')}
      />
    );
  }

  if (status === 'done' || status === 'notStarted') {
    return (
      <ListRow
        title={t(`home.${status}.title`)}
        subtitle={t(`home.${status}.subtitle`)}
        leading={icon}
        onPress={() => navigation.navigate('Tabs', { screen: 'Flashcards' })}
      />
    );
  }

  const newCardsText = t('newCards', { count: newCount });
  const sourceNames = packs.map(({ pack: { subjectId } }) =>
    subjectId ? t(`common:subjects.${subjectId}`) : t('packs:sectionTitle'),
  );
  const sourcesText = [...new Set(sourceNames)].join(', ');
  const details = [sourcesText, status === 'due' && newCount > 0 && newCardsText];
  return (
    <ListRow
      title={status === 'due' ? t('dueCards', { count: dueCardCount }) : newCardsText}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={icon}
      onPress={() => navigation.navigate('Review', { mode: 'plan' })}
    />
  );
}
