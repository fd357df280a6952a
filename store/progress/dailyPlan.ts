import { createSelector } from '@reduxjs/toolkit';

import { allocateMinutes } from '@/domain/progress/allocateMinutes';
import type { StudiedIds } from '@/domain/progress/coverage';
import { listWeakChapters, rankByWeakness } from '@/domain/progress/mastery';
import { calculatePace } from '@/domain/progress/pace';
import { estimateRepetitionMinutes, subtractRepetition } from '@/domain/progress/repetition';
import {
  estimateMinutes,
  listStudySteps,
  prioritizeSteps,
  type StudyStep,
} from '@/domain/progress/studySteps';
import {
  DAILY_PLAN_ID,
  type DailyPlan,
  type RepetitionCounts,
} from '@/domain/records/dailyPlanSchema';
import { REVISION_SET_SIZE } from '@/domain/revision/pickRevisionExercises';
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

const REVISION_STEP = {
  activity: 'exercises',
  minutes: estimateMinutes({ exerciseCount: REVISION_SET_SIZE }),
} as const;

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

/** Returns all the repetition that is due now, inside or outside the plan. */
export const selectDueRepetition = createSelector(
  [selectDailyReviewPlan, selectExamCardIds, selectDueMissedExercises],
  ({ dueCount }, examCardIds, missedExercises): RepetitionCounts => ({
    dueCardCount: dueCount,
    examCardCount: examCardIds.length,
    missedExerciseCount: missedExercises.length,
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

const selectPrioritizedSteps = createSelector(
  [selectStudySteps, selectUpcomingChapters],
  (steps, chapters) => {
    const weakChapterIds = listWeakChapters(chapters).map(({ chapter }) => chapter.id);
    return prioritizeSteps(steps, weakChapterIds);
  },
);

const selectRevisionChapterId = createSelector(
  [selectStudySteps, selectUpcomingChapters],
  (steps, chapters) =>
    steps.length > 0 ? null : (rankByWeakness(chapters)[0]?.chapter.id ?? null),
);

const selectAllocation = createSelector(
  [
    selectDueRepetition,
    selectDailyReviewPlan,
    selectPrioritizedSteps,
    selectRevisionChapterId,
    selectMinutesPerDay,
  ],
  (dueRepetition, { newCount }, studySteps, revisionChapterId, minutesPerDay) => {
    const steps = revisionChapterId === null ? studySteps : [REVISION_STEP];
    return allocateMinutes({ dueRepetition, newCardCount: newCount, steps }, minutesPerDay);
  },
);

const selectNewDailyPlan = createSelector(
  [
    selectInputKey,
    selectAllocation,
    selectPrioritizedSteps,
    selectRevisionChapterId,
    selectDueRepetition,
    selectIntroducedCount,
  ],
  (inputKey, allocation, steps, revisionChapterId, dueRepetition, introducedCount): DailyPlan => {
    const plannedSteps = steps.slice(0, allocation.stepCount);
    return {
      id: DAILY_PLAN_ID,
      inputKey,
      newCardCount: introducedCount + allocation.newCardCount,
      readingLessonIds: listLessonIds(plannedSteps, 'lesson'),
      practiceLessonIds: listLessonIds(plannedSteps, 'exercises'),
      revisionChapterId,
      omittedExerciseCount: allocation.omittedExerciseCount,
      dueRepetition,
      postponedRepetition: allocation.postponedRepetition,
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

/** Detects due cards or missed exercises that arrived by sync after `plan` was made. */
function hasNewRepetition(state: RootState, plan: DailyPlan, todayStartMs: number): boolean {
  const dueRepetition = selectDueRepetition(state, todayStartMs);
  return estimateRepetitionMinutes(subtractRepetition(dueRepetition, plan.dueRepetition)) > 0;
}

/** Returns the stored plan while its inputs hold, and otherwise a new one that is not saved yet. */
export function selectDailyPlan(state: RootState, todayStartMs: number): DailyPlan {
  const storedPlan = selectRecord(state, 'dailyPlans', DAILY_PLAN_ID);
  const isCurrent =
    storedPlan?.inputKey === selectInputKey(state, todayStartMs) &&
    !hasEarlierPractice(state, storedPlan, todayStartMs) &&
    !hasNewRepetition(state, storedPlan, todayStartMs);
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

/** Returns null from the day of the last paper. */
export const selectPace = createSelector(
  [selectStudySteps, selectUpcomingPapers, selectMinutesPerDay, selectDailyPlan],
  (steps, papers, minutesPerDay, { postponedRepetition }) => {
    if (papers.length === 0) return null;
    const backlogMinutes = estimateRepetitionMinutes(postponedRepetition);
    return calculatePace(steps, papers, minutesPerDay, backlogMinutes);
  },
);
