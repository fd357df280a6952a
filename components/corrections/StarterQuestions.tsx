import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

const LOST_POINTS_STARTERS = ['lostPoints', 'fullAnswer', 'revision'] as const;
const FULL_SCORE_STARTERS = ['otherApproach', 'commonMistakes', 'similarExercise'] as const;

type Props = { hasLostPoints: boolean; onSelect: (text: string) => void };

export function StarterQuestions({ hasLostPoints, onSelect }: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const starters = hasLostPoints ? LOST_POINTS_STARTERS : FULL_SCORE_STARTERS;
  const texts = starters.map((starter) => t(`tutor.starters.${starter}`));
  return (
    <View style={styles.column}>
      {texts.map((text) => (
        <Button
          key={text}
          variant="secondary"
          size="compact"
          label={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: SPACING.sm },
});
