import type { Attempt } from '../records/attemptSchema';
import type { WithoutMetadata } from '../records/baseRecordSchema';
import type { ExerciseProgress } from '../records/exerciseProgressSchema';
import { getLocalDayStart } from '../time/localDays';

/** Days until a missed exercise is due, indexed by streak. A longer streak leaves the queue. */
const MISSED_INTERVAL_DAYS = [1, 3, 7];

type AttemptResult = Pick<Attempt, 'exerciseId' | 'isCorrect' | 'answeredAt'>;
type ProgressFields = WithoutMetadata<ExerciseProgress>;
type MissedQueueEntry = ExerciseProgress['missedQueueEntry'];

function createMissedQueueEntry(streak: number, answeredAt: number): MissedQueueEntry {
  const intervalDays = MISSED_INTERVAL_DAYS[streak];
  if (intervalDays === undefined) return null;
  return { dueAt: getLocalDayStart(answeredAt, intervalDays), streak };
}

function updateMissedQueueEntry(entry: MissedQueueEntry, attempt: AttemptResult): MissedQueueEntry {
  if (attempt.isCorrect === null) return entry;
  if (!attempt.isCorrect) return createMissedQueueEntry(0, attempt.answeredAt);
  if (entry === null) return null;
  return createMissedQueueEntry(entry.streak + 1, attempt.answeredAt);
}

/** Returns the exercise's progress after `attempt`. `progress` is undefined on a first attempt. */
export function applyAttempt(
  progress: ProgressFields | undefined,
  attempt: AttemptResult,
): ProgressFields {
  return {
    id: attempt.exerciseId,
    attemptCount: (progress?.attemptCount ?? 0) + 1,
    lastIsCorrect: attempt.isCorrect,
    lastAnsweredAt: attempt.answeredAt,
    missedQueueEntry: updateMissedQueueEntry(progress?.missedQueueEntry ?? null, attempt),
  };
}

/** Returns the progress of every attempted exercise, whatever the order of `attempts`. */
export function projectAttempts(
  attempts: readonly (AttemptResult & Pick<Attempt, 'id'>)[],
): ProgressFields[] {
  // Ties are ordered by id, so that every device computes the same result.
  const sortedAttempts = [...attempts].sort(
    (first, second) => first.answeredAt - second.answeredAt || (first.id < second.id ? -1 : 1),
  );
  const progressById = new Map<string, ProgressFields>();
  for (const attempt of sortedAttempts) {
    const progress = applyAttempt(progressById.get(attempt.exerciseId), attempt);
    progressById.set(progress.id, progress);
  }
  return [...progressById.values()];
}
