import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import { devicePushNotifications } from './devicePushNotifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getDevicePushTokenAsync: jest.fn(() => Promise.reject(new Error('Unavailable in Expo Go'))),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
}));

const mockNotifications = jest.mocked(Notifications);

function scheduleDueCards(trigger) {
  const reminder = { type: 'dueCards', title: 'Titlu', body: 'Text', triggers: [trigger] };
  return devicePushNotifications.scheduleReminder(reminder);
}

function mockLaunchResponse(data) {
  const response = { notification: { request: { content: { data } } } };
  mockNotifications.getLastNotificationResponse.mockReturnValue(response);
  mockNotifications.clearLastNotificationResponse.mockImplementation(() => {
    mockNotifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

beforeEach(() => jest.clearAllMocks());

it('resolves to no token in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  expect(await devicePushNotifications.getToken()).toBeNull();
});

it.each([
  [
    { repeat: 'daily', hour: 6 },
    { type: 'daily', hour: 6, minute: 0 },
  ],
  [
    { repeat: 'weekly', weekday: 2, hour: 16 },
    { type: 'weekly', weekday: 2, hour: 16, minute: 0 },
  ],
  [
    { repeat: 'never', triggerAt: 1000 },
    { type: 'date', date: 1000 },
  ],
])('converts the trigger %j', async (trigger, expectedTrigger) => {
  await scheduleDueCards(trigger);

  const [request] = mockNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ ...expectedTrigger, channelId: 'reminders' });
});

it('cancels only the surplus notifications of a rescheduled type', async () => {
  mockNotifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    ['dueCards-0', 'dueCards-1', 'dailyTest-0'].map((identifier) => ({ identifier })),
  );

  await scheduleDueCards({ repeat: 'never', triggerAt: 1000 });

  expect(mockNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['dueCards-1']]);
});

it('delivers the tap that started the app once', () => {
  const listener = jest.fn();
  mockLaunchResponse({ type: 'dailyTest' });

  devicePushNotifications.onMessage(listener);
  devicePushNotifications.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'dailyTest' }]]);
});

it('ignores a tap with an unknown type', () => {
  const listener = jest.fn();
  mockLaunchResponse({ type: 'unknown' });

  devicePushNotifications.onMessage(listener);

  expect(listener).not.toHaveBeenCalled();
});
