import { openBrowserAsync } from 'expo-web-browser';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showLinkFailure } from '@/components/ui/showLinkFailure';
import { FullTextLinks } from '@/components/works/FullTextLinks';
import { WorkSummary } from '@/components/works/WorkSummary';
import { GRADIENTS } from '@/constants/theme';
import { capitalizeText } from '@/domain/text/capitalizeText';
import {
  listWorkExerciseIds,
  WORK_TEXT_IDS,
  type WorkExerciseScope,
} from '@/domain/works/workParts';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { findWork } from '@/services/works/workIndex';
import { selectResumeProgress } from '@/store/works/playbackPositions';
import { selectAttemptedCountsByWorkId } from '@/store/works/workProgress';

import { EssayRow } from './EssayRow';
import { UnknownWork } from './UnknownWork';

const TEXT_ICONS = { study: BookOpen, plan: ListOrdered, essay: FileText };

export function WorkScreen({ navigation, route }: StackScreenProps<'Work'>): ReactElement {
  const { t } = useTranslation('works');
  const { workId } = route.params;
  const attemptedCount = useFocusedSelector(selectAttemptedCountsByWorkId)[workId];
  const canResume = useFocusedSelector((state) => selectResumeProgress(state, workId) > 0);
  const work = findWork(workId);
  if (!work) return <UnknownWork />;
  const itemCount = listWorkExerciseIds(work, 'workQuiz').length;
  const speciesLabel = capitalizeText(work.species);

  function openExercises(scope: WorkExerciseScope): void {
    navigation.navigate('ExercisePlayer', { scope, scopeId: workId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`genres.${work.genre}`)}
          subtitle={t('title')}
          onBack={navigation.goBack}
        />
      }
    >
      <WorkSummary
        work={work}
        badgeLabels={[work.year, t(`movements.${work.movement}`), speciesLabel]}
      />
      <SectionHeader title={t('sections.study')} />
      <Card>
        {WORK_TEXT_IDS.map((textId) => (
          <ListRow
            key={textId}
            title={t(`texts.${textId}.title`)}
            subtitle={t(`texts.${textId}.subtitle`)}
            leading={<IconTile icon={TEXT_ICONS[textId]} />}
            onPress={() => navigation.navigate('WorkText', { workId, textId })}
          />
        ))}
        <ListRow
          title={t('commentary.title')}
          subtitle={t(canResume ? 'commentary.resume' : 'commentary.subtitle')}
          leading={<IconTile icon={Headphones} gradient={GRADIENTS.rose} />}
          onPress={() => navigation.navigate('Commentary', { workId })}
        />
      </Card>
      <SectionHeader title={t('sections.practice')} />
      <Card>
        <ListRow
          title={t('practice.workQuiz')}
          subtitle={t('quiz.progress', { attemptedCount, itemCount })}
          leading={<IconTile icon={ListChecks} gradient={GRADIENTS.green} />}
          onPress={() => openExercises('workQuiz')}
        />
        <EssayRow work={work} onPress={() => openExercises('workEssay')} />
      </Card>
      <SectionHeader title={t('sections.fullText')} />
      <FullTextLinks
        work={work}
        onOpenUrl={(url) => void openBrowserAsync(url).catch(showLinkFailure)}
      />
    </Screen>
  );
}
