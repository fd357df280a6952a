import { applyAttempt } from '@/domain/exercises/exerciseProgress';
import { getLocalDayStart } from '@/domain/time/localDays';
import { findLesson } from '@/services/content/contentIndex';
import { updateProfile } from '@/store/profile/profile';
import { saveRecords } from '@/store/records/recordThunks';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { saveSchedules } from '@/test/flashcardFixtures';
import {
  answerExercises,
  BIOLOGY,
  CARD_IDS,
  CHAPTERS,
  coverLessons,
  EXERCISE_IDS,
  finishLessons,
  LESSONS,
} from '@/test/progressFixtures';
import { startTestStore } from '@/test/startTestStore';

import { saveDailyPlan, selectDailyPlan } from './dailyPlan';
import {
  selectBacklog,
  selectPlannedExamCardIds,
  selectPlannedMissedExercises,
  selectPlannedReview,
  selectPlanTasks,
  selectRemainingMinutes,
} from './remainingWork';

const TODAY_START_MS = getLocalDayStart(TEST_NOW_MS);
const TOMORROW_START_MS = getLocalDayStart(TEST_NOW_MS, 1);
const HISTORY = { id: 'history', syllabusVariants: [] };

async function startPlannedDay(subjects = [BIOLOGY]) {
  const store = await startTestStore(createTestServices());
  store.dispatch(saveSubjectChoices(subjects));
  store.dispatch(saveDailyPlan(TODAY_START_MS));
  return store;
}

it('starts with the first lesson', async () => {
  const { getState } = await startPlannedDay();

  expect(selectDailyPlan(getState(), TODAY_START_MS).readingLessonIds[0]).toBe(LESSONS[0].id);
});

it('plans more work for more minutes a day', async () => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(updateProfile({ minutesPerDay: 120 }));

  expect(selectRemainingMinutes(getState(), TODAY_START_MS)).toBeGreaterThanOrEqual(100);
});

it('adds nothing when the planned work is finished', async () => {
  const { dispatch, getState } = await startPlannedDay();
  const { readingLessonIds } = selectDailyPlan(getState(), TODAY_START_MS);

  dispatch(finishLessons(LESSONS.filter(({ id }) => readingLessonIds.includes(id))));

  expect(selectRemainingMinutes(getState(), TODAY_START_MS)).toBe(0);
});

it("plans a covered lesson's cards for the next day", async () => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(coverLessons([LESSONS[0]]));

  expect(selectPlannedReview(getState(), TODAY_START_MS).newCount).toBe(0);
  expect(selectPlannedReview(getState(), TOMORROW_START_MS).newCount).toBeGreaterThan(0);
});

describe('after mistakes in the last chapter', () => {
  const [weakLesson] = CHAPTERS.at(-1).lessons;
  const recordIncorrectAttempts = () => answerExercises(weakLesson.exerciseIds.slice(0, 3), false);

  it("keeps today's tasks", async () => {
    const { dispatch, getState } = await startPlannedDay();
    const tasks = selectPlanTasks(getState(), TODAY_START_MS);

    dispatch(recordIncorrectAttempts());

    expect(selectPlanTasks(getState(), TODAY_START_MS)).toEqual(tasks);
  });

  it('starts the next day with that chapter', async () => {
    const { dispatch, getState } = await startPlannedDay();

    dispatch(recordIncorrectAttempts());

    expect(selectDailyPlan(getState(), TOMORROW_START_MS).readingLessonIds[0]).toBe(weakLesson.id);
  });
});

it('continues with the subject that is furthest behind', async () => {
  const { dispatch, getState } = await startPlannedDay([BIOLOGY, HISTORY]);

  dispatch(finishLessons([LESSONS[0]]));

  const [lessonId] = selectDailyPlan(getState(), TOMORROW_START_MS).readingLessonIds;
  expect(findLesson(lessonId).subject.id).toBe('history');
});

it('plans a revision once the syllabus is finished', async () => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(finishLessons(LESSONS));

  expect(selectPlanTasks(getState(), TOMORROW_START_MS)).toMatchObject([
    { kind: 'revision', remainingCount: 10 },
  ]);
});

it('plans no task from the day of the paper', async () => {
  const { getState } = await startPlannedDay();

  expect(selectPlanTasks(getState(), Date.parse('2027-06-17T00:00'))).toEqual([]);
});

it("replaces planned exercises when yesterday's answers to them arrive", async () => {
  const { dispatch, getState } = await startPlannedDay();
  const records = LESSONS[0].exerciseIds.map((exerciseId) =>
    applyAttempt(undefined, { exerciseId, isCorrect: true, answeredAt: TODAY_START_MS - 1 }),
  );

  dispatch(saveRecords('exerciseProgress', records));

  const { practiceLessonIds } = selectDailyPlan(getState(), TODAY_START_MS);
  expect(practiceLessonIds).not.toContain(LESSONS[0].id);
});

it.each([15, 30, 60])('fits a first day in %i minutes', async (minutesPerDay) => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(updateProfile({ minutesPerDay }));

  expect(selectRemainingMinutes(getState(), TODAY_START_MS)).toBeLessThanOrEqual(minutesPerDay);
});

it('fits due cards that arrive after the plan was stored', async () => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(saveSchedules(CARD_IDS));

  expect(selectRemainingMinutes(getState(), TODAY_START_MS)).toBe(30);
});

it('postpones the cards of the final weeks that do not fit', async () => {
  const { dispatch, getState } = await startPlannedDay();

  dispatch(saveSchedules(CARD_IDS, { dueAt: Date.parse('2027-07-01') }));

  const cardIds = selectPlannedExamCardIds(getState(), Date.parse('2027-06-16T00:00'));
  expect(cardIds.length).toBeLessThan(CARD_IDS.length);
});

describe('the day after every exercise was missed', () => {
  async function startBacklogDay() {
    const store = await startPlannedDay();
    store.dispatch(answerExercises(EXERCISE_IDS, false));
    store.dispatch(saveDailyPlan(TOMORROW_START_MS));
    const plannedExercises = selectPlannedMissedExercises(store.getState(), TOMORROW_START_MS);
    return { ...store, plannedIds: plannedExercises.map(({ exerciseId }) => exerciseId) };
  }

  it('fits the chosen minutes', async () => {
    const { getState } = await startBacklogDay();

    expect(selectRemainingMinutes(getState(), TOMORROW_START_MS)).toBe(30);
  });

  it('counts the unplanned exercises as the backlog', async () => {
    const { getState, plannedIds } = await startBacklogDay();

    const { missedExerciseCount } = selectBacklog(getState(), TOMORROW_START_MS);

    expect(missedExerciseCount).toBe(EXERCISE_IDS.length - plannedIds.length);
  });

  it('does not replace the planned exercises once they are answered', async () => {
    const { dispatch, getState, plannedIds } = await startBacklogDay();

    dispatch(answerExercises(plannedIds, true));

    expect(selectPlannedMissedExercises(getState(), TOMORROW_START_MS)).toEqual([]);
  });
});
