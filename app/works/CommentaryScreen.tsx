import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';

import { CommentaryPlayer } from './CommentaryPlayer';
import { WorkContentLoader } from './WorkContentLoader';

export function CommentaryScreen({
  navigation,
  route,
}: StackScreenProps<'Commentary'>): ReactElement {
  const { t } = useTranslation('works');

  return (
    <WorkContentLoader
      workId={route.params.workId}
      title={t('commentary.title')}
      renderScreen={(work, { commentaryScript }) => (
        <CommentaryPlayer
          key={work.id}
          work={work}
          script={commentaryScript}
          onBack={navigation.goBack}
        />
      )}
    />
  );
}
