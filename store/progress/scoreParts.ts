import { createSelector } from '@reduxjs/toolkit';

import { calculateCoverage } from '@/domain/progress/coverage';
import { calculateRetention, type ScoreParts } from '@/domain/progress/preparationScore';
import type { RootState } from '@/store/createAppStore';
import { selectActiveSchedules } from '@/store/flashcards/schedules';
import { selectLatestScoreRatio } from '@/store/simulations/attemptSelectors';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectStudiedIds } from './coverage';

export const selectScoreParts = createSelector(
  [
    selectSyllabusLessons,
    selectStudiedIds,
    selectActiveSchedules,
    selectLatestScoreRatio,
    (_state: RootState, todayStartMs: number) => todayStartMs,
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
