import { resumeSession, startSession } from '@/domain/exercises/exerciseSession';
import type { RecordFields } from '@/domain/records/collections';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { LessonLocation } from '@/services/content/contentIndex';
import type { RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectDueMissedExercises } from './missedQueue';

export type ExerciseSet = { scope: 'chapter' | 'lesson'; scopeId: string } | { scope: 'missed' };

/** Returns the set's lessons within the student's syllabus: none for `missed` or an unknown set. */
export function selectSetLessons(state: RootState, set: ExerciseSet): LessonLocation[] {
  return selectSyllabusLessons(state).filter(
    ({ chapter, lesson }) =>
      (set.scope === 'chapter' && chapter.id === set.scopeId) ||
      (set.scope === 'lesson' && lesson.id === set.scopeId),
  );
}

function selectSetExerciseIds(state: RootState, set: ExerciseSet, todayStartMs: number): string[] {
  if (set.scope === 'missed') {
    return selectDueMissedExercises(state, todayStartMs).map(({ exerciseId }) => exerciseId);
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
  if (!savedSession) return { id, ...startSession(candidates, nowMs) };

  // What an earlier day's missed session answered can be due again today.
  const isExpired = set.scope === 'missed' && savedSession.startedAt < todayStartMs;
  const resumedSession = isExpired ? undefined : resumeSession(savedSession, candidates);
  if (resumedSession) return { id, ...resumedSession };

  // startedAt identifies a session, so it must grow even when the clock is set back.
  const startedAt = Math.max(nowMs, savedSession.startedAt + 1);
  return { id, ...startSession(candidates, startedAt, savedSession.outcomesById) };
}
