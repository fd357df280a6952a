import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ChapterPractice } from '@/components/subjects/ChapterPractice';
import { CoverageCard } from '@/components/subjects/CoverageCard';
import { LessonList } from '@/components/subjects/LessonList';
import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getCoverage } from '@/domain/subjects/coverage';
import { useStudyProgress } from '@/hooks/subjects/useStudyProgress';
import { useSyllabusChapters } from '@/hooks/subjects/useSyllabusChapters';
import { findChapter } from '@/services/content/contentIndex';

export function ChapterScreen({ navigation, route }: StackScreenProps<'Chapter'>): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const { chapterId } = route.params;
  const subjectId = findChapter(chapterId)?.subject.id;
  const chapters = useSyllabusChapters(subjectId);
  const chapter = chapters.find(({ id }) => id === chapterId);
  const progress = useStudyProgress();

  if (!subjectId || !chapter) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  const { lessons } = chapter;
  const coverage = getCoverage(lessons, progress);
  const nextLesson = lessons.find(({ id }) => !progress.coveredLessonIds.has(id));
  const openLesson = (lessonId: string): void => navigation.navigate('Lesson', { lessonId });
  const openExercises = (): void =>
    navigation.navigate('ExercisePlayer', { scope: 'chapter', scopeId: chapterId });
  const mainAction = nextLesson
    ? {
        label: t(coverage.coveredLessonCount === 0 ? 'chapter.start' : 'chapter.continue'),
        onPress: () => openLesson(nextLesson.id),
      }
    : { label: t('practice'), onPress: openExercises };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`common:subjects.${subjectId}`)}
          subtitle={t('chapter.position', {
            chapterNumber: chapters.indexOf(chapter) + 1,
            chapterCount: chapters.length,
          })}
          onBack={navigation.goBack}
        />
      }
      footer={<Button {...mainAction} trailingIcon={ArrowRight} />}
    >
      <CoverageCard
        subjectId={subjectId}
        title={chapter.title}
        badgeLabels={[t(`schoolYears.${chapter.schoolYear}`)]}
        coverage={coverage}
      />
      <SectionHeader title={t('chapter.lessons')} />
      <LessonList
        subjectId={subjectId}
        lessons={lessons}
        coveredLessonIds={progress.coveredLessonIds}
        onOpenLesson={openLesson}
      />
      <SectionHeader title={t('chapter.practiceSection')} />
      <ChapterPractice
        coverage={coverage}
        cardCount={lessons.flatMap((lesson) => lesson.cardIds).length}
        onOpenExercises={openExercises}
        onOpenSummary={() => navigation.navigate('Summary', { chapterId })}
        onOpenCards={() => navigation.navigate('Review', { packId: chapterId })}
      />
    </Screen>
  );
}
