import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { AccountContext, type AccountContextValue } from '@/hooks/account/useAccountContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { ServicesContext } from '@/hooks/useServices';

/** Offline, a request fails instead of pausing, so that its screen can offer a retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

export function SessionProviders({
  children,
  ...accountContext
}: AccountContextValue & { children: ReactNode }): ReactElement {
  const { services, store } = accountContext.session;
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setOnline(services.networkMonitor.isOnline());
    return services.networkMonitor.onChange((isOnline) => onlineManager.setOnline(isOnline));
  }, [services]);

  // Refetches stale queries on resume. react-query itself observes only a browser's visibility.
  useAppStateChange((isActive) => {
    if (isActive) focusManager.onFocus();
  });

  return (
    <AccountContext value={accountContext}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </AccountContext>
  );
}
