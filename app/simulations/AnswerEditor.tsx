import { type ReactElement, useCallback } from 'react';

import { AnswerFields } from '@/components/simulations/AnswerFields';
import type { AnswerContent, SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import type { Question } from '@/domain/simulations/paperSchemas';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getAnswerId, saveAnswer, selectAnswer } from '@/store/simulations/answers';

import { RecordConflicts } from '../sync/RecordConflicts';

type Props = { attempt: SimulationAttempt; question: Question };

/** Subscribes to one answer, so that a keystroke does not render the paper again. */
export function AnswerEditor({ attempt, question }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const answer = useAppSelector((state) => selectAnswer(state, attempt.id, question.id));
  const changeAnswer = useCallback(
    (changes: Partial<AnswerContent>) => dispatch(saveAnswer(attempt.id, question.id, changes)),
    [attempt.id, dispatch, question.id],
  );

  return (
    <>
      <RecordConflicts
        collection="simulationAnswers"
        recordId={getAnswerId(attempt.id, question.id)}
      />
      <AnswerFields
        question={question}
        track={attempt.track}
        answer={answer}
        onChange={changeAnswer}
      />
    </>
  );
}
