import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { listWeakChapters } from '@/domain/progress/mastery';
import type { ChapterMastery } from '@/store/progress/mastery';

const MAX_CHAPTER_COUNT = 3;

type Props = { chapters: readonly ChapterMastery[] };

/** The weakest of `chapters`, each linked to a revision set of its exercises. */
export function WeakChapters({ chapters }: Props): ReactElement | null {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const weakChapters = listWeakChapters(chapters).slice(0, MAX_CHAPTER_COUNT);
  if (weakChapters.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('weak.title')} />
      <Card>
        {weakChapters.map(({ subject, chapter, mastery: { correctCount, gradedCount } }) => (
          <ListRow
            key={chapter.id}
            title={chapter.title}
            subtitle={t('weak.accuracy', { correctCount, gradedCount })}
            leading={<SubjectIcon subjectId={subject.id} />}
            onPress={() =>
              navigation.navigate('ExercisePlayer', { scope: 'revision', scopeId: chapter.id })
            }
          />
        ))}
      </Card>
    </>
  );
}
