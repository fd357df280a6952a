import { createSelector } from '@reduxjs/toolkit';

import { calculatePackProgress, type PackProgress } from '@/domain/flashcards/packProgress';
import { planReview } from '@/domain/flashcards/reviewPlan';
import type { CardSchedule } from '@/domain/records/cardScheduleSchema';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { RootState } from '@/store/createAppStore';
import { selectProfile } from '@/store/profile/profile';
import { selectTodayStartMs } from '@/store/progress/examPapers';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByCardId } from '@/store/subjects/syllabus';

import { selectPacks } from './packs';
import { selectActiveSchedules } from './schedules';

// These selectors scan every schedule. Subscribe to them with `useFocusedSelector` only.

const selectSchedulesByPackId = createSelector(
  [selectActiveSchedules, selectSyllabusLessonsByCardId],
  (schedules, lessonsByCardId) => {
    const schedulesByPackId = new Map<string, CardSchedule[]>();
    for (const schedule of schedules) {
      // A content update can move a card to another chapter, and `schedule.packId` is immutable.
      const packId = lessonsByCardId.get(schedule.id)?.chapter.id ?? schedule.packId;
      const packSchedules = schedulesByPackId.get(packId);
      if (packSchedules) packSchedules.push(schedule);
      else schedulesByPackId.set(packId, [schedule]);
    }
    return schedulesByPackId;
  },
);

export const selectPackProgress = createSelector(
  [
    selectPacks,
    selectSchedulesByPackId,
    (state: RootState) => selectRecords(state, 'openedPacks'),
    selectTodayStartMs,
  ],
  (packs, schedulesByPackId, openedPacks, todayStartMs): PackProgress[] => {
    const openedIds = new Set(openedPacks.map(({ id }) => id));
    return packs.map((pack) => {
      const schedules = schedulesByPackId.get(pack.id) ?? [];
      const isOpened = pack.source !== 'bundled' || openedIds.has(pack.id);
      return calculatePackProgress({ pack, isOpened, schedules }, todayStartMs);
    });
  },
);

/** Returns the number of cards that were first reviewed today, in any pack. */
export const selectIntroducedCount = createSelector(
  [(state: RootState) => selectRecords(state, 'cardSchedules'), selectTodayStartMs],
  (schedules, todayStartMs) => {
    const tomorrowStartMs = getLocalDayStart(todayStartMs, 1);
    return schedules.filter(
      ({ firstReviewedAt }) => firstReviewedAt >= todayStartMs && firstReviewedAt < tomorrowStartMs,
    ).length;
  },
);

export function selectNewCardLimit(state: RootState, todayStartMs: number): number {
  const { newCardsPerDay } = selectProfile(state);
  return Math.max(0, newCardsPerDay - selectIntroducedCount(state, todayStartMs));
}

/** Returns today's review across all packs. */
export const selectDailyReviewPlan = createSelector(
  [selectPackProgress, selectNewCardLimit],
  planReview,
);
