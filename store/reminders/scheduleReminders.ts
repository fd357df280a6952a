import { createSelector } from '@reduxjs/toolkit';

import {
  REMINDER_TYPES,
  type ReminderSettings,
  type ReminderType,
} from '@/domain/reminders/reminderSettings';
import {
  COMPETITION_TRIGGER,
  createDueCardTriggers,
  DAILY_TEST_TRIGGER,
  type ReminderTrigger,
} from '@/domain/reminders/reminderTriggers';
import { i18n } from '@/locales/i18n';
import type { AppThunk } from '@/store/createAppStore';
import { selectActiveSchedules } from '@/store/flashcards/schedules';
import { selectProfile } from '@/store/profile/profile';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

/** The daily test exists only for a student who chose Geography. */
export const selectAvailableReminderTypes = createSelector([selectChosenSubjects], (subjects) => {
  const hasGeography = subjects.some(({ id }) => id === 'geography');
  return REMINDER_TYPES.filter((type) => type !== 'dailyTest' || hasGeography);
});

/** Makes the pending notifications match `settings`, the cards, the language and the time zone. */
export function scheduleReminders(settings: ReminderSettings): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { pushNotifications, clock }) => {
    const isPermitted = (await pushNotifications.getPermission()) === 'granted';
    const state = getState();
    const t = i18n.getFixedT(selectProfile(state).language, 'reminders');

    function createTriggers(type: ReminderType): ReminderTrigger[] {
      if (type === 'dailyTest') return [DAILY_TEST_TRIGGER];
      if (type === 'competition') return [COMPETITION_TRIGGER];
      const schedules = selectActiveSchedules(state);
      return createDueCardTriggers(schedules, settings.dueCardsHour, clock.getNowMs());
    }

    function updateReminder(type: ReminderType): Promise<void> {
      const isAvailable = selectAvailableReminderTypes(state).includes(type);
      const triggers = isPermitted && isAvailable && settings[type] ? createTriggers(type) : [];
      if (triggers.length === 0) return pushNotifications.cancelReminder(type);
      const title = t(`notifications.${type}.title`);
      const body = t(`notifications.${type}.body`);
      return pushNotifications.scheduleReminder({ type, title, body, triggers });
    }

    await Promise.all(REMINDER_TYPES.map(updateReminder));
  };
}
