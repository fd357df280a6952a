import { type ReactElement, useRef, useState } from 'react';

import { ClimogramQuestionView } from '@/components/geography/ClimogramQuestionView';
import { MapQuestionView } from '@/components/geography/MapQuestionView';
import type { ExerciseResult } from '@/domain/exercises/gradeExercise';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';
import { useExerciseAttempt } from '@/hooks/exercises/useExerciseAttempt';
import { playSelectionHaptic } from '@/hooks/haptics';
import { getMapScene } from '@/services/geography/maps';

/** What the exam awards for one name or one calculation. */
const QUESTION_POINTS = 2;

type Props = {
  question: GeographyQuestion;
  onResult: (result: ExerciseResult) => void;
  onContinue: () => void;
};

/** A whole screen that plays one map or climogram question and records the attempt. */
export function RecordedGeographyQuestion({ question, onResult, onContinue }: Props): ReactElement {
  const { attemptCount, feedbackNote, onResult: recordResult } = useExerciseAttempt(question.id);
  const [result, setResult] = useState<ExerciseResult>();
  // Two presses can arrive before `result` has removed the controls.
  const isAnsweredRef = useRef(false);

  function acceptAnswer(isCorrect: boolean, answerText: string): void {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    const nextResult = { isCorrect, answerText, awardedPoints: isCorrect ? QUESTION_POINTS : 0 };
    setResult(nextResult);
    recordResult(nextResult);
    onResult(nextResult);
  }

  const viewProps = { attemptCount, feedbackNote, result, onAnswer: acceptAnswer, onContinue };
  if (question.type === 'climogram')
    return <ClimogramQuestionView {...viewProps} question={question} />;
  return (
    <MapQuestionView
      {...viewProps}
      question={question}
      scene={getMapScene(question.layerId)}
      onSelectionChange={playSelectionHaptic}
    />
  );
}
