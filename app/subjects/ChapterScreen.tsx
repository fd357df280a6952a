import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { RevisionLink } from '@/app/revision/RevisionLink';
import { ChapterPractice } from '@/components/subjects/ChapterPractice';
import { CoverageCard } from '@/components/subjects/CoverageCard';
import { LessonList } from '@/components/subjects/LessonList';
import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { calculateCoverage } from '@/domain/progress/coverage';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import { selectStudiedIds } from '@/store/progress/coverage';
import { selectSyllabusChapter } from '@/store/subjects/syllabus';

export function ChapterScreen({ navigation, route }: StackScreenProps<'Chapter'>): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const { chapterId } = route.params;
  const location = useAppSelector((state) => selectSyllabusChapter(state, chapterId));
  const studiedIds = useFocusedSelector(selectStudiedIds);

  if (!location) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  const { subject, chapter } = location;
  const { lessons } = chapter;
  const coverage = calculateCoverage(lessons, studiedIds);
  const nextLesson = lessons.find(({ id }) => !studiedIds.coveredLessonIds.has(id));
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
          title={t(`common:subjects.${subject.id}`)}
          subtitle={t('chapter.position', {
            chapterNumber: subject.chapters.indexOf(chapter) + 1,
            chapterCount: subject.chapters.length,
          })}
          onBack={navigation.goBack}
        />
      }
      footer={<Button {...mainAction} trailingIcon={ArrowRight} />}
    >
      <CoverageCard
        subjectId={subject.id}
        title={chapter.title}
        badgeLabels={[t(`schoolYears.year${chapter.schoolYear}`)]}
        coverage={coverage}
      />
      <SectionHeader title={t('chapter.lessons')} />
      <LessonList
        subjectId={subject.id}
        lessons={lessons}
        coveredLessonIds={studiedIds.coveredLessonIds}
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
      {/* The wrapper keeps the card from growing to the height of a tall screen. */}
      <View>
        <RevisionLink scopeId={chapterId} />
      </View>
    </Screen>
  );
}
