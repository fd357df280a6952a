import type { ReminderType } from '@/domain/reminders/reminderSettings';
import type { ReminderTrigger } from '@/domain/reminders/reminderTriggers';

/** `unsupported` means that the platform cannot schedule a notification. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export type Reminder = {
  type: ReminderType;
  title: string;
  body: string;
  triggers: readonly ReminderTrigger[];
};

export type PushMessage = { type: ReminderType };

export type PushNotifications = {
  /** Never shows a prompt. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the APNs or FCM token, or to null where the runtime has none. */
  getToken(): Promise<string | null>;
  /**
   * Calls `listener` once for each notification that the student taps, including the one that
   * started the app. Returns a function that unsubscribes.
   */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Replaces the pending notifications of `reminder.type` with one for each trigger. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(type: ReminderType): Promise<void>;
};
