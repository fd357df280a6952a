import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StateView } from '@/components/ui/StateView';
import { useTheme } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import type { RatingCounts } from '@/domain/flashcards/reviewSession';
import { RATINGS } from '@/domain/flashcards/scheduleReview';

import { RATING_TONES } from './ratingTones';

type Props = { cardCount: number; ratingCounts: RatingCounts };

export function ReviewSummary({ cardCount, ratingCounts }: Props): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const { colors } = useTheme();

  return (
    <StateView
      icon={PartyPopper}
      title={t('summary.title')}
      message={t('summary.message', { cards: t('common:cardCount', { count: cardCount }) })}
    >
      <Card>
        {RATINGS.map((rating) => {
          const label = t(`ratings.${rating}`);
          return (
            <View key={rating} style={styles.row}>
              <View accessible style={styles.texts}>
                <AppText>{label}</AppText>
                <AppText variant="label">{ratingCounts[rating]}</AppText>
              </View>
              <ProgressBar
                progress={ratingCounts[rating] / cardCount}
                accessibilityLabel={label}
                color={colors[RATING_TONES[rating].text]}
              />
            </View>
          );
        })}
      </Card>
    </StateView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
});
