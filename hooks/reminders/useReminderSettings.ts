import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ReminderSettings } from '@/domain/reminders/reminderSettings';
import { useServices } from '@/hooks/useServices';
import { loadReminderSettings, updateReminderSettings } from '@/store/reminders/storedSettings';

const QUERY_KEY = ['reminderSettings'];

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  const { keyValueStore } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadReminderSettings(keyValueStore),
    staleTime: Infinity,
    retry: false,
  });
}

/** The returned function rejects when the settings cannot be stored. Calls run in order. */
export function useReminderSettingsUpdate(): (
  changes: Partial<ReminderSettings>,
) => Promise<ReminderSettings> {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'reminderSettings' },
    mutationFn: (changes: Partial<ReminderSettings>) =>
      updateReminderSettings(keyValueStore, changes),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
  }).mutateAsync;
}
