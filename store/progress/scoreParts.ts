import { createSelector } from '@reduxjs/toolkit';

import { calculateCoverage } from '@/domain/progress/coverage';
import { calculateRetention, type ScoreParts } from '@/domain/progress/preparationScore';
import { selectActiveSchedules } from '@/store/flashcards/schedules';
import { selectLatestScoreRatio } from '@/store/simulations/attemptSelectors';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectStudiedIds } from './coverage';
import { selectTodayStartMs } from './examPapers';

export const selectScoreParts = createSelector(
  [
    selectSyllabusLessons,
    selectStudiedIds,
    selectActiveSchedules,
    selectLatestScoreRatio,
    selectTodayStartMs,
  ],
  (lessonLocations, studiedIds, schedules, simulation, todayStartMs): ScoreParts => {
    const lessons = lessonLocations.map(({ lesson }) => lesson);
    return {
      coverage: calculateCoverage(lessons, studiedIds).ratio,
      retention: calculateRetention(schedules, todayStartMs),
      simulation,
    };
  },
);
