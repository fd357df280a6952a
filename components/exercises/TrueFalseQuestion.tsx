import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import type { TrueFalseExercise } from '@/domain/exercises/exerciseSchema';
import { gradeChoice } from '@/domain/exercises/gradeExercise';

import { getOptionStatus, OptionButton } from './OptionButton';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './questionProps';

export function TrueFalseQuestion(props: QuestionProps<TrueFalseExercise>): ReactElement {
  const { exercise, result, onResult } = props;
  const { t } = useTranslation('exercises');

  return (
    <QuestionFrame {...props}>
      <ButtonRow>
        {[true, false].map((option) => (
          <OptionButton
            key={String(option)}
            text={t(`trueFalse.${option}`)}
            status={getOptionStatus(String(option), String(exercise.answer), result?.answerText)}
            isDisabled={result !== undefined}
            onPress={() => onResult(gradeChoice(exercise, option))}
          />
        ))}
      </ButtonRow>
    </QuestionFrame>
  );
}
