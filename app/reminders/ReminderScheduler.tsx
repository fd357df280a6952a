import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ReminderSettings } from '@/domain/reminders/reminderSettings';
import { usePushPermission } from '@/hooks/reminders/usePushPermission';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProfile } from '@/store/profile/profile';
import {
  scheduleReminders,
  selectAvailableReminderTypes,
} from '@/store/reminders/scheduleReminders';

/** Keeps the device's pending notifications current. Mount it once the study data has loaded. */
export function ReminderScheduler(): null {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { data: settings } = useReminderSettings();
  const { permission } = usePushPermission();
  const language = useAppSelector((state) => selectProfile(state).language);
  const availableTypes = useAppSelector(selectAvailableReminderTypes);

  const { mutate: applySettings } = useMutation({
    // Mutations with one scope run in order, so an older run cannot overwrite a newer one.
    scope: { id: 'scheduleReminders' },
    mutationFn: (newSettings: ReminderSettings) => dispatch(scheduleReminders(newSettings)),
    onError: (error) => crashReporter.reportError(error, { operation: 'scheduleReminders' }),
  });

  useEffect(() => {
    if (settings) applySettings(settings);
  }, [applySettings, settings, permission, language, availableTypes]);

  // Leaving the app applies the session's reviews, and returning applies a new time zone.
  useAppStateChange(() => {
    if (settings) applySettings(settings);
  });

  return null;
}
