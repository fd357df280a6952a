import type { ExerciseSession } from '../records/exerciseSessionSchema';
import { createLocalDate, getLocalDayKey } from '../time/localDays';

export const DAILY_QUESTION_COUNT = 10;
export const UNLOCK_HOUR = 6;

export type DailyTestProgress = {
  status: 'locked' | 'ready' | 'inProgress' | 'finished';
  answeredCount: number;
  correctCount: number;
};

/** Reads the wall clock: on a clock-change day, 06:00 is 5 or 7 hours after midnight. */
export function isDailyTestUnlocked(date: string, nowMs: number, timeZone?: string): boolean {
  const today = getLocalDayKey(nowMs, timeZone);
  if (date !== today) return date < today;
  return createLocalDate(nowMs, timeZone).getHours() >= UNLOCK_HOUR;
}

export function getDailyTestProgress(
  session: Pick<ExerciseSession, 'exerciseIds' | 'outcomesById'> | undefined,
  isUnlocked: boolean,
): DailyTestProgress {
  if (!isUnlocked) return { status: 'locked', answeredCount: 0, correctCount: 0 };
  if (!session) return { status: 'ready', answeredCount: 0, correctCount: 0 };
  const outcomes = session.exerciseIds.flatMap((id) => session.outcomesById[id] ?? []);
  return {
    status: outcomes.length < session.exerciseIds.length ? 'inProgress' : 'finished',
    answeredCount: outcomes.length,
    correctCount: outcomes.filter((outcome) => outcome === 'correct').length,
  };
}
