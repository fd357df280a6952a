import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ExerciseSummary } from '@/components/exercises/ExerciseSummary';
import { ContentFailure } from '@/components/subjects/ContentFailure';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { showToast } from '@/components/ui/toast';
import { GRADIENTS } from '@/constants/theme';
import { useExerciseItems } from '@/hooks/exercises/useExerciseItems';
import { useExerciseSession } from '@/hooks/exercises/useExerciseSession';
import { usePlayableItems } from '@/hooks/exercises/usePlayableItems';
import { useStudyPositionUpdate } from '@/hooks/exercises/useStudyPositionUpdate';
import { useAppSelector } from '@/hooks/useStore';
import { isWorkSet, selectIsKnownSet } from '@/store/exercises/sessions';

import { ExerciseRunner } from './ExerciseRunner';
import { SessionSummary } from './SessionSummary';

type Props = StackScreenProps<'ExercisePlayer'>;

function SessionPlayer({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { exerciseIds, outcomesById, saveOutcomes } = useExerciseSession(route.params);
  const content = useExerciseItems(exerciseIds);
  const items = usePlayableItems(content, outcomesById);
  const hasOmittedItems = content.status === 'failed' && items.length > 0;
  useStudyPositionUpdate(route.params);

  useEffect(() => {
    if (hasOmittedItems) showToast({ tone: 'error', message: t('omittedItems') });
  }, [hasOmittedItems, t]);

  if (items.length > 0) {
    return (
      <ExerciseRunner
        items={items}
        savedOutcomesById={outcomesById}
        onOutcomesChange={saveOutcomes}
        onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })}
        onClose={navigation.goBack}
        renderSummary={(outcomes) =>
          isWorkSet(route.params) ? (
            <ExerciseSummary outcomes={outcomes} onClose={navigation.goBack} />
          ) : (
            <SessionSummary navigation={navigation} exerciseIds={exerciseIds} outcomes={outcomes} />
          )
        }
      />
    );
  }

  const emptyKind = route.params.scope === 'missed' ? 'missed' : 'set';
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {content.status === 'loading' && <Skeleton layout="question" />}
      {content.status === 'failed' && (
        <ContentFailure error={content.error} onRetry={content.retry} />
      )}
      {content.status === 'loaded' && (
        <StateView
          icon={CheckCheck}
          gradient={GRADIENTS.green}
          title={t(`empty.${emptyKind}.title`)}
          message={t(`empty.${emptyKind}.message`)}
          action={{ label: t('empty.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

export function ExercisePlayerScreen({ navigation, route }: Props): ReactElement {
  const isKnownSet = useAppSelector((state) => selectIsKnownSet(state, route.params));

  if (!isKnownSet) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }
  // A link can change the parameters of the open screen, which must then open another session.
  return <SessionPlayer key={JSON.stringify(route.params)} navigation={navigation} route={route} />;
}
