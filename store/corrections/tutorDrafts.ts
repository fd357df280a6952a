import type { TutorDraft } from '@/domain/records/correctionDraftSchemas';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

const EMPTY_TUTOR_DRAFT: TutorDraft = { text: '', unansweredQuestion: null };

export function selectTutorDraft(state: RootState, correctionId: string): TutorDraft {
  return selectRecord(state, 'tutorDrafts', correctionId) ?? EMPTY_TUTOR_DRAFT;
}

export function updateTutorDraft(correctionId: string, changes: Partial<TutorDraft>): AppThunk {
  return (dispatch, getState) => {
    const draft = selectTutorDraft(getState(), correctionId);
    dispatch(saveRecord('tutorDrafts', { ...draft, ...changes, id: correctionId }));
  };
}
