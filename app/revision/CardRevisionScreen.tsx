import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewPlayer } from '@/app/flashcards/ReviewPlayer';
import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { ContentFailure } from '@/components/subjects/ContentFailure';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { useRevisionCards } from '@/hooks/revision/useRevisionCards';
import { useAppSelector } from '@/hooks/useStore';
import { selectScopeChapters } from '@/store/revision/revisionScope';

type Props = StackScreenProps<'CardRevision'>;

export function CardRevisionScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation('revision');
  const scopeId = route.params?.scopeId;
  const { data: cards, error, refetch } = useRevisionCards(scopeId);
  const isKnownScope = useAppSelector(
    (state) => scopeId === undefined || selectScopeChapters(state, scopeId).length > 0,
  );

  if (cards && cards.length > 0) {
    return <ReviewPlayer key={scopeId} isRevision cards={cards} onClose={navigation.goBack} />;
  }

  function renderState(): ReactElement {
    if (!isKnownScope) return <NotFoundState onBack={navigation.goBack} />;
    if (error) return <ContentFailure error={error} onRetry={() => void refetch()} />;
    if (!cards) return <Skeleton layout="card" />;
    return (
      <StateView
        icon={Layers}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderState()}
    </Screen>
  );
}
