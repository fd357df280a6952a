import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyllabusChapter } from '@/store/subjects/syllabus';

import { SubjectArticle } from './SubjectArticle';

export function SummaryScreen({ navigation, route }: StackScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation('subjects');
  const { chapterId } = route.params;
  const location = useAppSelector((state) => selectSyllabusChapter(state, chapterId));

  if (!location) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('summary.title')}
          subtitle={location.chapter.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('practice')}
          trailingIcon={ArrowRight}
          onPress={() =>
            navigation.navigate('ExercisePlayer', { scope: 'chapter', scopeId: chapterId })
          }
        />
      }
    >
      <SubjectArticle
        subjectId={location.subject.id}
        getSource={(content) => content.summariesByChapterId[chapterId]}
      />
    </Screen>
  );
}
