import Layers from 'lucide-react-native/icons/layers';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { WeakChapters } from '@/app/progress/WeakChapters';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { GRADIENTS } from '@/constants/theme';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { calculateMastery } from '@/domain/progress/mastery';
import { REVISION_SET_SIZE } from '@/domain/revision/pickRevisionExercises';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import {
  listChapterExerciseIds,
  selectChapterMasteries,
  selectResultsById,
} from '@/store/progress/mastery';
import { selectScopeChapters } from '@/store/revision/revisionScope';

export function RevisionScreen({ navigation, route }: StackScreenProps<'Revision'>): ReactElement {
  const { t } = useTranslation(['revision', 'common']);
  const { scopeId } = route.params;
  const locations = useAppSelector((state) => selectScopeChapters(state, scopeId));
  const resultsById = useFocusedSelector(selectResultsById);
  const chapterMasteries = useFocusedSelector(selectChapterMasteries);

  if (!locations[0]) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  const { subject, chapter } = locations[0];
  const isSubjectScope = subject.id === scopeId;
  const mastery = calculateMastery(locations.flatMap(listChapterExerciseIds), resultsById);
  const lessons = locations.flatMap((location) => location.chapter.lessons);
  const cardCount = lessons.flatMap(({ cardIds }) => cardIds).length;
  const setSize = Math.min(REVISION_SET_SIZE, mastery.exerciseCount);

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <SummaryCard gradient={SUBJECT_THEMES[subject.id].cardGradient}>
        <AppText role="heading" variant="heading" color="onPrimary">
          {isSubjectScope ? t(`common:subjects.${subject.id}`) : chapter.title}
        </AppText>
        <StatRow
          isOnGradient
          stats={[
            { value: mastery.exerciseCount, label: t('stats.exercises') },
            { value: mastery.correctCount, label: t('stats.solved') },
            { value: cardCount, label: t('stats.cards') },
          ]}
        />
      </SummaryCard>
      <Card>
        <ListRow
          title={t('exercises.title', { exercises: t('common:exerciseCount', { count: setSize }) })}
          subtitle={t(isSubjectScope ? 'exercises.subjectHint' : 'exercises.chapterHint')}
          leading={<IconTile icon={Shuffle} gradient={GRADIENTS.amber} />}
        />
        <Button
          label={t('exercises.start')}
          onPress={() => navigation.navigate('ExercisePlayer', { scope: 'revision', scopeId })}
        />
      </Card>
      <Card>
        <ListRow
          title={t('cards.title')}
          subtitle={t('cards.hint')}
          leading={<IconTile icon={Layers} />}
        />
        <Button
          variant="secondary"
          label={t('cards.start')}
          onPress={() => navigation.navigate('CardRevision', { scopeId })}
        />
      </Card>
      {isSubjectScope && (
        <WeakChapters chapters={chapterMasteries.filter((entry) => entry.subject.id === scopeId)} />
      )}
    </Screen>
  );
}
