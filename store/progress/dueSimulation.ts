import { createSelector } from '@reduxjs/toolkit';

import { calculateCoverage } from '@/domain/progress/coverage';
import { isSimulationDue } from '@/domain/progress/isSimulationDue';
import { listStudentTracks, TRACK_SUBJECT_IDS } from '@/domain/simulations/tracks';
import { getCalendarDaysBetween } from '@/domain/time/localDays';
import { selectAttempts } from '@/store/simulations/attemptSelectors';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';
import { selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectEarlierStudiedIds } from './dailyPlan';
import { selectTodayStartMs, selectUpcomingPapers } from './examPapers';

/** Returns the track to suggest today. None is suggested after an attempt was started today. */
export const selectDueSimulationTrack = createSelector(
  [
    selectChosenSubjects,
    selectUpcomingPapers,
    selectAttempts,
    selectSyllabusLessons,
    selectEarlierStudiedIds,
    selectTodayStartMs,
  ],
  (subjects, papers, attempts, locations, studiedIds, todayStartMs) => {
    if (attempts.some(({ startedAt }) => startedAt >= todayStartMs)) return undefined;

    return listStudentTracks(subjects).find((track) => {
      const subjectId = TRACK_SUBJECT_IDS[track];
      const paper = papers.find((candidate) => candidate.subjectId === subjectId);
      if (!paper) return false;
      const attempt = attempts.find(
        (candidate) => TRACK_SUBJECT_IDS[candidate.track] === subjectId,
      );
      const lessons = locations
        .filter(({ subject }) => subject.id === subjectId)
        .map(({ lesson }) => lesson);
      return isSimulationDue({
        daysLeft: paper.daysLeft,
        coverageRatio: calculateCoverage(lessons, studiedIds).ratio,
        daysSinceAttempt: attempt ? getCalendarDaysBetween(attempt.startedAt, todayStartMs) : null,
      });
    });
  },
);
