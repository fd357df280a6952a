import { createSelector } from '@reduxjs/toolkit';

import { calculatePackProgress, type PackProgress } from '@/domain/flashcards/packProgress';
import { planReview } from '@/domain/flashcards/reviewPlan';
import type { CardSchedule } from '@/domain/records/cardScheduleSchema';
import { getLocalDayStart } from '@/domain/time/localDays';
import type { RootState } from '@/store/createAppStore';
import { selectProfile } from '@/store/profile/profile';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusLessonsByCardId } from '@/store/subjects/syllabus';

import { selectPacks } from './packs';
import { selectActiveSchedules } from './schedules';

// These selectors scan every schedule. Subscribe to them with `useFocusedSelector` only.

const selectTodayStartMs = (_state: RootState, todayStartMs: number): number => todayStartMs;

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

/** Returns `newCardsPerDay` minus the cards that were first reviewed today, in any pack. */
export const selectNewCardLimit = createSelector(
  [
    (state: RootState) => selectProfile(state).newCardsPerDay,
    (state: RootState) => selectRecords(state, 'cardSchedules'),
    selectTodayStartMs,
  ],
  (newCardsPerDay, schedules, todayStartMs) => {
    const tomorrowStartMs = getLocalDayStart(todayStartMs, 1);
    const introducedCount = schedules.filter(
      ({ firstReviewedAt }) => firstReviewedAt >= todayStartMs && firstReviewedAt < tomorrowStartMs,
    ).length;
    return Math.max(0, newCardsPerDay - introducedCount);
  },
);

/** Returns today's review across all packs. */
export const selectDailyReviewPlan = createSelector(
  [selectPackProgress, selectNewCardLimit],
  planReview,
);
