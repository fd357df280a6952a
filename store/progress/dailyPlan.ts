import { createSelector } from '@reduxjs/toolkit';

import type { StudiedIds } from '@/domain/progress/coverage';
import { listWeakChapters, rankByWeakness } from '@/domain/progress/mastery';
import { calculatePace } from '@/domain/progress/pace';
import {
  estimateMinutes,
  listStudySteps,
  prioritizeSteps,
  type StudyStep,
  takeSteps,
} from '@/domain/progress/studySteps';
import { DAILY_PLAN_ID, type DailyPlan } from '@/domain/records/dailyPlanSchema';
import { getLocalDayKey } from '@/domain/time/localDays';
import { findLesson } from '@/services/content/contentIndex';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectDailyReviewPlan, selectIntroducedCount } from '@/store/flashcards/reviewPlan';
import { selectDueMissedExercises } from '@/store/exercises/missedQueue';
import { selectMinutesPerDay, selectProfile } from '@/store/profile/profile';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { selectExamCardIds } from '@/store/revision/examCards';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';
import { selectSyllabus } from '@/store/subjects/syllabus';

import { selectTodayStartMs, selectUpcomingPapers } from './examPapers';
import { selectChapterMasteries } from './mastery';

/** Returns what was studied before today. An exercise with several attempts counts as such. */
export const selectEarlierStudiedIds = createSelector(
  [
    (state: RootState) => selectRecords(state, 'lessonProgress'),
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
    selectTodayStartMs,
  ],
  (lessons, exercises, todayStartMs): StudiedIds => ({
    coveredLessonIds: new Set(
      lessons
        .filter(({ isCovered, updatedAt }) => isCovered && updatedAt < todayStartMs)
        .map(({ id }) => id),
    ),
    attemptedExerciseIds: new Set(
      exercises
        .filter(
          ({ attemptCount, lastAnsweredAt }) => attemptCount > 1 || lastAnsweredAt < todayStartMs,
        )
        .map(({ id }) => id),
    ),
  }),
);

const selectStudySteps = createSelector(
  [selectSyllabus, selectUpcomingPapers, selectEarlierStudiedIds],
  (subjects, papers, studiedIds) =>
    subjects
      .filter(({ id }) => papers.some(({ subjectId }) => subjectId === id))
      .flatMap((subject) => listStudySteps(subject, studiedIds)),
);

/** Returns null from the day of the last paper. */
export const selectPace = createSelector(
  [selectStudySteps, selectUpcomingPapers, selectMinutesPerDay],
  (steps, papers, minutesPerDay) =>
    papers.length === 0 ? null : calculatePace(steps, papers, minutesPerDay),
);

/** Today's work leaves the key unchanged. Earlier lessons that arrive by sync change it. */
const selectInputKey = createSelector(
  [
    selectTodayStartMs,
    selectMinutesPerDay,
    (state: RootState) => selectProfile(state).newCardsPerDay,
    selectChosenSubjects,
    selectEarlierStudiedIds,
  ],
  (todayStartMs, minutesPerDay, newCardsPerDay, subjects, { coveredLessonIds }) =>
    JSON.stringify([
      getLocalDayKey(todayStartMs),
      minutesPerDay,
      newCardsPerDay,
      subjects.map(({ id, syllabusVariants }) => [id, syllabusVariants]),
      coveredLessonIds.size,
    ]),
);

const selectMinutesAfterRepetition = createSelector(
  [selectMinutesPerDay, selectDailyReviewPlan, selectExamCardIds, selectDueMissedExercises],
  (minutesPerDay, { dueCount, newCount }, examCardIds, missedExercises) =>
    minutesPerDay -
    estimateMinutes({
      cardCount: dueCount + newCount + examCardIds.length,
      exerciseCount: missedExercises.length,
    }),
);

const selectUpcomingChapters = createSelector(
  [selectChapterMasteries, selectUpcomingPapers],
  (chapters, papers) =>
    chapters.filter(({ subject }) => papers.some(({ subjectId }) => subjectId === subject.id)),
);

function listLessonIds(steps: readonly StudyStep[], activity: StudyStep['activity']): string[] {
  return steps.filter((step) => step.activity === activity).map(({ lessonId }) => lessonId);
}

const selectNewDailyPlan = createSelector(
  [
    selectInputKey,
    selectStudySteps,
    selectUpcomingChapters,
    selectMinutesAfterRepetition,
    selectDailyReviewPlan,
    selectIntroducedCount,
  ],
  (inputKey, steps, chapters, availableMinutes, reviewPlan, introducedCount): DailyPlan => {
    const weakChapterIds = listWeakChapters(chapters).map(({ chapter }) => chapter.id);
    const plannedSteps = takeSteps(prioritizeSteps(steps, weakChapterIds), availableMinutes);
    const revisionTarget = steps.length === 0 ? rankByWeakness(chapters)[0] : undefined;
    return {
      id: DAILY_PLAN_ID,
      inputKey,
      newCardCount: introducedCount + reviewPlan.newCount,
      readingLessonIds: listLessonIds(plannedSteps, 'lesson'),
      practiceLessonIds: listLessonIds(plannedSteps, 'exercises'),
      revisionChapterId: revisionTarget?.chapter.id ?? null,
    };
  },
);

/** Detects planned exercises that another device finished on an earlier day and synced later. */
function hasEarlierPractice(state: RootState, plan: DailyPlan, todayStartMs: number): boolean {
  const isAnsweredEarlier = (id: string): boolean =>
    (selectRecord(state, 'exerciseProgress', id)?.lastAnsweredAt ?? Infinity) < todayStartMs;
  return plan.practiceLessonIds.some((id) =>
    findLesson(id)?.lesson.exerciseIds.every(isAnsweredEarlier),
  );
}

/** Returns the stored plan while its inputs hold, and otherwise a new one that is not saved yet. */
export function selectDailyPlan(state: RootState, todayStartMs: number): DailyPlan {
  const storedPlan = selectRecord(state, 'dailyPlans', DAILY_PLAN_ID);
  const isCurrent =
    storedPlan?.inputKey === selectInputKey(state, todayStartMs) &&
    !hasEarlierPractice(state, storedPlan, todayStartMs);
  return isCurrent ? storedPlan : selectNewDailyPlan(state, todayStartMs);
}

/** Stores today's plan, unless it is stored already. */
export function saveDailyPlan(todayStartMs: number): AppThunk {
  return (dispatch, getState) => {
    const plan = selectDailyPlan(getState(), todayStartMs);
    if (plan !== selectRecord(getState(), 'dailyPlans', DAILY_PLAN_ID)) {
      dispatch(saveRecord('dailyPlans', plan));
    }
  };
}

/** Returns the plan's remaining new cards. Cards that today's work unlocks wait for the next plan. */
export function selectPlannedNewCardLimit(state: RootState, todayStartMs: number): number {
  const { newCardCount } = selectDailyPlan(state, todayStartMs);
  return Math.max(0, newCardCount - selectIntroducedCount(state, todayStartMs));
}
