import { GET_COMPETITION_WEEK } from '@/domain/competition/competitionContracts';
import { createQuestion, createSolution } from '@/domain/competition/quiz';
import { getCalendarWeek } from '@/domain/competition/weekCalendar';

import { defineCallable } from '../platform/defineCallable';
import { getEntries, getSubmissions } from './entries';
import { loadQuiz } from './loadQuiz';
import { loadRanking } from './loadRanking';

export const getCompetitionWeek = defineCallable(
  GET_COMPETITION_WEEK,
  async ({ uid, input }, { firestore, clock }) => {
    const nowMs = clock.getNowMs();
    const week = getCalendarWeek(nowMs, input.period === 'current' ? 0 : -1);
    const { weekId, firstDate, lastDate, endsAt } = week;
    const isClosed = nowMs >= endsAt;
    const quiz = await loadQuiz(firestore, week);
    const submission = (await getSubmissions(firestore, uid).doc(weekId).get()).data();

    return {
      weekId,
      firstDate,
      lastDate,
      remainingMs: isClosed ? 0 : endsAt - nowMs,
      questions: quiz.map(createQuestion),
      solutions: isClosed
        ? quiz.map((exercise) => createSolution(exercise, submission?.answers[exercise.id]))
        : [],
      ranking: await loadRanking(getEntries(firestore, weekId), submission?.entry),
    };
  },
);
