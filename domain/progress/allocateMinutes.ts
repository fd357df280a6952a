import type { RepetitionCounts } from '../records/dailyPlanSchema';
import { estimateRepetitionMinutes, fitRepetition, subtractRepetition } from './repetition';
import { MINUTES_PER_CARD, MINUTES_PER_EXERCISE, type StudyStep } from './studySteps';

/** The share of the day that repetition leaves to the first step, if that is a set of exercises. */
const RESERVED_EXERCISE_SHARE = 1 / 3;
const MIN_PARTIAL_SET_MINUTES = 3 * MINUTES_PER_EXERCISE;

type TimedStep = Pick<StudyStep, 'activity' | 'minutes'>;

type AvailableWork = {
  dueRepetition: RepetitionCounts;
  newCardCount: number;
  /** In order of priority. */
  steps: readonly TimedStep[];
};

type StepAllocation = {
  stepCount: number;
  /** The exercises of the last step that do not fit. */
  omittedExerciseCount: number;
};

type Allocation = StepAllocation & { postponedRepetition: RepetitionCounts; newCardCount: number };

function getReservedMinutes(firstStep: TimedStep | undefined, minutesPerDay: number): number {
  if (!firstStep) return 0;
  const share = firstStep.activity === 'lesson' ? 1 : RESERVED_EXERCISE_SHARE;
  return Math.min(firstStep.minutes, share * minutesPerDay);
}

/** Takes whole steps while they fit, and then part of the next one if it is a set of exercises. */
function fitSteps(steps: readonly TimedStep[], availableMinutes: number): StepAllocation {
  let remainingMinutes = availableMinutes;
  for (const [index, { activity, minutes }] of steps.entries()) {
    if (minutes <= remainingMinutes) {
      remainingMinutes -= minutes;
      continue;
    }
    if (activity === 'lesson' || remainingMinutes < MIN_PARTIAL_SET_MINUTES) {
      // A first lesson that is longer than the whole day is still taken.
      return { stepCount: Math.max(1, index), omittedExerciseCount: 0 };
    }
    const omittedExerciseCount = Math.ceil((minutes - remainingMinutes) / MINUTES_PER_EXERCISE);
    return { stepCount: index + 1, omittedExerciseCount };
  }
  return { stepCount: steps.length, omittedExerciseCount: 0 };
}

/**
 * Spends `minutesPerDay` on due repetition, then on new cards, then on steps. Minutes are reserved
 * for the first step, so that a backlog does not stop progress through the syllabus.
 */
export function allocateMinutes(work: AvailableWork, minutesPerDay: number): Allocation {
  const unreservedMinutes = minutesPerDay - getReservedMinutes(work.steps[0], minutesPerDay);
  const repetition = fitRepetition(work.dueRepetition, unreservedMinutes);
  const repetitionMinutes = estimateRepetitionMinutes(repetition);
  const postponedRepetition = subtractRepetition(work.dueRepetition, repetition);

  const hasBacklog = estimateRepetitionMinutes(postponedRepetition) > 0;
  const maxNewCardCount = Math.floor((unreservedMinutes - repetitionMinutes) / MINUTES_PER_CARD);
  const newCardCount = hasBacklog ? 0 : Math.min(work.newCardCount, maxNewCardCount);

  const stepMinutes = minutesPerDay - repetitionMinutes - newCardCount * MINUTES_PER_CARD;
  return { postponedRepetition, newCardCount, ...fitSteps(work.steps, stepMinutes) };
}
