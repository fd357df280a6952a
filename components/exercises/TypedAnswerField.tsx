import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/components/ui/theme';
import { SPACING, TONES } from '@/constants/theme';
import type { MathAnswer, TextAnswer } from '@/domain/exercises/answerKeySchemas';
import type { InputCheck } from '@/domain/exercises/gradeExercise';
import { getMatrixSize } from '@/domain/math/matrixText';

import { AnswerKey } from './AnswerKey';
import { MathAnswerField } from './math/MathAnswerField';

const WHOLE_NUMBER_PATTERN = /^\d+$/;

const VERDICT_BADGES = {
  correct: { tone: 'success', icon: Check },
  incorrect: { tone: 'error', icon: X },
} as const;

type Props = {
  label: string;
  /** The title of the key where it replaces a field that was left empty. */
  keyTitle?: string;
  answer: TextAnswer | MathAnswer;
  /** When true, a whole number without a unit is typed in a text field with a numeric keypad. */
  hasPlainNumbers?: boolean;
  value: string;
  /** The latest check of `value`. Until `isGraded`, only its hint is shown. */
  check: InputCheck | undefined;
  isGraded: boolean;
  onChangeText?: (value: string) => void;
  onSubmit?: () => void;
  ref?: Ref<View>;
};

function isWholeNumber(answer: Props['answer']): boolean {
  return answer.kind === 'number' && !answer.unit && WHOLE_NUMBER_PATTERN.test(answer.value);
}

/** A text or mathematical field with its hint, its verdict and, after a miss, its key. */
export function TypedAnswerField({
  label,
  keyTitle,
  answer,
  hasPlainNumbers = false,
  value,
  check,
  isGraded,
  onChangeText,
  onSubmit,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { colors } = useTheme();
  const verdict = check?.status === 'correct' ? 'correct' : 'incorrect';
  const badge = VERDICT_BADGES[verdict];
  const hasHint = !isGraded && check?.status === 'unparseable';
  const isPlainNumber = hasPlainNumbers && isWholeNumber(answer);
  const isSpellingTested = answer.kind === 'text' && answer.isSpellingTested;
  const textHint = isPlainNumber ? t('blanks.digitsOnly') : t('blanks.empty');

  if (isGraded && value.trim() === '') {
    return (
      <View ref={ref} collapsable={false}>
        <AnswerKey title={keyTitle} answer={answer} />
      </View>
    );
  }

  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {answer.kind === 'text' || isPlainNumber ? (
        <>
          <TextField
            label={label}
            value={value}
            editable={!isGraded}
            inputMode={isPlainNumber ? 'numeric' : 'text'}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="done"
            outlineColor={isGraded ? colors[TONES[badge.tone].text] : undefined}
            helperText={isSpellingTested ? t('blanks.spellingTested') : undefined}
            errorText={hasHint ? textHint : undefined}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
          />
          {isGraded && <Badge {...badge} label={t(`optionStatus.${verdict}`)} />}
        </>
      ) : (
        <MathAnswerField
          label={label}
          kind={answer.kind}
          unit={answer.unit}
          matrixSize={getMatrixSize(answer)}
          value={value}
          isEditable={!isGraded}
          status={isGraded ? verdict : undefined}
          errorReason={hasHint ? check.reason : undefined}
          onChangeText={(text) => onChangeText?.(text)}
          onSubmit={onSubmit}
        />
      )}
      {isGraded && verdict === 'incorrect' && <AnswerKey answer={answer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
