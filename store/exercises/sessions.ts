import { resumeSession, startSession } from '@/domain/exercises/exerciseSession';
import type { RecordFields } from '@/domain/records/collections';
import { getLocalDayStart } from '@/domain/time/localDays';
import { listWorkExerciseIds, type WorkExerciseScope } from '@/domain/works/workParts';
import type { LessonLocation } from '@/services/content/contentIndex';
import { findWork } from '@/services/works/workIndex';
import type { RootState } from '@/store/createAppStore';
import { listChapterExerciseIds } from '@/store/progress/mastery';
import { selectRecord } from '@/store/records/recordSelectors';
import { selectRevisionExerciseIds, selectScopeChapters } from '@/store/revision/revisionScope';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectDueMissedExercises } from './missedQueue';

type WorkSet = { scope: WorkExerciseScope; scopeId: string };

export type ExerciseSet = (
  { scope: 'chapter' | 'lesson' | 'revision'; scopeId: string } | WorkSet | { scope: 'missed' }
) & {
  /** Limits the exercises of a new session. A string, because the set is a route's parameters. */
  maxCount?: string;
};

export function isWorkSet(set: ExerciseSet): set is WorkSet {
  return set.scope === 'workQuiz' || set.scope === 'workEssay';
}

/** Returns the lessons of a chapter's or lesson's set within the student's syllabus. */
export function selectSetLessons(state: RootState, set: ExerciseSet): LessonLocation[] {
  return selectSyllabusLessons(state).filter(
    ({ chapter, lesson }) =>
      (set.scope === 'chapter' && chapter.id === set.scopeId) ||
      (set.scope === 'lesson' && lesson.id === set.scopeId),
  );
}

export function selectIsKnownSet(state: RootState, set: ExerciseSet): boolean {
  if (isWorkSet(set)) return findWork(set.scopeId) !== undefined;
  if (set.scope === 'revision') return selectScopeChapters(state, set.scopeId).length > 0;
  return set.scope === 'missed' || selectSetLessons(state, set).length > 0;
}

function selectSetExerciseIds(state: RootState, set: ExerciseSet, todayStartMs: number): string[] {
  if (set.scope === 'missed') {
    return selectDueMissedExercises(state, todayStartMs).map(({ exerciseId }) => exerciseId);
  }
  if (set.scope === 'revision') {
    return selectScopeChapters(state, set.scopeId).flatMap(listChapterExerciseIds);
  }
  if (isWorkSet(set)) {
    const work = findWork(set.scopeId);
    return work ? listWorkExerciseIds(work, set.scope) : [];
  }
  return selectSetLessons(state, set).flatMap(({ lesson }) => lesson.exerciseIds);
}

/** Returns the set's unfinished session, or a new one that is not saved yet. */
export function selectInitialSession(
  state: RootState,
  set: ExerciseSet,
  nowMs: number,
): RecordFields<'exerciseSessions'> {
  const id = set.scope === 'missed' ? set.scope : `${set.scope}:${set.scopeId}`;
  const todayStartMs = getLocalDayStart(nowMs);
  const candidates = selectSetExerciseIds(state, set, todayStartMs).map((exerciseId) => ({
    id: exerciseId,
    lastAnsweredAt: selectRecord(state, 'exerciseProgress', exerciseId)?.lastAnsweredAt,
  }));
  const savedSession = selectRecord(state, 'exerciseSessions', id);
  const maxCount = Number(set.maxCount) || Infinity;

  function createSession(startedAt: number): RecordFields<'exerciseSessions'> {
    if (set.scope !== 'revision') {
      const session = startSession(candidates, startedAt, savedSession?.outcomesById);
      return { id, ...session, exerciseIds: session.exerciseIds.slice(0, maxCount) };
    }
    const exerciseIds = selectRevisionExerciseIds(state, set.scopeId, startedAt).slice(0, maxCount);
    return { id, startedAt, exerciseIds, outcomesById: {} };
  }

  if (!savedSession) return createSession(nowMs);

  // What an earlier day's missed session answered can be due again today.
  const isExpired = set.scope === 'missed' && savedSession.startedAt < todayStartMs;
  const resumedSession = isExpired ? undefined : resumeSession(savedSession, candidates);
  if (resumedSession) return { id, ...resumedSession };

  // startedAt identifies a session, so it must grow even when the clock is set back.
  return createSession(Math.max(nowMs, savedSession.startedAt + 1));
}
