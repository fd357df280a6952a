import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { Rating } from '@/domain/flashcards/scheduleReview';

import { RATING_TONES } from './ratingTones';

export const RATING_BUTTON_HEIGHT = 60;
/** Below this window width, divided by the font scale, the buttons form two columns. */
const MIN_SINGLE_ROW_WIDTH = 320;

export type RatingOption = { rating: Rating; label: string; caption?: string };

type Props = { options: readonly RatingOption[]; onRate: (rating: Rating) => void };

export function RatingButtons({ options, onRate }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : '20%';

  return (
    <View style={styles.row}>
      {options.map(({ rating, label, caption }) => {
        const { text, container } = RATING_TONES[rating];
        return (
          <Touchable
            key={rating}
            aria-label={caption === undefined ? label : `${label}, ${caption}`}
            onPress={() => onRate(rating)}
            style={[styles.button, { flexBasis, backgroundColor: colors[container] }]}
          >
            <AppText variant="label" color={text} align="center">
              {label}
            </AppText>
            {caption !== undefined && (
              <AppText variant="caption" color={text} align="center">
                {caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: RATING_BUTTON_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADII.medium,
  },
});
