import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from '@/components/exercises/DoubleTapGuard';
import { FlipCard } from '@/components/flashcards/FlipCard';
import { ReviewActions } from '@/components/flashcards/ReviewActions';
import { ReviewSummary } from '@/components/flashcards/ReviewSummary';
import { RevisionSummary } from '@/components/revision/RevisionSummary';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressHeader } from '@/components/ui/ProgressHeader';
import { Screen } from '@/components/ui/Screen';
import { SlideInView } from '@/components/ui/SlideInView';
import { SPACING } from '@/constants/theme';
import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { countSteps } from '@/domain/flashcards/reviewSession';
import { useReviewSession } from '@/hooks/flashcards/useReviewSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';

type Props = {
  cards: readonly ReviewCard[];
  /** Leaves every schedule unchanged. */
  isRevision?: boolean;
  /** Shown above the button that closes the summary. */
  summaryAction?: ReactNode;
  onClose: () => void;
};

/** Shows `cards` one at a time, then the closing summary. */
export function ReviewPlayer({
  cards,
  isRevision = false,
  summaryAction,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('flashcards');
  const { session, step, isRevealed, canUndo, revealAnswer, rateStep, undoRating } =
    useReviewSession(cards, isRevision);
  const schedule = useAppSelector((state) =>
    step ? selectRecord(state, 'cardSchedules', step.card.id) : undefined,
  );
  const stepCount = countSteps(session);
  const stepNumber = Math.min(session.stepIndex + 1, stepCount);

  const header = (
    <ProgressHeader
      itemNumber={stepNumber}
      itemCount={stepCount}
      onClose={onClose}
      trailing={
        <IconButton
          icon={Undo2}
          accessibilityLabel={t('review.undo')}
          isDisabled={!canUndo}
          onPress={undoRating}
        />
      }
    />
  );

  const summaryActions = (
    <>
      {summaryAction}
      <Button label={t('summary.close')} onPress={onClose} />
    </>
  );

  return (
    <DoubleTapGuard stepKey={`${session.stepIndex}:${isRevealed}`}>
      {step ? (
        <Screen header={header} isScrollable={false}>
          <View style={styles.content}>
            <SlideInView key={session.stepIndex} style={styles.fill}>
              <FlipCard
                step={step}
                isRevealed={isRevealed}
                hasNextCard={stepNumber < stepCount}
                onReveal={revealAnswer}
              />
            </SlideInView>
            <ReviewActions
              schedule={schedule}
              isRepeat={step.isRepeat}
              isRevision={isRevision}
              isRevealed={isRevealed}
              onReveal={revealAnswer}
              onRate={rateStep}
            />
          </View>
        </Screen>
      ) : (
        <Screen header={header} footer={summaryActions}>
          {isRevision ? (
            <RevisionSummary ratingCounts={session.ratingCounts} />
          ) : (
            <ReviewSummary cardCount={session.cards.length} ratingCounts={session.ratingCounts} />
          )}
        </Screen>
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.md },
});
