import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import {
  getDaysUntilNextReview,
  NEW_CARD_STATE,
  type Rating,
  RATINGS,
} from '@/domain/flashcards/scheduleReview';
import type { CardSchedule } from '@/domain/records/cardScheduleSchema';

import { RATING_BUTTON_HEIGHT, RatingButtons, type RatingOption } from './RatingButtons';

type Props = {
  /** Undefined for a new card. */
  schedule: CardSchedule | undefined;
  isRepeat: boolean;
  isRevision: boolean;
  isRevealed: boolean;
  onReveal: () => void;
  onRate: (rating: Rating) => void;
};

export function ReviewActions({
  schedule,
  isRepeat,
  isRevision,
  isRevealed,
  onReveal,
  onRate,
}: Props): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);

  if (!isRevealed) {
    return <Button label={t('review.reveal')} onPress={onReveal} style={styles.revealButton} />;
  }

  if (isRepeat || isRevision) {
    const recallOptions: RatingOption[] = [
      { rating: 'again', label: t('review.notRecalled') },
      { rating: 'good', label: t(isRepeat ? 'review.recalled' : 'review.known') },
    ];
    return <RatingButtons options={recallOptions} onRate={onRate} />;
  }

  const options = RATINGS.map((rating) => {
    const count = getDaysUntilNextReview(schedule ?? NEW_CARD_STATE, rating);
    return { rating, label: t(`ratings.${rating}`), caption: t('common:dayCount', { count }) };
  });
  return <RatingButtons options={options} onRate={onRate} />;
}

const styles = StyleSheet.create({
  // With equal heights, the card keeps its size when the ratings replace this button.
  revealButton: { minHeight: RATING_BUTTON_HEIGHT },
});
