import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MasteryRow } from '@/components/progress/MasteryRow';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import type { ChapterMastery } from '@/store/progress/mastery';

type Props = { chapters: readonly ChapterMastery[] };

export function MasterySection({ chapters }: Props): ReactElement | null {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<SubjectId>();
  const subjectIds = [...new Set(chapters.map(({ subject }) => subject.id))];
  const subjectId = subjectIds.find((id) => id === selectedId) ?? subjectIds[0];
  if (!subjectId) return null;

  const subjectChapters = chapters.filter(({ subject }) => subject.id === subjectId);
  return (
    <>
      <SectionHeader title={t('mastery.title')} />
      {subjectIds.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('mastery.subject')}
          options={subjectIds.map((id) => ({
            value: id,
            label: t(`common:subjects.${id}`),
            color: SUBJECT_THEMES[id].color,
          }))}
          selectedValue={subjectId}
          onSelect={setSelectedId}
        />
      )}
      <Card>
        {subjectChapters.map(({ chapter, mastery }) => (
          <MasteryRow
            key={chapter.id}
            subjectId={subjectId}
            title={chapter.title}
            mastery={mastery}
            onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
          />
        ))}
      </Card>
    </>
  );
}
