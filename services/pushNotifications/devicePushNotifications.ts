import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { type ReminderType, reminderTypeSchema } from '@/domain/reminders/reminderSettings';
import type { ReminderTrigger } from '@/domain/reminders/reminderTriggers';
import { i18n } from '@/locales/i18n';

import type { PushNotifications } from './pushNotifications';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel, or renames it in the current language. */
async function saveChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('title', { ns: 'reminders' }),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertTrigger(
  trigger: ReminderTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.repeat) {
    case 'daily':
      return { type: DAILY, hour: trigger.hour, minute: 0 };
    case 'weekly':
      return { type: WEEKLY, weekday: trigger.weekday, hour: trigger.hour, minute: 0 };
    case 'never':
      return { type: DATE, date: trigger.triggerAt };
  }
}

async function cancelNotifications(type: ReminderType, keptIds: string[] = []): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const obsoleteIds = requests
    .map(({ identifier }) => identifier)
    .filter((id) => id.startsWith(`${type}-`) && !keptIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

/** Sets no notification handler, so a reminder is not shown while the app is in the foreground. */
export const devicePushNotifications: PushNotifications = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await saveChannel();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).status;
  },

  async getToken() {
    // getDevicePushTokenAsync throws in Expo Go on Android.
    if (isRunningInExpoGo()) return null;
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  onMessage(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber, as after a sign-in, would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const type = reminderTypeSchema.safeParse(notification.request.content.data?.type).data;
      if (type) listener({ type });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async scheduleReminder({ type, title, body, triggers }) {
    await saveChannel();
    // A repeated identifier replaces its request, so an interruption never leaves none pending.
    const scheduledIds = await Promise.all(
      triggers.map((trigger, index) =>
        Notifications.scheduleNotificationAsync({
          identifier: `${type}-${index}`,
          content: { title, body, sound: true, data: { type } },
          trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
        }),
      ),
    );
    await cancelNotifications(type, scheduledIds);
  },

  cancelReminder: (type) => cancelNotifications(type),
};
