import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Pack } from '@/domain/records/packSchema';
import { useLastDefined } from '@/hooks/flashcards/useLastDefined';
import { usePackLoad } from '@/hooks/flashcards/usePackLoad';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';

type Props = {
  packId: string;
  onBack: () => void;
  /** Renders the screen once the cards are loaded. A null result shows the not-found state. */
  renderScreen: (pack: Pack) => ReactElement | null;
};

/** The loading, error and not-found states of a screen about one own pack. */
export function PackLoader({ packId, onBack, renderScreen }: Props): ReactElement {
  const { t } = useTranslation('packs');
  const pack = useLastDefined(useAppSelector((state) => selectRecord(state, 'packs', packId)));
  const { loadStatus, retryLoad } = usePackLoad(pack?.id);

  const loadedScreen = pack && loadStatus === 'loaded' && renderScreen(pack);
  if (loadedScreen) return loadedScreen;

  function renderState(): ReactElement {
    if (!pack || loadStatus === 'loaded') return <NotFoundState onBack={onBack} />;
    return loadStatus === 'failed' ? <ErrorState onRetry={retryLoad} /> : <Skeleton />;
  }

  return (
    <Screen header={<ScreenHeader title={pack?.title ?? t('pack.title')} onBack={onBack} />}>
      {renderState()}
    </Screen>
  );
}
