import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ExerciseResult } from '@/domain/exercises/gradeExercise';

import { BlanksQuestion } from './BlanksQuestion';
import { MatchingQuestion } from './MatchingQuestion';
import { MultipleChoiceQuestion } from './MultipleChoiceQuestion';
import type { ExerciseViewProps } from './questionProps';
import { StructuredQuestion } from './structured/StructuredQuestion';
import { TrueFalseQuestion } from './TrueFalseQuestion';

/** A whole screen that plays one exercise of any type. Give each showing its own `key`. */
export function ExerciseView({
  exercise,
  onResult,
  ...viewProps
}: ExerciseViewProps): ReactElement {
  const [result, setResult] = useState<ExerciseResult>();
  // Two presses can arrive before `result` has disabled the controls.
  const isAnsweredRef = useRef(false);

  function acceptResult(nextResult: ExerciseResult): void {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    Keyboard.dismiss();
    setResult(nextResult);
    onResult(nextResult);
  }

  const questionProps = { ...viewProps, result, onResult: acceptResult };
  switch (exercise.type) {
    case 'multipleChoice':
      return <MultipleChoiceQuestion {...questionProps} exercise={exercise} />;
    case 'trueFalse':
      return <TrueFalseQuestion {...questionProps} exercise={exercise} />;
    case 'fillInBlank':
      return <BlanksQuestion {...questionProps} exercise={exercise} />;
    case 'matching':
      return <MatchingQuestion {...questionProps} exercise={exercise} />;
    case 'structured':
      return <StructuredQuestion {...questionProps} exercise={exercise} />;
  }
}
