import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ReportButton } from '@/app/reports/ReportButton';
import { LessonActions } from '@/components/subjects/LessonActions';
import { useSubjectAccent } from '@/components/subjects/useSubjectAccent';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { useLesson } from '@/hooks/subjects/useLesson';
import { useReadingProgress } from '@/hooks/subjects/useReadingProgress';
import { useSubjectContent } from '@/hooks/subjects/useSubjectContent';
import { useAppSelector } from '@/hooks/useStore';
import type { LessonLocation } from '@/services/content/contentIndex';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { SubjectArticle } from './SubjectArticle';

/** The `progress` from which the end of the text is in view. */
const MIN_READ_PROGRESS = 0.9;

type Props = StackScreenProps<'Lesson'>;

type ReaderProps = Pick<Props, 'navigation'> & { location: LessonLocation };

function LessonReader({ navigation, location }: ReaderProps): ReactElement {
  const { t } = useTranslation(['subjects', 'common', 'notes']);
  const { subject, lesson } = location;
  const { isCovered, toggleCovered, nextLesson } = useLesson(location);
  const { progress, scrollViewProps } = useReadingProgress();
  const { isError: isUnavailable } = useSubjectContent(subject.id);
  const accentColor = useSubjectAccent(subject.id);
  const subjectName = t(`common:subjects.${subject.id}`);
  const duration = t('common:minuteCount', { count: lesson.readingMinutes });

  function markCoveredIfRead(): void {
    if (!isCovered && progress >= MIN_READ_PROGRESS) toggleCovered();
  }

  function openExercises(): void {
    markCoveredIfRead();
    navigation.navigate('ExercisePlayer', { scope: 'lesson', scopeId: lesson.id });
  }

  function openLesson(lessonId: string): void {
    markCoveredIfRead();
    navigation.replace('Lesson', { lessonId });
  }

  const nextLessonCard = nextLesson && (
    <LinkCard
      title={t('lesson.next')}
      subtitle={nextLesson.title}
      leading={<IconTile icon={BookOpen} gradient={SUBJECT_THEMES[subject.id].iconGradient} />}
      onPress={() => openLesson(nextLesson.id)}
    />
  );

  return (
    <Screen
      scrollViewProps={scrollViewProps}
      header={
        <>
          <ScreenHeader
            title={lesson.title}
            subtitle={`${subjectName} · ${duration}`}
            onBack={navigation.goBack}
            trailing={
              <IconButton
                icon={NotebookPen}
                accessibilityLabel={t('notes:title')}
                onPress={() => navigation.navigate('Note', { lessonId: lesson.id })}
              />
            }
          />
          <ProgressBar
            progress={progress}
            accessibilityLabel={t('lesson.readingProgress')}
            color={accentColor}
            height={3}
          />
        </>
      }
      footer={
        !isUnavailable && (
          <LessonActions
            isCovered={isCovered}
            onToggleCovered={toggleCovered}
            onPractice={openExercises}
          />
        )
      }
    >
      <SubjectArticle
        subjectId={subject.id}
        getSource={(content) => content.lessonsById[lesson.id]?.body}
        footer={
          <>
            {nextLessonCard}
            <ReportButton contentType="lesson" contentId={lesson.id} />
          </>
        }
      />
    </Screen>
  );
}

export function LessonScreen({ navigation, route }: Props): ReactElement {
  const { lessonId } = route.params;
  const location = useAppSelector(selectSyllabusLessons).find(
    ({ lesson }) => lesson.id === lessonId,
  );

  if (!location) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }
  return <LessonReader key={lessonId} navigation={navigation} location={location} />;
}
