import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routeTypes';
import { ChapterList } from '@/components/subjects/ChapterList';
import { CoverageCard } from '@/components/subjects/CoverageCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { calculateCoverage } from '@/domain/progress/coverage';
import { useMissedExerciseIds } from '@/hooks/subjects/useMissedExerciseIds';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import { selectStudiedIds } from '@/store/progress/coverage';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';
import { selectSyllabus } from '@/store/subjects/syllabus';

import { DownloadStatus } from './DownloadStatus';
import { SubjectTools } from './SubjectTools';

export function SubjectsScreen({ navigation, route }: TabScreenProps<'Subjects'>): ReactElement {
  const { t } = useTranslation(['subjects', 'common', 'onboarding', 'notes', 'search']);
  const chosenSubjects = useAppSelector(selectChosenSubjects);
  const subject =
    chosenSubjects.find(({ id }) => id === route.params?.subjectId) ?? chosenSubjects[0];
  const syllabus = useAppSelector(selectSyllabus);
  const outline = syllabus.find(({ id }) => id === subject?.id);
  const chapters = outline?.chapters ?? [];
  const lessons = chapters.flatMap((chapter) => chapter.lessons);
  const studiedIds = useFocusedSelector(selectStudiedIds);
  const missedExerciseIds = useMissedExerciseIds();

  const headerActions = (
    <>
      <IconButton
        icon={NotebookPen}
        accessibilityLabel={t('notes:listTitle')}
        onPress={() => navigation.navigate('Notes')}
      />
      <IconButton
        icon={Search}
        accessibilityLabel={t('search:title')}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );

  return (
    <Screen
      width="grid"
      header={<ScreenHeader title={t('common:tabs.Subjects')} trailing={headerActions} />}
    >
      {chosenSubjects.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('chosenSubjects')}
          options={chosenSubjects.map(({ id }) => ({
            value: id,
            label: t(`common:subjects.${id}`),
            color: SUBJECT_THEMES[id].color,
          }))}
          selectedValue={subject?.id}
          onSelect={(subjectId) => navigation.setParams({ subjectId })}
        />
      )}
      {subject && chapters.length > 0 ? (
        <>
          <CoverageCard
            subjectId={subject.id}
            title={t(`common:subjects.${subject.id}`)}
            badgeLabels={subject.syllabusVariants.map((variant) =>
              t(`onboarding:variants.${variant}`),
            )}
            coverage={calculateCoverage(lessons, studiedIds)}
          />
          {!outline?.isBundled && <DownloadStatus subjectId={subject.id} />}
          <SubjectTools subjectId={subject.id} />
          <ChapterList
            subjectId={subject.id}
            chapters={chapters}
            studiedIds={studiedIds}
            missedExerciseIds={missedExerciseIds}
            onOpenChapter={(chapterId) => navigation.navigate('Chapter', { chapterId })}
          />
        </>
      ) : (
        <StateView
          icon={BookOpen}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('SubjectChoice') }}
        />
      )}
    </Screen>
  );
}
