import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MathAnswerField } from '@/components/exercises/math/MathAnswerField';
import { MAX_MATH_INPUT_LENGTH } from '@/domain/math/mathTypes';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import type { Question } from '@/domain/simulations/paperSchemas';

type Props = {
  answerFormat: NonNullable<Question['answerFormat']>;
  value: string;
  onChange: (changes: Partial<AnswerContent>) => void;
};

/** Memoized, so that a keystroke in the working does not parse and typeset `value` again. */
export const FinalAnswerField = memo(function FinalAnswerField({
  answerFormat,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const [isRefused, setIsRefused] = useState(false);

  function editFinalAnswer(finalAnswer: string): void {
    const isTooLong = finalAnswer.length > MAX_MATH_INPUT_LENGTH;
    setIsRefused(isTooLong);
    if (!isTooLong) onChange({ finalAnswer });
  }

  return (
    <MathAnswerField
      {...answerFormat}
      label={t('runner.finalAnswer')}
      value={value}
      errorReason={isRefused ? 'tooLong' : undefined}
      onChangeText={editFinalAnswer}
    />
  );
});
