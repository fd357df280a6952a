import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ReminderType } from '@/domain/reminders/reminderSettings';
import { useServices } from '@/hooks/useServices';

const ROUTE_NAMES = {
  dueCards: 'Review',
  dailyTest: 'DailyTest',
  competition: 'Competition',
} as const satisfies Record<ReminderType, keyof ReactNavigation.RootParamList>;

/** Opens the screen of each tapped reminder. Call it in one screen that is always mounted. */
export function useReminderNavigation(): void {
  const { pushNotifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => pushNotifications.onMessage(({ type }) => navigation.navigate(ROUTE_NAMES[type])),
    [navigation, pushNotifications],
  );
}
