import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityRoute } from '@/app/exercises/getActivityRoute';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { calculateCoverage } from '@/domain/progress/coverage';
import { type Activity, findNextActivity } from '@/domain/progress/nextActivity';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectStudiedIds } from '@/store/progress/coverage';
import { selectStudyPosition } from '@/store/subjects/studyPosition';
import { selectSyllabusChapters } from '@/store/subjects/syllabus';

export function ContinueSection(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const locations = useFocusedSelector(selectSyllabusChapters);
  const studiedIds = useFocusedSelector(selectStudiedIds);
  const position = useFocusedSelector(selectStudyPosition);

  const chapters = locations.map(({ chapter }) => chapter);
  const nextActivity = findNextActivity(chapters, studiedIds, position);
  const location = locations.find(({ chapter }) => chapter.id === nextActivity?.chapterId);
  if (!nextActivity || !location) return null;

  const { subject, chapter } = location;
  const lesson = chapter.lessons.find(({ id }) => id === nextActivity.lessonId);
  const coverage = calculateCoverage(lesson ? [lesson] : chapter.lessons, studiedIds);
  const hasStarted = position !== undefined || studiedIds.coveredLessonIds.size > 0;
  const subjectName = t(`common:subjects.${subject.id}`);
  const subtitle =
    lesson && nextActivity.activity === 'lesson'
      ? t('continue.lesson', {
          subject: subjectName,
          duration: t('common:minuteCount', { count: lesson.readingMinutes }),
        })
      : t('continue.exercises', {
          subject: subjectName,
          attemptedCount: coverage.attemptedExerciseCount,
          total: t('common:exerciseCount', { count: coverage.exerciseCount }),
        });

  function openActivity(activity: Activity): void {
    const { name, params } = getActivityRoute(activity);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <>
      <SectionHeader title={hasStarted ? t('continue.title') : t('continue.startTitle')} />
      <Card onPress={() => openActivity(nextActivity)}>
        <ListRow
          title={(lesson ?? chapter).title}
          subtitle={subtitle}
          leading={<SubjectIcon subjectId={subject.id} />}
          hasChevron
        />
        {coverage.ratio > 0 && (
          <ProgressBar
            progress={coverage.ratio}
            accessibilityLabel={t('common:progress')}
            color={SUBJECT_THEMES[subject.id].color}
          />
        )}
      </Card>
    </>
  );
}
