import type { StructuredExercise } from './exerciseSchema';
import { checkFinalAnswer } from './gradeExercise';
import { listWordThresholds } from './selfAssessment';
import type { StructuredDraft } from './structuredDraft';

export type DraftProblem = 'missingAnswer' | 'missingWordCount' | 'unparseableFinalAnswer';

/** Returns what the student must fix before the model answer is shown, if anything. */
export function findDraftProblem(
  exercise: StructuredExercise,
  draft: StructuredDraft,
): DraftProblem | undefined {
  const finalAnswerCheck = checkFinalAnswer(exercise, draft.finalAnswer);
  if (finalAnswerCheck?.status === 'unparseable') return 'unparseableFinalAnswer';

  if (draft.isOnPaper) {
    const hasWordThreshold = listWordThresholds(exercise.rubric).length > 0;
    return hasWordThreshold && draft.paperWordCount === null ? 'missingWordCount' : undefined;
  }
  return draft.text.trim() === '' && !finalAnswerCheck ? 'missingAnswer' : undefined;
}
