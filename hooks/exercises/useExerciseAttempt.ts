import { useTranslation } from 'react-i18next';

import type { ExerciseResult } from '@/domain/exercises/gradeExercise';
import type { StructuredDraft } from '@/domain/exercises/structuredDraft';
import { getDaysUntilDue } from '@/domain/time/dueDays';
import { playAnswerHaptic } from '@/hooks/haptics';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recordAttempt } from '@/store/exercises/attempts';
import { deleteDraft, selectDraft, updateDraft } from '@/store/exercises/drafts';
import {
  deleteUncheckedInputs,
  saveUncheckedInputs,
  selectUncheckedInputs,
} from '@/store/exercises/uncheckedAnswers';
import { selectRecord } from '@/store/records/recordSelectors';

import { useInitialSelection } from './useInitialSelection';

type ExerciseAttempt = {
  attemptCount: number;
  initialInputs: string[];
  initialDraft: StructuredDraft;
  feedbackNote: string | undefined;
  onInputsChange: (inputs: readonly string[]) => void;
  onDraftChange: (changes: Partial<StructuredDraft>) => void;
  onResult: (result: ExerciseResult) => void;
};

/** Returns the props that connect one showing of an `ExerciseView` to the student's records. */
export function useExerciseAttempt(exerciseId: string): ExerciseAttempt {
  const { t } = useTranslation(['exercises', 'common']);
  const dispatch = useAppDispatch();
  const todayStartMs = useTodayStartMs();
  const initialInputs = useInitialSelection((state) => selectUncheckedInputs(state, exerciseId));
  const initialDraft = useInitialSelection((state) => selectDraft(state, exerciseId));
  const initialProgress = useInitialSelection((state) =>
    selectRecord(state, 'exerciseProgress', exerciseId),
  );
  const dueAt = useAppSelector(
    (state) => selectRecord(state, 'exerciseProgress', exerciseId)?.missedQueueEntry?.dueAt,
  );

  function getFeedbackNote(): string | undefined {
    if (dueAt === undefined) {
      return initialProgress?.missedQueueEntry ? t('feedback.mastered') : undefined;
    }
    const dayCount = getDaysUntilDue(dueAt, todayStartMs);
    if (dayCount <= 1) return t('feedback.returnsTomorrow');
    return t('feedback.returnsLater', { duration: t('common:dayCount', { count: dayCount }) });
  }

  return {
    attemptCount: initialProgress?.attemptCount ?? 0,
    initialInputs,
    initialDraft,
    feedbackNote: getFeedbackNote(),
    onInputsChange: (inputs) => dispatch(saveUncheckedInputs(exerciseId, inputs)),
    onDraftChange: (changes) => dispatch(updateDraft(exerciseId, changes)),
    onResult: (result) => {
      dispatch(recordAttempt({ exerciseId, ...result }));
      dispatch(deleteUncheckedInputs(exerciseId));
      dispatch(deleteDraft(exerciseId));
      playAnswerHaptic(result.isCorrect);
    },
  };
}
