import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { formatMathValue } from '@/domain/math/formatMathValue';
import type { MathAnswerKind } from '@/domain/math/mathTypes';
import { parseMathInput } from '@/domain/math/parseMathInput';

import { AnswerFormula } from './AnswerFormula';
import { MathHint } from './MathHint';

type Props = { input: string; kind: MathAnswerKind; unit?: string; isHintShown: boolean };

/** Shows how the checker reads `input`, or why it cannot. */
export function MathPreview({ input, kind, unit, isHintShown }: Props): ReactElement | null {
  const { t } = useTranslation('mathInput');
  // Typesetting must not delay the keystroke.
  const deferredInput = useDeferredValue(input);
  const result = parseMathInput(deferredInput, kind, unit);

  if (result.status === 'unparseable') {
    const reason = result.reason === 'empty' ? undefined : result.reason;
    return isHintShown ? <MathHint kind={kind} reason={reason} /> : null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {t('preview')}
      </AppText>
      <View style={styles.formula}>
        <AnswerFormula tex={formatMathValue(result.value)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  formula: { flex: 1 },
});
