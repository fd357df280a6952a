import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ReportButton } from '@/app/reports/ReportButton';
import { MarkdownArticle } from '@/components/markdown/MarkdownArticle';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { countWords } from '@/domain/text/countWords';
import { getWorkText, WORK_TEXT_IDS } from '@/domain/works/workParts';
import type { WorkContent, WorkOutline } from '@/domain/works/workSchema';

import { UnknownWork } from './UnknownWork';
import { WorkContentLoader } from './WorkContentLoader';

export function WorkTextScreen({ navigation, route }: StackScreenProps<'WorkText'>): ReactElement {
  const { t } = useTranslation(['works', 'common']);
  const { workId, textId } = route.params;
  if (!WORK_TEXT_IDS.includes(textId)) return <UnknownWork />;

  const title = t(`texts.${textId}.title`);
  const scope = textId === 'study' ? 'workQuiz' : 'workEssay';

  function renderScreen(work: WorkOutline, content: WorkContent): ReactElement {
    const source = getWorkText(content, textId);
    return (
      <Screen
        header={<ScreenHeader title={title} subtitle={work.title} onBack={navigation.goBack} />}
        footer={
          <Button
            label={t(`practice.${scope}`)}
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate('ExercisePlayer', { scope, scopeId: workId })}
          />
        }
      >
        {textId === 'essay' && (
          <Badge label={t('common:wordCount', { count: countWords(source) })} />
        )}
        <MarkdownArticle
          source={source}
          footer={<ReportButton contentType="workText" contentId={`${workId}:${textId}`} />}
        />
      </Screen>
    );
  }

  return <WorkContentLoader workId={workId} title={title} renderScreen={renderScreen} />;
}
