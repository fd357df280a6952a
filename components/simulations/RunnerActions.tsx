import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

const FULL_LABEL_MIN_WIDTH = 380;

type Props = { passageButton?: ReactNode; onSubmit: () => void; onNext?: () => void };

/** On the last item "next" is disabled, so that repeated taps on it cannot reach "submit". */
export function RunnerActions({ passageButton, onSubmit, onNext }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_LABEL_MIN_WIDTH;
  const size = isNarrow ? 'compact' : 'regular';

  return (
    <View style={styles.row}>
      {passageButton}
      <Button
        variant="secondary"
        size={size}
        label={t(isNarrow || passageButton ? 'runner.shortSubmit' : 'runner.submit')}
        accessibilityLabel={t('runner.submit')}
        onPress={onSubmit}
        style={styles.button}
      />
      <Button
        size={size}
        label={t('runner.next')}
        trailingIcon={ArrowRight}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  button: { flexGrow: 1 },
});
