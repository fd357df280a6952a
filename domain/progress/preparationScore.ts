import { isOverdue } from '../time/dueDays';

export const SCORE_PART_NAMES = ['coverage', 'retention', 'simulation'] as const;

export const SCORE_WEIGHTS = { coverage: 0.4, retention: 0.35, simulation: 0.25 } as const;

/** Each part is a ratio from 0 to 1. `simulation` is null before the first graded simulation. */
export type ScoreParts = { coverage: number; retention: number; simulation: number | null };

/** Returns the share of reviewed cards that are not overdue. A card due today is not overdue. */
export function calculateRetention(
  schedules: readonly { dueAt: number }[],
  todayStartMs: number,
): number {
  if (schedules.length === 0) return 0;
  return schedules.filter(({ dueAt }) => !isOverdue(dueAt, todayStartMs)).length / schedules.length;
}

/** Returns a whole number from 0 to 100. Without a simulation, the other weights are rescaled. */
export function calculatePreparationScore({ coverage, retention, simulation }: ScoreParts): number {
  const studyScore = SCORE_WEIGHTS.coverage * coverage + SCORE_WEIGHTS.retention * retention;
  if (simulation === null) {
    return Math.round((100 * studyScore) / (1 - SCORE_WEIGHTS.simulation));
  }
  return Math.round(100 * (studyScore + SCORE_WEIGHTS.simulation * simulation));
}
