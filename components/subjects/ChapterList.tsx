import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ChapterOutline } from '@/domain/content/contentTypes';
import { calculateCoverage, type Coverage, type StudiedIds } from '@/domain/progress/coverage';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import { StepCard } from './StepCard';

type Props = {
  subjectId: SubjectId;
  chapters: readonly ChapterOutline[];
  studiedIds: StudiedIds;
  missedExerciseIds: ReadonlySet<string>;
  onOpenChapter: (chapterId: string) => void;
};

type ChapterGroup = { schoolYear: ChapterOutline['schoolYear']; chapters: ChapterOutline[] };

/** Groups consecutive chapters only, so that the list keeps the study order. */
function groupBySchoolYear(chapters: readonly ChapterOutline[]): ChapterGroup[] {
  const groups: ChapterGroup[] = [];
  for (const chapter of chapters) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.schoolYear === chapter.schoolYear) lastGroup.chapters.push(chapter);
    else groups.push({ schoolYear: chapter.schoolYear, chapters: [chapter] });
  }
  return groups;
}

function describeCoverage(
  coverage: Coverage,
  missedCount: number,
  t: TFunction<['subjects', 'common']>,
): string[] {
  const { lessonCount, coveredLessonCount, exerciseCount, attemptedExerciseCount } = coverage;

  if (coverage.ratio === 0) {
    return [
      t('common:lessonCount', { count: lessonCount }),
      t('common:exerciseCount', { count: exerciseCount }),
    ];
  }
  if (coverage.ratio < 1) {
    return [
      t('lessonRatio', { coveredCount: coveredLessonCount, lessonCount }),
      t('exerciseRatio', { attemptedCount: attemptedExerciseCount, exerciseCount }),
    ];
  }
  if (missedCount > 0) {
    return [t('chapter.completed'), t('missedExercises', { count: missedCount })];
  }
  return [
    t('chapter.completed'),
    t('attemptedExercises', { attemptedCount: attemptedExerciseCount, count: exerciseCount }),
  ];
}

/** The chapters under a heading per school year. */
export function ChapterList({
  subjectId,
  chapters,
  studiedIds,
  missedExerciseIds,
  onOpenChapter,
}: Props): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);

  function renderChapter(chapter: ChapterOutline): ReactElement {
    const coverage = calculateCoverage(chapter.lessons, studiedIds);
    const missedCount = chapter.lessons
      .flatMap((lesson) => lesson.exerciseIds)
      .filter((id) => missedExerciseIds.has(id)).length;
    return (
      <StepCard
        key={chapter.id}
        subjectId={subjectId}
        stepNumber={chapters.indexOf(chapter) + 1}
        title={chapter.title}
        subtitle={describeCoverage(coverage, missedCount, t).join(' · ')}
        progress={coverage.ratio}
        onPress={() => onOpenChapter(chapter.id)}
      />
    );
  }

  return (
    <>
      {groupBySchoolYear(chapters).map((group, index) => (
        <Fragment key={index}>
          <SectionHeader title={t(`schoolYears.year${group.schoolYear}`)} />
          <Grid>{group.chapters.map(renderChapter)}</Grid>
        </Fragment>
      ))}
    </>
  );
}
