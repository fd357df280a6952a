import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';

import type { MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';
import { gradeChoice } from '@/domain/exercises/gradeExercise';
import { shuffleOptions } from '@/domain/exercises/shuffleOptions';

import { getOptionStatus, OptionButton } from './OptionButton';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './questionProps';

export function MultipleChoiceQuestion(props: QuestionProps<MultipleChoiceExercise>): ReactElement {
  const { exercise, figuresByPath, attemptCount = 0, result, onResult } = props;
  const { id, answer, distractors } = exercise;
  const chosenOptionRef = useRef<View>(null);
  const options = shuffleOptions(
    [answer, ...distractors.map(({ text }) => text)],
    id,
    attemptCount,
  );
  const chosenOption = result?.answerText;

  return (
    <QuestionFrame
      {...props}
      answerRef={chosenOptionRef}
      answerFeedback={distractors.find(({ text }) => text === chosenOption)?.feedback}
    >
      {options.map((option, index) => (
        <OptionButton
          key={option}
          ref={option === chosenOption ? chosenOptionRef : undefined}
          text={option}
          index={index}
          status={getOptionStatus(option, answer, chosenOption)}
          isDisabled={result !== undefined}
          figuresByPath={figuresByPath}
          onPress={() => onResult(gradeChoice(exercise, option))}
        />
      ))}
    </QuestionFrame>
  );
}
