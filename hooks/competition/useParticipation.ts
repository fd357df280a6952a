import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import {
  type CompetitionEntry,
  SUBMIT_COMPETITION_ANSWERS,
  WEEK_CLOSED_CODE,
} from '@/domain/competition/competitionContracts';
import {
  getParticipationStatus,
  type ParticipationStatus,
} from '@/domain/competition/participation';
import { countValidAnswers } from '@/domain/competition/quiz';
import { useClockValue } from '@/hooks/useClockValue';
import { useAppSelector } from '@/hooks/useStore';
import { selectCompetitionDraft } from '@/store/competition/drafts';
import { type RequestState, selectRequestState } from '@/store/sync/requestQueue';

import { type FetchedWeek, WEEK_QUERY_KEY } from './useCompetitionWeek';

type ParticipationState = {
  status: ParticipationStatus;
  answeredCount: number;
  /** Zero once the week has closed. */
  remainingMinutes: number;
  score: number | undefined;
  request: RequestState<CompetitionEntry> | undefined;
};

/** Combines `week` with the device's draft and queued request, and refetches an outdated `week`. */
export function useParticipation(week: FetchedWeek): ParticipationState {
  const { weekId, closesAt, questions, ranking } = week;
  const queryClient = useQueryClient();
  const { answers } = useAppSelector((state) => selectCompetitionDraft(state, weekId));
  const request = useAppSelector((state) =>
    selectRequestState(state, SUBMIT_COMPETITION_ANSWERS, weekId),
  );
  const minutesUntilClose = useClockValue((nowMs) =>
    Math.ceil((closesAt - nowMs) / millisecondsInMinute),
  );

  const isRefused = request?.status === 'refused';
  const isWeekClosed =
    minutesUntilClose <= 0 || (isRefused && request.refusalCode === WEEK_CLOSED_CODE);
  const acceptedEntry = request?.status === 'completed' ? request.output : undefined;
  const isRankMissing = acceptedEntry !== undefined && ranking.ownEntry === undefined;

  useEffect(() => {
    if (isWeekClosed || isRefused || isRankMissing) {
      void queryClient.invalidateQueries({ queryKey: WEEK_QUERY_KEY });
    }
  }, [isWeekClosed, isRefused, isRankMissing, queryClient]);

  const score = (ranking.ownEntry ?? acceptedEntry)?.score;
  const answeredCount = countValidAnswers(questions, answers);
  const status = getParticipationStatus({
    hasEntry: score !== undefined,
    isRequestWaiting: request?.status === 'waiting',
    isWeekClosed,
    answeredCount,
  });
  const remainingMinutes = isWeekClosed ? 0 : minutesUntilClose;
  return { status, answeredCount, remainingMinutes, score, request };
}
