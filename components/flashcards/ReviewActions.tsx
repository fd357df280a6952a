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
  isRevealed: boolean;
  onReveal: () => void;
  onRate: (rating: Rating) => void;
};

export function ReviewActions({
  schedule,
  isRepeat,
  isRevealed,
  onReveal,
  onRate,
}: Props): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);

  if (!isRevealed) {
    return <Button label={t('review.reveal')} onPress={onReveal} style={styles.revealButton} />;
  }

  if (isRepeat) {
    const repeatOptions: RatingOption[] = [
      { rating: 'again', label: t('review.notRecalled') },
      { rating: 'good', label: t('review.recalled') },
    ];
    return <RatingButtons options={repeatOptions} onRate={onRate} />;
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
