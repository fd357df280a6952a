import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ExerciseSummary } from '@/components/exercises/ExerciseSummary';
import { type Activity, findNextActivity } from '@/domain/progress/nextActivity';
import type { ExerciseOutcome } from '@/domain/records/exerciseSessionSchema';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectStudiedIds } from '@/store/progress/coverage';
import { selectStudyPosition } from '@/store/subjects/studyPosition';
import { selectSyllabusChapters } from '@/store/subjects/syllabus';

import { getActivityRoute } from './getActivityRoute';

type Props = Pick<StackScreenProps<'ExercisePlayer'>, 'navigation'> & {
  exerciseIds: readonly string[];
  outcomes: readonly ExerciseOutcome[];
};

/** The closing summary, which leads to the next unfinished activity of the syllabus. */
export function SessionSummary({ navigation, exerciseIds, outcomes }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const position = useFocusedSelector(selectStudyPosition);
  const studiedIds = useFocusedSelector(selectStudiedIds);
  const chapters = useFocusedSelector(selectSyllabusChapters).map(({ chapter }) => chapter);

  // An exercise that the student has just skipped must not be the next step.
  const attemptedExerciseIds = new Set([...studiedIds.attemptedExerciseIds, ...exerciseIds]);
  const nextActivity = findNextActivity(
    chapters,
    { ...studiedIds, attemptedExerciseIds },
    position,
  );
  const chapter = chapters.find(({ id }) => id === nextActivity?.chapterId);
  const lesson = chapter?.lessons.find(({ id }) => id === nextActivity?.lessonId);

  function openActivity(activity: Activity): void {
    const { name, params } = getActivityRoute(activity);
    // popTo reuses a lesson beneath the player, so that the stack does not grow with each lesson.
    if (name === 'Lesson') navigation.popTo(name, params);
    else navigation.replace(name, params);
  }

  const nextStep = nextActivity &&
    chapter && {
      title: (lesson ?? chapter).title,
      label: t(`summary.open.${nextActivity.activity}`),
      onPress: () => openActivity(nextActivity),
    };
  return <ExerciseSummary outcomes={outcomes} nextStep={nextStep} onClose={navigation.goBack} />;
}
