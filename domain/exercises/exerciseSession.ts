import type { WithoutMetadata } from '../records/baseRecordSchema';
import type { ExerciseSession, OutcomesById } from '../records/exerciseSessionSchema';

export type SessionState = Omit<WithoutMetadata<ExerciseSession>, 'id'>;

/** An exercise of the set. `lastAnsweredAt` is undefined until its first attempt. */
type Candidate = { id: string; lastAnsweredAt?: number };

/**
 * Starts with the unattempted exercises. When the previous session skipped all of those, the rest
 * follow them, so that a postponed exercise cannot block repeating the set.
 */
export function startSession(
  candidates: readonly Candidate[],
  startedAt: number,
  previousOutcomesById: OutcomesById = {},
): SessionState {
  const unattempted = candidates.filter(({ lastAnsweredAt }) => lastAnsweredAt === undefined);
  const attempted = candidates.filter(({ lastAnsweredAt }) => lastAnsweredAt !== undefined);
  const hasUnseenExercise = unattempted.some(({ id }) => previousOutcomesById[id] !== 'skipped');
  const exercises = hasUnseenExercise ? unattempted : [...unattempted, ...attempted];
  return { startedAt, exerciseIds: exercises.map(({ id }) => id), outcomesById: {} };
}

/**
 * Drops the pending exercises that left the set or were answered elsewhere since `session` started.
 * Returns undefined when no exercise is pending.
 */
export function resumeSession(
  { startedAt, exerciseIds, outcomesById }: SessionState,
  candidates: readonly Candidate[],
): SessionState | undefined {
  const openIds = new Set(
    candidates.filter(({ lastAnsweredAt = 0 }) => lastAnsweredAt <= startedAt).map(({ id }) => id),
  );
  const retainedIds = exerciseIds.filter((id) => id in outcomesById || openIds.has(id));
  if (retainedIds.every((id) => id in outcomesById)) return undefined;
  return { startedAt, exerciseIds: retainedIds, outcomesById };
}
