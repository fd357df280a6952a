import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { createTestServices } from '@/test/createTestServices';

import { useSubjectContent, useSubjectContents } from './useSubjectContent';

function renderQueryHook(useHook) {
  const client = new QueryClient();
  const services = createTestServices();
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
}

describe('while offline', () => {
  beforeAll(() => onlineManager.setOnline(false));

  it('useSubjectContent loads a bundled subject', async () => {
    const expectedContent = await loadSubjectContent('biology');

    const { result } = renderQueryHook(() => useSubjectContent('biology').data);

    await waitFor(() => expect(result.current).toBe(expectedContent));
  });

  it('useSubjectContents returns a result per subject, in order', async () => {
    const { result } = renderQueryHook(() =>
      useSubjectContents(['philosophy', 'biology']).map((query) => query.status),
    );

    await waitFor(() => expect(result.current).toEqual(['error', 'success']));
  });
});
