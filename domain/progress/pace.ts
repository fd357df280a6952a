import { sumBy } from '../numbers/sumBy';
import type { ExamPaper } from './examCalendar';
import { roundUpEstimate, type StudyStep } from './studySteps';

/** Each two minutes of new material are assumed to need one more for cards and missed exercises. */
const REPETITION_MULTIPLIER = 1.5;
const MAX_SUGGESTED_MINUTES_PER_DAY = 240;

export type Pace = {
  status: 'covered' | 'sufficient' | 'insufficient' | 'unreachable';
  requiredMinutesPerDay: number;
};

/**
 * Compares `minutesPerDay` with the pace that finishes each subject's `steps` before its own paper.
 * `papers` are sorted by date, and each has a positive `daysLeft`. `backlogMinutes` is postponed
 * repetition, which counts before the first paper.
 */
export function calculatePace(
  steps: readonly Pick<StudyStep, 'subjectId' | 'minutes'>[],
  papers: readonly Pick<ExamPaper, 'subjectId' | 'daysLeft'>[],
  minutesPerDay: number,
  backlogMinutes: number,
): Pace {
  if (steps.length === 0) return { status: 'covered', requiredMinutesPerDay: 0 };

  let cumulativeMinutes = backlogMinutes;
  let requiredMinutesPerDay = 0;
  for (const { subjectId, daysLeft } of papers) {
    const subjectSteps = steps.filter((step) => step.subjectId === subjectId);
    cumulativeMinutes += sumBy(subjectSteps, ({ minutes }) => minutes * REPETITION_MULTIPLIER);
    const paperMinutesPerDay = roundUpEstimate(cumulativeMinutes / daysLeft);
    requiredMinutesPerDay = Math.max(requiredMinutesPerDay, paperMinutesPerDay);
  }
  return { status: getStatus(requiredMinutesPerDay, minutesPerDay), requiredMinutesPerDay };
}

function getStatus(requiredMinutesPerDay: number, minutesPerDay: number): Pace['status'] {
  if (requiredMinutesPerDay <= minutesPerDay) return 'sufficient';
  return requiredMinutesPerDay <= MAX_SUGGESTED_MINUTES_PER_DAY ? 'insufficient' : 'unreachable';
}
