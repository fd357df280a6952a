import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { startTestStore } from '@/test/startTestStore';

import { selectProfile, updateProfile } from './profile';

it('returns the default settings when no profile is saved', async () => {
  const store = await startTestStore();

  expect(selectProfile(store.getState())).toEqual({
    language: 'ro',
    themePreference: 'system',
    newCardsPerDay: 20,
  });
});

it('changes only the given settings', async () => {
  const services = createTestServices();
  const store = await startTestStore(services);
  store.dispatch(updateProfile({ language: 'en' }));
  services.clock.setNowMs(TEST_NOW_MS + 60_000);

  store.dispatch(updateProfile({ themePreference: 'dark' }));

  expect(selectProfile(store.getState())).toMatchObject({
    createdAt: TEST_NOW_MS,
    language: 'en',
    themePreference: 'dark',
  });
});
