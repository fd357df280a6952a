import type { PushNotifications } from './pushNotifications';

/** A browser has no API that schedules a notification for a time when the page is closed. */
export const devicePushNotifications: PushNotifications = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  getToken: async () => null,
  onMessage: () => () => undefined,
  scheduleReminder: () => Promise.reject(new Error('scheduleReminder is unsupported on the web')),
  cancelReminder: async () => undefined,
};
