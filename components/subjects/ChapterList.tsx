import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ChapterOutline } from '@/domain/content/contentTypes';
import { type Coverage, getCoverage, type StudyProgress } from '@/domain/subjects/coverage';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import { StepCard } from './StepCard';

type Props = {
  subjectId: SubjectId;
  chapters: readonly ChapterOutline[];
  progress: StudyProgress;
  onOpenChapter: (chapterId: string) => void;
};

function describeCoverage(coverage: Coverage, t: TFunction<['subjects', 'common']>): string[] {
  const { lessonCount, coveredLessonCount, exerciseCount, attemptedExerciseCount } = coverage;
  const exercisesText = t('attemptedExercises', {
    attemptedCount: attemptedExerciseCount,
    count: exerciseCount,
  });

  if (coverage.ratio === 0) {
    return [
      t('common:lessonCount', { count: lessonCount }),
      t('common:exerciseCount', { count: exerciseCount }),
    ];
  }
  if (coverage.ratio < 1) {
    return [t('lessonRatio', { coveredCount: coveredLessonCount, lessonCount }), exercisesText];
  }
  if (coverage.missedExerciseCount > 0) {
    return [t('chapter.completed'), t('missedExercises', { count: coverage.missedExerciseCount })];
  }
  return [t('chapter.completed'), exercisesText];
}

/** The chapters under a heading per school year. */
export function ChapterList({ subjectId, chapters, progress, onOpenChapter }: Props): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const schoolYears = [...new Set(chapters.map((chapter) => chapter.schoolYear))];

  function renderChapter(chapter: ChapterOutline): ReactElement {
    const coverage = getCoverage(chapter.lessons, progress);
    return (
      <StepCard
        key={chapter.id}
        subjectId={subjectId}
        stepNumber={chapters.indexOf(chapter) + 1}
        title={chapter.title}
        subtitle={describeCoverage(coverage, t).join(' · ')}
        progress={coverage.ratio}
        onPress={() => onOpenChapter(chapter.id)}
      />
    );
  }

  return (
    <>
      {schoolYears.map((schoolYear) => (
        <Fragment key={schoolYear}>
          <SectionHeader title={t(`schoolYears.${schoolYear}`)} />
          <Grid>
            {chapters.filter((chapter) => chapter.schoolYear === schoolYear).map(renderChapter)}
          </Grid>
        </Fragment>
      ))}
    </>
  );
}
