import { getCalendarWeek } from '@/domain/competition/weekCalendar';
import { COMPETITION_QUIZZES } from '@/generated/server/competitionQuizzes';
import { buildQuizExercise } from '@/test/competitionFixtures';
import { createTestServerServices } from '@/test/emulator/testServer';

import { loadQuiz } from './loadQuiz';

const START_MS = Date.parse('2026-11-02');
const EXTENDED_QUIZZES = [...COMPETITION_QUIZZES, [buildQuizExercise('added')]];

let firestore;

beforeEach(() => {
  ({ firestore } = createTestServerServices());
});

async function loadConsecutiveQuizzes(weekCount: number, quizzes = COMPETITION_QUIZZES) {
  const loadedQuizzes = [];
  for (let weekOffset = 0; weekOffset < weekCount; weekOffset += 1) {
    loadedQuizzes.push(await loadQuiz(firestore, getCalendarWeek(START_MS, weekOffset), quizzes));
  }
  return loadedQuizzes;
}

it('asks 250 different questions in 25 consecutive weeks', async () => {
  const quizzes = await loadConsecutiveQuizzes(25);

  expect(new Set(quizzes.flat().map(({ id }) => id)).size).toBe(250);
});

describe('after a quiz is added', () => {
  it('keeps the quizzes of the previous and the open week', async () => {
    const expectedQuizzes = await loadConsecutiveQuizzes(2);

    expect(await loadConsecutiveQuizzes(2, EXTENDED_QUIZZES)).toEqual(expectedQuizzes);
  });

  it('uses every quiz before it repeats one', async () => {
    await loadConsecutiveQuizzes(2);

    const quizzes = await loadConsecutiveQuizzes(EXTENDED_QUIZZES.length, EXTENDED_QUIZZES);

    expect(new Set(quizzes).size).toBe(EXTENDED_QUIZZES.length);
  });
});
