import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCollectionLoad } from '@/hooks/useCollectionLoad';

type Props = {
  onBack: () => void;
  /** The screen to show once the notes are loaded. Without one, the link's id is unknown. */
  children: ReactNode;
};

export function NotesLoader({ onBack, children }: Props): ReactNode {
  const { t } = useTranslation('notes');
  const { loadStatus, retryLoad } = useCollectionLoad('notes');
  if (children && loadStatus === 'loaded') return children;

  function renderState(): ReactElement {
    if (!children) return <NotFoundState onBack={onBack} />;
    return loadStatus === 'failed' ? (
      <ErrorState onRetry={retryLoad} />
    ) : (
      <Skeleton layout="text" />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={onBack} />}>{renderState()}</Screen>
  );
}
