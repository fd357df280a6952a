import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { NothingDueState } from '@/components/flashcards/NothingDueState';
import { ContentFailure } from '@/components/subjects/ContentFailure';
import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/toast';
import { useReviewQueue } from '@/hooks/flashcards/useReviewQueue';
import { useAppSelector } from '@/hooks/useStore';
import { selectPack } from '@/store/flashcards/packs';

import { ReviewPlayer } from './ReviewPlayer';

export function ReviewScreen({ navigation, route }: StackScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('flashcards');
  const { packId, mode } = route.params ?? {};
  const { data: queue, error, refetch } = useReviewQueue({ packId, mode });
  const packTitle = useAppSelector((state) => packId && selectPack(state, packId)?.title);
  const startExtraReview = (): void =>
    navigation.replace('Review', { ...route.params, mode: 'extra' });
  const failedPackCount = queue?.failedPackCount ?? 0;

  useEffect(() => {
    if (failedPackCount === 0) return;
    showToast({ tone: 'error', message: t('failedPacks', { count: failedPackCount }) });
  }, [failedPackCount, t]);

  if (queue && queue.cards.length > 0) {
    const moreButton = queue.extraNewCount > 0 && (
      <Button
        variant="secondary"
        icon={Plus}
        label={t('moreNewCards', { count: queue.extraNewCount })}
        onPress={startExtraReview}
      />
    );
    return (
      <ReviewPlayer cards={queue.cards} summaryAction={moreButton} onClose={navigation.goBack} />
    );
  }

  function renderState(): ReactElement {
    if (error) return <ContentFailure error={error} onRetry={() => void refetch()} />;
    if (queue === undefined) return <Skeleton layout="card" />;
    if (queue === null) return <NotFoundState onBack={navigation.goBack} />;
    return (
      <NothingDueState
        extraNewCount={queue.extraNewCount}
        daysUntilFirstDue={queue.daysUntilFirstDue}
        onStartExtraReview={startExtraReview}
        onShowPacks={() => navigation.popTo('Tabs', { screen: 'Flashcards' })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={packTitle ?? t('review.title')} onBack={navigation.goBack} />}
    >
      {renderState()}
    </Screen>
  );
}
