import { SUBMIT_COMPETITION_ANSWERS } from '@/domain/competition/competitionContracts';
import { getCalendarWeek } from '@/domain/competition/weekCalendar';
import type { RootState } from '@/store/createAppStore';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { selectRequestState } from '@/store/sync/requestQueue';

function selectHasCorrectionPhotos(state: RootState): boolean {
  return selectRecords(state, 'correctionDrafts').some(({ pages }) => pages.length > 0);
}

function selectHasTutorQuestions(state: RootState): boolean {
  return selectRecords(state, 'tutorDrafts').some(
    ({ text, unansweredQuestion }) => text.trim() !== '' || unansweredQuestion !== null,
  );
}

function selectHasGenerationNotes(state: RootState): boolean {
  return selectRecords(state, 'cardGenerations').some(({ notes }) => Boolean(notes?.trim()));
}

function selectHasGeneratedCards(state: RootState): boolean {
  return selectRecords(state, 'cardGenerations').some(({ draftCards }) => draftCards.length > 0);
}

/** A closed week's answers cannot be submitted, and a queued submission is a pending change. */
function selectHasCompetitionAnswers(state: RootState, nowMs: number): boolean {
  const { weekId } = getCalendarWeek(nowMs);
  const answers = selectRecord(state, 'competitionDrafts', weekId)?.answers ?? {};
  const status = selectRequestState(state, SUBMIT_COMPETITION_ANSWERS, weekId)?.status;
  const isSubmitted = status === 'waiting' || status === 'completed';
  return Object.keys(answers).length > 0 && !isSubmitted;
}

const WORK_CHECKS = [
  { kind: 'correctionPhotos', selectHasWork: selectHasCorrectionPhotos },
  { kind: 'tutorQuestions', selectHasWork: selectHasTutorQuestions },
  { kind: 'generationNotes', selectHasWork: selectHasGenerationNotes },
  { kind: 'generatedCards', selectHasWork: selectHasGeneratedCards },
  { kind: 'competitionAnswers', selectHasWork: selectHasCompetitionAnswers },
] as const;

export type DeviceOnlyWorkKind = (typeof WORK_CHECKS)[number]['kind'];

/** Returns, in a new array, the kinds of unfinished work that the device holds and never syncs. */
export function selectDeviceOnlyWorkKinds(state: RootState, nowMs: number): DeviceOnlyWorkKind[] {
  return WORK_CHECKS.filter(({ selectHasWork }) => selectHasWork(state, nowMs)).map(
    ({ kind }) => kind,
  );
}
