import { getCalendarWeek } from '@/domain/competition/weekCalendar';

import { getQuiz } from './quizzes';

it('asks 250 different questions in 25 consecutive weeks', () => {
  const startMs = Date.parse('2026-11-02');

  const questionIds = [...Array(25).keys()]
    .flatMap((weekOffset) => getQuiz(getCalendarWeek(startMs, weekOffset)))
    .map(({ id }) => id);

  expect(new Set(questionIds).size).toBe(250);
});
