import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { FillInBlankExercise } from '@/domain/exercises/exerciseSchema';
import { gradeBlanks, gradeUnanswered, type InputCheck } from '@/domain/exercises/gradeExercise';

import { QuestionActions } from './QuestionActions';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './questionProps';
import { TypedAnswerField } from './TypedAnswerField';

export function BlanksQuestion(props: QuestionProps<FillInBlankExercise>): ReactElement {
  const { exercise, initialInputs = [], hasPlainNumbers, result, onInputsChange, onResult } = props;
  const { blanks } = exercise;
  const { t } = useTranslation('exercises');
  const [inputs, setInputs] = useState(() =>
    blanks.map((_blank, index) => initialInputs[index] ?? ''),
  );
  const [checks, setChecks] = useState<(InputCheck | undefined)[]>([]);
  const firstMistakeRef = useRef<View>(null);
  const firstMistakeIndex = checks.findIndex((check) => check?.status !== 'correct');
  const hasHint = checks.some((check) => check?.status === 'unparseable');

  function changeInput(blankIndex: number, text: string): void {
    const nextInputs = inputs.map((input, index) => (index === blankIndex ? text : input));
    setInputs(nextInputs);
    onInputsChange?.(nextInputs);
    setChecks(checks.map((check, index) => (index === blankIndex ? undefined : check)));
  }

  function submitInputs(): void {
    const grading = gradeBlanks(exercise, inputs);
    setChecks(grading.checks);
    if (grading.result) onResult(grading.result);
  }

  function revealAnswer(): void {
    const grading = gradeBlanks(exercise, inputs);
    setChecks(grading.checks);
    onResult(grading.result ?? gradeUnanswered(exercise));
  }

  return (
    <QuestionFrame
      {...props}
      answerRef={firstMistakeRef}
      feedbackTitle={result?.answerText === '' ? t('blanks.revealed') : undefined}
      actions={
        <QuestionActions hint={hasHint ? t('checkFields') : undefined}>
          <Button variant="secondary" label={t('blanks.reveal')} onPress={revealAnswer} />
          <Button label={t('check')} onPress={submitInputs} />
        </QuestionActions>
      }
    >
      {blanks.map((blank, index) => (
        <TypedAnswerField
          key={index}
          ref={index === firstMistakeIndex ? firstMistakeRef : undefined}
          label={blanks.length === 1 ? t('yourAnswer') : t('blanks.label', { number: index + 1 })}
          keyTitle={blanks.length === 1 ? undefined : t('blanks.keyTitle', { number: index + 1 })}
          answer={blank}
          hasPlainNumbers={hasPlainNumbers}
          value={inputs[index] ?? ''}
          check={checks[index]}
          isGraded={result !== undefined}
          onChangeText={(text) => changeInput(index, text)}
          onSubmit={index === blanks.length - 1 ? submitInputs : undefined}
        />
      ))}
    </QuestionFrame>
  );
}
