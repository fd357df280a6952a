import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import type { LessonOutline } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import { StepCard } from './StepCard';

type Props = {
  subjectId: SubjectId;
  lessons: readonly LessonOutline[];
  coveredLessonIds: ReadonlySet<string>;
  onOpenLesson: (lessonId: string) => void;
};

export function LessonList({
  subjectId,
  lessons,
  coveredLessonIds,
  onOpenLesson,
}: Props): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);

  return (
    <Grid>
      {lessons.map((lesson, index) => {
        const isCovered = coveredLessonIds.has(lesson.id);
        const duration = t('common:minuteCount', { count: lesson.readingMinutes });
        return (
          <StepCard
            key={lesson.id}
            subjectId={subjectId}
            stepNumber={index + 1}
            title={lesson.title}
            subtitle={isCovered ? `${t('lesson.covered')} · ${duration}` : duration}
            progress={isCovered ? 1 : 0}
            onPress={() => onOpenLesson(lesson.id)}
          />
        );
      })}
    </Grid>
  );
}
