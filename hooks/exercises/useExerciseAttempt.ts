import { useTranslation } from 'react-i18next';

import type { ExerciseResult } from '@/domain/exercises/gradeExercise';
import type { StructuredDraft } from '@/domain/exercises/structuredDraft';
import { getDaysUntilDue } from '@/domain/time/dueDays';
import { playAnswerHaptic } from '@/hooks/haptics';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recordAttempt } from '@/store/exercises/attempts';
import { deleteDraft, selectDraft, updateDraft } from '@/store/exercises/drafts';
import { selectRecord } from '@/store/records/recordSelectors';

import { useInitialSelection } from './useInitialSelection';

type ExerciseAttempt = {
  attemptCount: number;
  initialDraft: StructuredDraft;
  savedText: Pick<StructuredDraft, 'text' | 'finalAnswer'> | undefined;
  feedbackNote: string | undefined;
  onDraftChange: (changes: Partial<StructuredDraft>) => void;
  onResult: (result: ExerciseResult) => void;
};

/** Returns the props that connect one showing of an `ExerciseView` to the student's records. */
export function useExerciseAttempt(exerciseId: string): ExerciseAttempt {
  const { t } = useTranslation(['exercises', 'common']);
  const dispatch = useAppDispatch();
  const todayStartMs = useTodayStartMs();
  const initialDraft = useInitialSelection((state) => selectDraft(state, exerciseId));
  const savedText = useAppSelector((state) => selectRecord(state, 'drafts', exerciseId));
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
    initialDraft,
    savedText,
    feedbackNote: getFeedbackNote(),
    onDraftChange: (changes) => dispatch(updateDraft(exerciseId, changes)),
    onResult: (result) => {
      dispatch(recordAttempt({ exerciseId, ...result }));
      dispatch(deleteDraft(exerciseId));
      playAnswerHaptic(result.isCorrect);
    },
  };
}
