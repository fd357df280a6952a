import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { BackendError } from '@/domain/backend/BackendError';
import type { TestServices } from '@/test/createTestServices';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';

const PROFILE_PATH = 'users/ana/profile/profile';

let services: TestServices;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const subjects = [{ id: 'biology' as const, syllabusVariants: [] }];
  services = await renderApp({ subjects, account: TEST_ACCOUNT, path: 'profile' });
  await screen.findByText('Sincronizat');
});

function changeTheme() {
  return pressControl('radio', 'Închisă');
}

function emitAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(status)));
}

it('counts a change that is waiting', async () => {
  await changeTheme();

  expect(screen.getByText('1 modificare în așteptare')).toBeOnTheScreen();
});

it('uploads a change after 15 s', async () => {
  await changeTheme();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Sincronizat')).toBeOnTheScreen();
});

it.each(['background', 'active'] as const)('syncs when the app becomes %s', async (status) => {
  await changeTheme();

  await emitAppState(status);

  expect(services.remoteStore.documentsByPath.get(PROFILE_PATH)).toMatchObject({
    themePreference: 'dark',
  });
});

it('syncs on reconnect', async () => {
  await act(async () => services.networkMonitor.setIsOnline(false));
  await changeTheme();
  await pressButton('Sincronizează acum');
  expect(screen.getByText('Fără conexiune')).toBeOnTheScreen();

  await act(async () => services.networkMonitor.setIsOnline(true));

  expect(screen.getByText('Sincronizat')).toBeOnTheScreen();
});

it('retries a failed sync on request', async () => {
  jest.spyOn(services.remoteStore, 'getDocument').mockRejectedValueOnce(new BackendError('failed'));
  await pressButton('Sincronizează acum');
  expect(screen.getByText('Sincronizarea nu a reușit')).toBeOnTheScreen();

  await pressButton('Sincronizează acum');

  expect(screen.getByText('Sincronizat')).toBeOnTheScreen();
});

it('uploads the waiting change after the student signs in again', async () => {
  mockSignInPage(services);
  await changeTheme();
  await act(async () => services.auth.setUserId(null));

  await pressButton('Intră din nou în cont');

  await screen.findByText('Sincronizat');
  expect(services.remoteStore.documentsByPath.get(PROFILE_PATH)).toMatchObject({
    themePreference: 'dark',
  });
});
