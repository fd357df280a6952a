import { isInFinalWeeks } from '../revision/examCards';

const INTERVAL_DAYS = 14;
const FINAL_WEEKS_INTERVAL_DAYS = 7;
const FIRST_SIMULATION_COVERAGE = 0.25;
const FIRST_SIMULATION_DAYS_LEFT = 60;
const MIN_DAYS_LEFT = 2;

type TrackProgress = {
  daysLeft: number;
  coverageRatio: number;
  /** Null before the first attempt. */
  daysSinceAttempt: number | null;
};

export function isSimulationDue({
  daysLeft,
  coverageRatio,
  daysSinceAttempt,
}: TrackProgress): boolean {
  if (daysLeft < MIN_DAYS_LEFT) return false;
  if (daysSinceAttempt === null) {
    return coverageRatio >= FIRST_SIMULATION_COVERAGE || daysLeft <= FIRST_SIMULATION_DAYS_LEFT;
  }
  const intervalDays = isInFinalWeeks({ daysLeft }) ? FINAL_WEEKS_INTERVAL_DAYS : INTERVAL_DAYS;
  return daysSinceAttempt >= intervalDays;
}
