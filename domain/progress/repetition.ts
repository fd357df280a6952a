import type { RepetitionCounts } from '../records/dailyPlanSchema';
import { estimateMinutes, MINUTES_PER_CARD, MINUTES_PER_EXERCISE } from './studySteps';

const REPETITION_KINDS = [
  { key: 'dueCardCount', minutesPerItem: MINUTES_PER_CARD },
  { key: 'examCardCount', minutesPerItem: MINUTES_PER_CARD },
  { key: 'missedExerciseCount', minutesPerItem: MINUTES_PER_EXERCISE },
] as const;

export function estimateRepetitionMinutes(counts: RepetitionCounts): number {
  return estimateMinutes({
    cardCount: counts.dueCardCount + counts.examCardCount,
    exerciseCount: counts.missedExerciseCount,
  });
}

/** Subtracts each count, stopping at 0. */
export function subtractRepetition(
  minuend: RepetitionCounts,
  subtrahend: RepetitionCounts,
): RepetitionCounts {
  return {
    dueCardCount: Math.max(0, minuend.dueCardCount - subtrahend.dueCardCount),
    examCardCount: Math.max(0, minuend.examCardCount - subtrahend.examCardCount),
    missedExerciseCount: Math.max(0, minuend.missedExerciseCount - subtrahend.missedExerciseCount),
  };
}

/**
 * Returns the part of `dueCounts` that fits in `availableMinutes`. Each kind gets an equal share of
 * the minutes, and what a smaller kind leaves unused goes to the larger ones.
 */
export function fitRepetition(
  dueCounts: RepetitionCounts,
  availableMinutes: number,
): RepetitionCounts {
  const kinds = REPETITION_KINDS.map((kind) => ({
    ...kind,
    dueMinutes: dueCounts[kind.key] * kind.minutesPerItem,
  })).sort((first, second) => first.dueMinutes - second.dueMinutes);

  const counts = { ...dueCounts };
  let remainingMinutes = availableMinutes;
  for (const [index, { key, minutesPerItem }] of kinds.entries()) {
    const shareMinutes = remainingMinutes / (kinds.length - index);
    counts[key] = Math.min(dueCounts[key], Math.floor(shareMinutes / minutesPerItem));
    remainingMinutes -= counts[key] * minutesPerItem;
  }
  return counts;
}
