import { createSelector } from '@reduxjs/toolkit';

import { planReview, type ReviewPlan } from '@/domain/flashcards/reviewPlan';
import { sumBy } from '@/domain/numbers/sumBy';
import { estimateRepetitionMinutes, subtractRepetition } from '@/domain/progress/repetition';
import {
  countUnattemptedExercises,
  estimateMinutes,
  roundUpEstimate,
} from '@/domain/progress/studySteps';
import { REVISION_SET_SIZE } from '@/domain/revision/pickRevisionExercises';
import type { LessonLocation } from '@/services/content/contentIndex';
import type { RootState } from '@/store/createAppStore';
import { selectDueMissedExercises } from '@/store/exercises/missedQueue';
import { selectPackProgress } from '@/store/flashcards/reviewPlan';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectExamCardIds } from '@/store/revision/examCards';
import { selectSyllabusChapters, selectSyllabusLessons } from '@/store/subjects/syllabus';

import { selectStudiedIds } from './coverage';
import { selectDailyPlan, selectDueRepetition, selectPlannedNewCardLimit } from './dailyPlan';
import { selectTodayStartMs } from './examPapers';
import { listChapterExerciseIds } from './mastery';

export type PlanTask = {
  kind: 'reading' | 'practice' | 'revision';
  /** Lessons for `reading`, and exercises otherwise. */
  remainingCount: number;
  remainingMinutes: number;
  /** The lesson to open next, or the chapter for `revision`. Undefined once the task is finished. */
  target: { id: string; title: string } | undefined;
  /** True when `remainingCount` includes lessons after `target`, or their exercises. */
  hasLaterTargets: boolean;
};

function findLessons(
  locations: readonly LessonLocation[],
  lessonIds: readonly string[],
): LessonLocation['lesson'][] {
  return lessonIds.flatMap((id) => locations.find(({ lesson }) => lesson.id === id)?.lesson ?? []);
}

const selectReadingTask = createSelector(
  [selectDailyPlan, selectSyllabusLessons, selectStudiedIds],
  ({ readingLessonIds }, locations, { coveredLessonIds }): PlanTask | null => {
    if (readingLessonIds.length === 0) return null;
    const lessons = findLessons(locations, readingLessonIds).filter(
      ({ id }) => !coveredLessonIds.has(id),
    );
    return {
      kind: 'reading',
      remainingCount: lessons.length,
      remainingMinutes: sumBy(lessons, ({ readingMinutes }) => readingMinutes),
      target: lessons[0],
      hasLaterTargets: lessons.length > 1,
    };
  },
);

const selectPracticeTask = createSelector(
  [selectDailyPlan, selectSyllabusLessons, selectStudiedIds],
  ({ practiceLessonIds, omittedExerciseCount }, locations, studiedIds): PlanTask | null => {
    if (practiceLessonIds.length === 0) return null;
    const lessons = findLessons(locations, practiceLessonIds);
    const unattemptedCount = sumBy(lessons, (lesson) =>
      countUnattemptedExercises(lesson, studiedIds),
    );
    const exerciseCount = Math.max(0, unattemptedCount - omittedExerciseCount);
    const pendingLessons = lessons.filter(
      (lesson) => countUnattemptedExercises(lesson, studiedIds) > 0,
    );
    return {
      kind: 'practice',
      remainingCount: exerciseCount,
      remainingMinutes: estimateMinutes({ exerciseCount }),
      target: exerciseCount > 0 ? pendingLessons[0] : undefined,
      hasLaterTargets: pendingLessons.length > 1,
    };
  },
);

const selectRevisionTask = createSelector(
  [
    selectDailyPlan,
    selectSyllabusChapters,
    (state: RootState) => selectRecords(state, 'exerciseProgress'),
    selectTodayStartMs,
  ],
  (plan, locations, exerciseProgress, todayStartMs): PlanTask | null => {
    const location = locations.find(({ chapter }) => chapter.id === plan.revisionChapterId);
    if (!location) return null;
    const exerciseIds = new Set(listChapterExerciseIds(location));
    const answeredCount = exerciseProgress.filter(
      ({ id, lastAnsweredAt }) => lastAnsweredAt >= todayStartMs && exerciseIds.has(id),
    ).length;
    const setSize = Math.min(REVISION_SET_SIZE - plan.omittedExerciseCount, exerciseIds.size);
    const exerciseCount = Math.max(0, setSize - answeredCount);
    return {
      kind: 'revision',
      remainingCount: exerciseCount,
      remainingMinutes: estimateMinutes({ exerciseCount }),
      target: exerciseCount > 0 ? location.chapter : undefined,
      hasLaterTargets: false,
    };
  },
);

/** Returns the plan's tasks besides cards and missed exercises, finished ones included. */
export const selectPlanTasks = createSelector(
  [selectReadingTask, selectPracticeTask, selectRevisionTask],
  (...tasks) => tasks.filter((task) => task !== null),
);

export const selectPlannedReview: (state: RootState, todayStartMs: number) => ReviewPlan =
  createSelector([selectPackProgress, selectPlannedNewCardLimit], planReview);

/** Returns the repetition that remains of today's plan. */
export const selectPlannedRepetition = createSelector(
  [selectDueRepetition, selectDailyPlan],
  (dueRepetition, plan) => subtractRepetition(dueRepetition, plan.postponedRepetition),
);

/** Returns the repetition that is due but outside today's plan. */
export const selectBacklog = createSelector(
  [selectDueRepetition, selectPlannedRepetition],
  subtractRepetition,
);

/** Returns the due and new cards that remain of today's plan. */
export const selectPlannedCardCount: (state: RootState, todayStartMs: number) => number =
  createSelector(
    [selectPlannedRepetition, selectPlannedReview],
    ({ dueCardCount }, { newCount }) => dueCardCount + newCount,
  );

export const selectPlannedExamCardIds = createSelector(
  [selectExamCardIds, selectPlannedRepetition],
  (cardIds, { examCardCount }) => cardIds.slice(0, examCardCount),
);

export const selectPlannedMissedExercises = createSelector(
  [selectDueMissedExercises, selectPlannedRepetition],
  (exercises, { missedExerciseCount }) => exercises.slice(0, missedExerciseCount),
);

/** Returns the estimate for all that remains of today's plan. It is 0 only when nothing remains. */
export const selectRemainingMinutes = createSelector(
  [selectPlannedRepetition, selectPlannedReview, selectPlanTasks],
  (repetition, { newCount }, tasks) =>
    roundUpEstimate(
      estimateRepetitionMinutes(repetition) +
        estimateMinutes({ cardCount: newCount }) +
        sumBy(tasks, ({ remainingMinutes }) => remainingMinutes),
    ),
);
