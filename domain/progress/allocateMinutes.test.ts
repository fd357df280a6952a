import fc from 'fast-check';

import { sumBy } from '../numbers/sumBy';
import { allocateMinutes } from './allocateMinutes';
import { estimateRepetitionMinutes, subtractRepetition } from './repetition';
import { estimateMinutes } from './studySteps';

const NO_REPETITION = { dueCardCount: 0, examCardCount: 0, missedExerciseCount: 0 };
const LESSON_STEP = { activity: 'lesson', minutes: 6 };
const EXERCISE_STEP = { activity: 'exercises', minutes: estimateMinutes({ exerciseCount: 12 }) };

function buildWork({ newCardCount = 0, steps = [], ...dueCounts }) {
  return { dueRepetition: { ...NO_REPETITION, ...dueCounts }, newCardCount, steps };
}

it('postpones no repetition that fits', () => {
  const work = buildWork({ dueCardCount: 100, examCardCount: 2, missedExerciseCount: 3 });

  expect(allocateMinutes(work, 30).postponedRepetition).toEqual(NO_REPETITION);
});

it('shares the minutes equally between two backlogs', () => {
  const work = buildWork({ dueCardCount: 500, missedExerciseCount: 500 });

  expect(allocateMinutes(work, 30).postponedRepetition).toMatchObject({
    dueCardCount: 440,
    missedExerciseCount: 490,
  });
});

it('keeps a third of the day for new exercises despite a backlog', () => {
  const work = buildWork({ dueCardCount: 500, steps: [EXERCISE_STEP] });

  expect(allocateMinutes(work, 30)).toMatchObject({ stepCount: 1, omittedExerciseCount: 6 });
});

it('adds no new card while repetition is postponed', () => {
  const work = buildWork({ missedExerciseCount: 500, newCardCount: 20, steps: [EXERCISE_STEP] });

  expect(allocateMinutes(work, 30).newCardCount).toBe(0);
});

it('stops before a lesson that does not fit', () => {
  const work = buildWork({ steps: [LESSON_STEP, LESSON_STEP, LESSON_STEP] });

  expect(allocateMinutes(work, 15).stepCount).toBe(2);
});

it('takes a first lesson that is longer than minutesPerDay', () => {
  const work = buildWork({ steps: [{ activity: 'lesson', minutes: 20 }] });

  expect(allocateMinutes(work, 15).stepCount).toBe(1);
});

it('never allocates more than minutesPerDay', () => {
  const count = fc.oneof(fc.nat(10), fc.nat(1_000));
  const workFields = fc.record({
    dueCardCount: count,
    examCardCount: count,
    missedExerciseCount: count,
    newCardCount: count,
    steps: fc.array(fc.constantFrom(LESSON_STEP, EXERCISE_STEP)),
  });

  fc.assert(
    fc.property(workFields.map(buildWork), fc.constantFrom(15, 30, 240), (work, minutesPerDay) => {
      const allocation = allocateMinutes(work, minutesPerDay);
      const repetition = subtractRepetition(work.dueRepetition, allocation.postponedRepetition);
      const allocatedMinutes =
        estimateRepetitionMinutes(repetition) +
        estimateMinutes({ cardCount: allocation.newCardCount }) +
        sumBy(work.steps.slice(0, allocation.stepCount), ({ minutes }) => minutes) -
        estimateMinutes({ exerciseCount: allocation.omittedExerciseCount });
      return allocatedMinutes <= minutesPerDay;
    }),
    { seed: 1 },
  );
});
