import type { WithoutMetadata } from '../records/baseRecordSchema';
import type { ExerciseSession, OutcomesById } from '../records/exerciseSessionSchema';

export type SessionState = Omit<WithoutMetadata<ExerciseSession>, 'id'>;

/** An exercise of the set. `lastAnsweredAt` is undefined until its first attempt. */
type Candidate = { id: string; lastAnsweredAt?: number };

/**
 * Starts with the unattempted exercises. When the previous session skipped all of those, the rest
 * follow them, so that a postponed exercise cannot block repeating the set. Skipped exercises come
 * last among the attempted ones, so that they cannot fill every shortened session.
 */
export function startSession(
  candidates: readonly Candidate[],
  startedAt: number,
  previousOutcomesById: OutcomesById = {},
): SessionState {
  const wasSkipped = ({ id }: Candidate): boolean => previousOutcomesById[id] === 'skipped';
  const unattempted = candidates.filter(({ lastAnsweredAt }) => lastAnsweredAt === undefined);
  const attempted = candidates
    .filter(({ lastAnsweredAt }) => lastAnsweredAt !== undefined)
    .sort((first, second) => Number(wasSkipped(first)) - Number(wasSkipped(second)));
  const exercises = unattempted.every(wasSkipped) ? [...unattempted, ...attempted] : unattempted;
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
