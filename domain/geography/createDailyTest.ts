import { millisecondsInDay } from 'date-fns/constants';

import type { Exercise } from '../exercises/exerciseSchema';
import { DAILY_QUESTION_COUNT } from './dailyTestStatus';
import type { GeographyQuestion } from './questionTypes';
import { sortByHash } from './sortByHash';

const NO_REPEAT_DAY_COUNT = 30;
const MAX_EXERCISE_COUNT = 4;
const CLIMOGRAM_COUNT = 2;

type PoolQuestion = Pick<Exercise | GeographyQuestion, 'id' | 'type'>;

/** `date` is `YYYY-MM-DD`. */
type DailyTest = { date: string; questionIds: string[] };

/** Each day takes the next ids of one fixed cycle, so an id returns only after all the others. */
function takeDailyIds(questions: PoolQuestion[], dailyCount: number, dayNumber: number): string[] {
  const cycle = sortByHash(questions).map(({ id }) => id);
  const startIndex = (dayNumber * dailyCount) % cycle.length;
  return [...cycle, ...cycle].slice(startIndex, startIndex + dailyCount);
}

/** Returns the same test for `date` on every device, whatever the order of `pool`. */
export function createDailyTest(date: string, pool: readonly PoolQuestion[]): DailyTest {
  // A date without a time is parsed as UTC, so the device's time zone has no effect.
  const dayNumber = Date.parse(date) / millisecondsInDay;
  const maps = pool.filter(({ type }) => type === 'map');
  const climograms = pool.filter(({ type }) => type === 'climogram');
  const exercises = pool.filter(({ type }) => !['map', 'climogram', 'structured'].includes(type));

  const exerciseCount = Math.min(
    MAX_EXERCISE_COUNT,
    Math.floor(exercises.length / NO_REPEAT_DAY_COUNT),
  );
  const mapCount = DAILY_QUESTION_COUNT - CLIMOGRAM_COUNT - exerciseCount;
  const questionIds = [
    ...takeDailyIds(maps, mapCount, dayNumber),
    ...takeDailyIds(exercises, exerciseCount, dayNumber),
    ...takeDailyIds(climograms, CLIMOGRAM_COUNT, dayNumber),
  ];
  return { date, questionIds };
}
