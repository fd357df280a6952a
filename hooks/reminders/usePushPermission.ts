import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import type { PushPermission } from '@/services/pushNotifications/pushNotifications';

const QUERY_KEY = ['pushPermission'];

type PushPermissionState = {
  /** Undefined until it is read. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<PushPermission>;
};

export function usePushPermission(): PushPermissionState {
  const { pushNotifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushNotifications.getPermission(),
  });

  // The student may have changed it in the system's settings.
  useAppStateChange((isActive) => {
    if (isActive) void refetch();
  });

  async function requestPermission(): Promise<PushPermission> {
    const result = await pushNotifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
