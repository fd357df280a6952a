import { createSelector } from '@reduxjs/toolkit';

import {
  type CompetitionWeek,
  SUBMIT_COMPETITION_ANSWERS,
  WEEK_CLOSED_CODE,
} from '@/domain/competition/competitionContracts';
import { filterValidAnswers } from '@/domain/competition/quiz';
import type { RecordFields } from '@/domain/records/collections';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { enqueueRequest, removeRequest, selectRequestState } from '@/store/sync/requestQueue';

type CompetitionDraft = RecordFields<'competitionDrafts'>;

/** Returns the draft of `weekId`, or an empty one with the nickname of the latest week. */
export const selectCompetitionDraft = createSelector(
  [
    (state: RootState) => selectRecords(state, 'competitionDrafts'),
    (_state: RootState, weekId: string) => weekId,
  ],
  (drafts, weekId): CompetitionDraft => {
    const storedDraft = drafts.find(({ id }) => id === weekId);
    if (storedDraft) return storedDraft;
    const [latestDraft] = [...drafts].sort((first, second) => second.id.localeCompare(first.id));
    return { id: weekId, answers: {}, questionIndex: 0, nickname: latestDraft?.nickname ?? '' };
  },
);

export function updateCompetitionDraft(
  weekId: string,
  changes: Partial<CompetitionDraft>,
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectCompetitionDraft(getState(), weekId);
    dispatch(saveRecord('competitionDrafts', { ...draft, ...changes }));
  };
}

/** Queues the draft's answers, without those whose option is no longer in `questions`. */
export function submitCompetitionDraft({ weekId, questions }: CompetitionWeek): AppThunk {
  return (dispatch, getState) => {
    const { nickname, answers } = selectCompetitionDraft(getState(), weekId);
    const input = { weekId, nickname, answers: filterValidAnswers(questions, answers) };
    dispatch(enqueueRequest(SUBMIT_COMPETITION_ANSWERS, weekId, input));
  };
}

/** Returns the id of a week whose answers reached the server after it had closed. */
export function selectLateWeekId(state: RootState): string | undefined {
  return selectRecords(state, 'competitionDrafts').find(({ id }) => {
    const request = selectRequestState(state, SUBMIT_COMPETITION_ANSWERS, id);
    return request?.status === 'refused' && request.refusalCode === WEEK_CLOSED_CODE;
  })?.id;
}

export function dismissLateSubmission(weekId: string): AppThunk {
  return removeRequest(SUBMIT_COMPETITION_ANSWERS, weekId);
}
