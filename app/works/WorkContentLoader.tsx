import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import type { WorkContent, WorkOutline } from '@/domain/works/workSchema';
import { useWorkContent } from '@/hooks/works/useWorkContent';
import { findWork } from '@/services/works/workIndex';

import { UnknownWork } from './UnknownWork';

type Props = {
  workId: string;
  /** The header's title until the content has loaded. */
  title: string;
  renderScreen: (work: WorkOutline, content: WorkContent) => ReactElement;
};

/** Shows the not-found, loading or error screen in place of one that needs a work's content. */
export function WorkContentLoader({ workId, title, renderScreen }: Props): ReactElement {
  const navigation = useNavigation();
  const work = findWork(workId);
  const { data: content, isError, refetch } = useWorkContent(workId);
  if (!work) return <UnknownWork />;
  if (content) return renderScreen(work, content);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={work.title} onBack={navigation.goBack} />}
    >
      {isError ? <ErrorState onRetry={() => void refetch()} /> : <Skeleton layout="text" />}
    </Screen>
  );
}
