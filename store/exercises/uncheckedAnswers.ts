import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';

export function selectUncheckedInputs(state: RootState, exerciseId: string): string[] {
  return selectRecord(state, 'uncheckedAnswers', exerciseId)?.inputs ?? [];
}

export function saveUncheckedInputs(exerciseId: string, inputs: readonly string[]): AppThunk {
  return saveRecord('uncheckedAnswers', {
    id: exerciseId,
    inputs: inputs.map((input) => input.slice(0, MAX_ANSWER_LENGTH)),
  });
}

export function deleteUncheckedInputs(exerciseId: string): AppThunk {
  return deleteRecord('uncheckedAnswers', exerciseId);
}
