import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { z } from 'zod';

import { createAppStore } from '@/store/createAppStore';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { usePersistedQuery } from './usePersistedQuery';

let services: TestServices;

/** Runs the query as a newly started app would, and resolves to its settled result. */
async function runQuery(ownerId = 'ana') {
  const store = createAppStore(services, ownerId);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(
    () =>
      usePersistedQuery({
        queryKey: ['paper'],
        schema: z.object({ title: z.string() }),
        queryFn: () => services.remoteStore.getDocument('simulations/m1'),
      }),
    {
      wrapper: ({ children }) => (
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </Provider>
      ),
    },
  );
  await waitFor(() =>
    expect(result.current).toMatchObject({ isLoading: false, isFetching: false }),
  );
  return result.current;
}

beforeEach(async () => {
  services = createTestServices();
  services.remoteStore.documentsByPath.set('simulations/m1', { title: 'First' });
  await runQuery();
});

it('returns the stored result offline after a restart', async () => {
  services.networkMonitor.setIsOnline(false);

  expect(await runQuery()).toMatchObject({
    data: { title: 'First' },
    error: { reason: 'offline' },
  });
});

it("prefers the server's result to the stored one", async () => {
  services.remoteStore.documentsByPath.set('simulations/m1', { title: 'Second' });

  expect((await runQuery()).data).toEqual({ title: 'Second' });
});

it("does not return another owner's stored result", async () => {
  services.networkMonitor.setIsOnline(false);

  expect((await runQuery('dan')).data).toBeUndefined();
});

it('returns the result when storing it fails', async () => {
  services.keyValueStore.capacityBytes = 0;

  expect((await runQuery('dan')).data).toEqual({ title: 'First' });
});
