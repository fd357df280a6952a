import { EMPTY_DRAFT, type StructuredDraft } from '@/domain/exercises/structuredDraft';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

export function selectDraft(state: RootState, exerciseId: string): StructuredDraft {
  const { text, finalAnswer } = selectRecord(state, 'drafts', exerciseId) ?? EMPTY_DRAFT;
  const { isOnPaper, paperWordCount, isSubmitted, claimedPoints } =
    selectRecord(state, 'draftStates', exerciseId) ?? EMPTY_DRAFT;
  return { text, finalAnswer, isOnPaper, paperWordCount, isSubmitted, claimedPoints };
}

/** Writes only the records that `changes` touches, so that a keystroke costs one write. */
export function updateDraft(exerciseId: string, changes: Partial<StructuredDraft>): AppThunk {
  return (dispatch, getState) => {
    const { text, finalAnswer, ...draftState } = {
      ...selectDraft(getState(), exerciseId),
      ...changes,
    };
    if ('text' in changes || 'finalAnswer' in changes) {
      dispatch(saveRecord('drafts', { id: exerciseId, text, finalAnswer }));
    }
    if (Object.keys(draftState).some((field) => field in changes)) {
      dispatch(saveRecord('draftStates', { id: exerciseId, ...draftState }));
    }
  };
}

export function deleteDraft(exerciseId: string): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecord('draftStates', exerciseId));
    dispatch(deleteRecord('drafts', exerciseId));
  };
}
