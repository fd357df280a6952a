import type { ReminderType } from '@/domain/reminders/reminderSettings';
import type {
  PushMessage,
  PushNotifications,
  PushPermission,
  Reminder,
} from '@/services/pushNotifications/pushNotifications';
import { ObservableState } from '@/store/ObservableState';

/** Keeps reminders in memory and shows none. `emitMessage` stands for a tap on one. */
export class FakePush implements PushNotifications {
  readonly permission = new ObservableState<PushPermission>('undetermined');
  readonly remindersByType = new Map<ReminderType, Reminder>();
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private launchMessage: PushMessage | undefined;

  async getPermission(): Promise<PushPermission> {
    return this.permission.getValue();
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission.getValue() === 'undetermined') this.permission.setValue('granted');
    return this.permission.getValue();
  }

  async getToken(): Promise<string> {
    return 'fake-push-token';
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    if (this.launchMessage) listener(this.launchMessage);
    this.launchMessage = undefined;
    return () => void this.listeners.delete(listener);
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.remindersByType.set(reminder.type, reminder);
  }

  async cancelReminder(type: ReminderType): Promise<void> {
    this.remindersByType.delete(type);
  }

  /** Without a listener, keeps `message` for the first one, as a cold start does. */
  emitMessage(message: PushMessage): void {
    if (this.listeners.size === 0) this.launchMessage = message;
    this.listeners.forEach((listener) => listener(message));
  }
}

export const fakePush = new FakePush();
