import { randomUUID } from 'expo-crypto';

import { CORRECT_ANSWER } from '@/domain/corrections/correctionContracts';
import type {
  AnswerSource,
  Correction,
  Submission,
  WrittenAnswer,
} from '@/domain/corrections/correctionSchemas';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { deletePhotoFile } from '@/services/corrections/photoFiles';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

export function selectSourceDraft(
  state: RootState,
  { exerciseId, simulationAttemptId }: AnswerSource,
): CorrectionDraft | undefined {
  return selectRecords(state, 'correctionDrafts').find(
    (draft) => draft.exerciseId === exerciseId && draft.simulationAttemptId === simulationAttemptId,
  );
}

/**
 * Stores `answer` in the draft of `source`, and returns the correction id. A draft with pages is
 * never submitted at once, because the student must see its transcripts first.
 */
export function openCorrectionDraft(
  source: AnswerSource,
  { answerText, finalAnswer }: WrittenAnswer,
  { shouldSubmit }: { shouldSubmit: boolean },
): AppThunk<string> {
  return (dispatch, getState) => {
    const storedDraft = selectSourceDraft(getState(), source);
    if (storedDraft?.isSubmitting) return storedDraft.id;

    const { id, pages } = storedDraft ?? { id: randomUUID(), pages: [] };
    const isSubmitting = shouldSubmit && pages.length === 0 && answerText.trim() !== '';
    const draft = { ...source, id, typedText: answerText, finalAnswer, pages, isSubmitting };
    dispatch(saveRecord('correctionDrafts', draft));
    return id;
  };
}

/** Does nothing once the draft is deleted. */
export function updateCorrectionDraft(
  correctionId: string,
  getChanges: (draft: CorrectionDraft) => Partial<CorrectionDraft>,
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectRecord(getState(), 'correctionDrafts', correctionId);
    if (draft) dispatch(saveRecord('correctionDrafts', { ...draft, ...getChanges(draft) }));
  };
}

/**
 * Deletes the draft of a correction that the server holds, with the device's photos. A draft that
 * gained pages after a lost response continues under a new id. Never rejects.
 */
export function closeCorrectionDraft({ id, pageIds }: Correction): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectRecord(getState(), 'correctionDrafts', id);
    if (!draft) return;
    const hasUnsentPage = draft.pages.some((page) => !pageIds.includes(page.id));
    if (hasUnsentPage) {
      dispatch(saveRecord('correctionDrafts', { ...draft, id: randomUUID(), isSubmitting: false }));
    }

    // A tombstone keeps its fields, and is parsed at every start.
    dispatch(saveRecord('correctionDrafts', { ...draft, typedText: '', pages: [] }));
    dispatch(deleteRecord('correctionDrafts', id));
    if (hasUnsentPage) return;
    for (const page of draft.pages) await dispatch(deleteDevicePhoto(page.id));
  };
}

/** Never rejects: a file that remains is erased with the account. */
export function deleteDevicePhoto(pageId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { crashReporter, ownerId }) =>
    deletePhotoFile(ownerId, pageId).catch((error: unknown) =>
      crashReporter.reportError(error, { operation: 'deleteDevicePhoto' }),
    );
}

export function requestCorrection(submission: Submission): AppThunk<Promise<Correction>> {
  return async (dispatch, _getState, { functionsClient }) => {
    dispatch(updateCorrectionDraft(submission.id, () => ({ isSubmitting: true })));
    try {
      return await functionsClient.callFunction(CORRECT_ANSWER, submission);
    } catch (error) {
      dispatch(updateCorrectionDraft(submission.id, () => ({ isSubmitting: false })));
      throw error;
    }
  };
}
