import { z } from 'zod';

export const REMINDER_TYPES = ['dueCards', 'dailyTest', 'competition'] as const;

export const reminderTypeSchema = z.enum(REMINDER_TYPES);

/** The field named after a `ReminderType` is true while that reminder is on. */
export const reminderSettingsSchema = z.object({
  dueCards: z.boolean(),
  dailyTest: z.boolean(),
  competition: z.boolean(),
  dueCardsHour: z.int().min(0).max(23),
});

export type ReminderType = z.infer<typeof reminderTypeSchema>;
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  dueCards: false,
  dailyTest: false,
  competition: false,
  dueCardsHour: 19,
};
