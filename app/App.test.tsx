import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/createTestServices';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';

const SUBJECTS = [{ id: 'biology', syllabusVariants: [] }];
const SAVE_FAILURE_TITLE = 'Ultimele modificări nu sunt salvate';

describe('a render error', () => {
  async function renderCrashedApp() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp({ subjects: SUBJECTS, services: createTestServices() });
    const clockSpy = jest.spyOn(services.clock, 'getNowMs').mockImplementation(() => {
      throw new Error('getNowMs failed');
    });
    await screen.findByText('Ceva nu a mers');
    clockSpy.mockRestore();
    return services;
  }

  it('is reported', async () => {
    const { crashReporter } = await renderCrashedApp();

    expect(crashReporter.reports[0].error.message).toBe('getNowMs failed');
  });

  it('shows a retry that returns to the app', async () => {
    await renderCrashedApp();

    await pressButton('Încearcă din nou');

    expect(await screen.findByText('Spor la învățat!')).toBeOnTheScreen();
  });
});

describe('full storage', () => {
  async function changeThemeOnFullStorage() {
    const { keyValueStore } = await renderApp({ subjects: SUBJECTS, path: 'profile' });
    keyValueStore.capacityBytes = 0;
    await pressControl('radio', 'Închisă');
    return keyValueStore;
  }

  it('shows that the change is not saved', async () => {
    await changeThemeOnFullStorage();

    expect(await screen.findByText(SAVE_FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('removes the alert when a retry succeeds', async () => {
    const keyValueStore = await changeThemeOnFullStorage();
    await screen.findByText(SAVE_FAILURE_TITLE);

    keyValueStore.capacityBytes = Infinity;

    await waitFor(() => expect(screen.queryByText(SAVE_FAILURE_TITLE)).not.toBeOnTheScreen());
  });
});

it('opens the stored data on a retry after a failed read', async () => {
  const services = await renderApp({ subjects: SUBJECTS });
  const { keyValueStore } = services;
  keyValueStore.unreadableKeys.add(keyValueStore.findKeys('chosenSubjects')[0]);
  await restartApp(services);

  keyValueStore.unreadableKeys.clear();
  await pressButton('Încearcă din nou');

  expect(await screen.findByText('Spor la învățat!')).toBeOnTheScreen();
});
