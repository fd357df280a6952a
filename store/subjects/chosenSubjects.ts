import { createSelector } from '@reduxjs/toolkit';

import type { ChosenSubject } from '@/domain/records/chosenSubjectSchema';
import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { deleteRecords, saveRecords } from '@/store/records/recordThunks';

type SubjectChoice = Pick<ChosenSubject, 'id' | 'syllabusVariants'>;

/** Returns the chosen subjects in the order of `SUBJECT_IDS`. */
export const selectChosenSubjects = createSelector(
  [(state: RootState) => selectRecords(state, 'chosenSubjects')],
  (subjects): ChosenSubject[] =>
    SUBJECT_IDS.flatMap((subjectId) => subjects.filter((subject) => subject.id === subjectId)),
);

function isChoiceSaved(state: RootState, choice: SubjectChoice): boolean {
  const subject = selectRecord(state, 'chosenSubjects', choice.id);
  return subject?.syllabusVariants.join() === choice.syllabusVariants.join();
}

/**
 * Makes `choices` the chosen subjects, without touching progress. An unchanged subject is not saved
 * again, so that it cannot override a change made on another device.
 */
export function saveSubjectChoices(choices: readonly SubjectChoice[]): AppThunk {
  return (dispatch, getState) => {
    const changedChoices = choices.filter((choice) => !isChoiceSaved(getState(), choice));
    const removedIds = SUBJECT_IDS.filter((id) => !choices.some((choice) => choice.id === id));
    dispatch(saveRecords('chosenSubjects', changedChoices));
    dispatch(deleteRecords('chosenSubjects', removedIds));
  };
}
