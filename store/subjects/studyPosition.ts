import { STUDY_POSITION_ID, type StudyPosition } from '@/domain/records/studyPositionSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

/** Returns the lesson or exercise set that the student opened last. */
export function selectStudyPosition(state: RootState): StudyPosition | undefined {
  return selectRecord(state, 'studyPositions', STUDY_POSITION_ID);
}

export function saveStudyPosition(
  position: Pick<StudyPosition, 'activity' | 'chapterId' | 'lessonId'>,
): AppThunk {
  return saveRecord('studyPositions', { ...position, id: STUDY_POSITION_ID });
}
