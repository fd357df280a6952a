import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterChart } from '@/components/simulations/ChapterChart';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS } from '@/constants/theme';
import type { ChapterScore } from '@/domain/simulations/attemptSchemas';
import { getLostPoints } from '@/domain/simulations/scorePaper';
import { findChapter } from '@/services/content/contentIndex';

const PRACTICE_LINK_COUNT = 2;

/** `chapterScores` starts with the chapter that lost the most points. */
export function ChapterResults({ chapterScores }: { chapterScores: ChapterScore[] }): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const navigation = useNavigation();
  const chapters = chapterScores.map((score) => ({
    ...score,
    title: findChapter(score.chapterId)?.chapter.title ?? t('result.otherChapter'),
  }));
  const weakestChapters = chapters
    .filter((chapter) => getLostPoints(chapter) > 0 && findChapter(chapter.chapterId))
    .slice(0, PRACTICE_LINK_COUNT);

  return (
    <>
      <SectionHeader title={t('result.chapters')} />
      <ChapterChart chapters={chapters} />
      <Grid>
        {weakestChapters.map((chapter) => (
          <LinkCard
            key={chapter.chapterId}
            title={t('result.recoverPoints', {
              points: t('common:pointCount', { count: getLostPoints(chapter) }),
            })}
            subtitle={t('result.practise', { chapter: chapter.title })}
            leading={<IconTile icon={Target} gradient={GRADIENTS.blue} />}
            onPress={() =>
              navigation.navigate('ExercisePlayer', {
                scope: 'chapter',
                scopeId: chapter.chapterId,
              })
            }
          />
        ))}
      </Grid>
    </>
  );
}
