import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRunner } from '@/app/exercises/ExerciseRunner';
import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ExerciseSummary } from '@/components/exercises/ExerciseSummary';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { getLocalDayKey } from '@/domain/time/localDays';
import { useDailyTestItems } from '@/hooks/geography/useDailyTestItems';
import { useDailyTestSession } from '@/hooks/geography/useDailyTestSession';
import { useServices } from '@/hooks/useServices';

export function DailyTestScreen({ navigation }: StackScreenProps<'DailyTest'>): ReactElement {
  const { t } = useTranslation(['geography', 'exercises']);
  const { clock } = useServices();
  // The date is fixed on opening, so that midnight does not interrupt a test.
  const [date] = useState(() => getLocalDayKey(clock.getNowMs()));
  const { session, progress, saveSession } = useDailyTestSession(date);
  const content = useDailyTestItems(date, session?.exerciseIds);
  const header = <ScreenHeader title={t('dailyTest.title')} onBack={navigation.goBack} />;

  if (progress.status === 'locked') {
    return (
      <Screen header={header}>
        <StateView
          icon={MoonStar}
          title={t('dailyTest.locked')}
          message={t('dailyTest.lockedMessage')}
          action={{ label: t('exercises:empty.action'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (content.status !== 'loaded') {
    return (
      <Screen header={header}>
        {content.status === 'failed' ? (
          <ErrorState onRetry={content.retry} />
        ) : (
          <Skeleton layout="question" />
        )}
      </Screen>
    );
  }

  const exerciseIds = content.items.map(({ exercise }) => exercise.id);
  return (
    <ExerciseRunner
      items={content.items}
      savedOutcomesById={session?.outcomesById}
      onOutcomesChange={(outcomesById) => saveSession(exerciseIds, outcomesById)}
      onOpenLesson={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      onClose={navigation.goBack}
      renderSummary={(outcomes) => (
        <ExerciseSummary outcomes={outcomes} onClose={navigation.goBack} />
      )}
    />
  );
}
