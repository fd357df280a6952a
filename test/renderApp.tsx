import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import type { Account } from '@/domain/account/accountSchema';
import { saveStoredOwner } from '@/store/account/storedOwner';
import type { AppDispatch } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';

import { createTestServices, type TestServices } from './createTestServices';
import { startTestStore } from './startTestStore';

type RenderOptions = {
  /** Chosen before the app starts. Without any, the app opens on onboarding. */
  subjects?: Parameters<typeof saveSubjectChoices>[0];
  /** Stores further records before the app starts. */
  seedStore?: (dispatch: AppDispatch) => unknown;
  /** The deep link that starts the app, such as `lesson/bio-cell`. */
  path?: string;
  /** Signed in before the app starts. `subjects` and `seedStore` then belong to this account. */
  account?: Account;
  services?: TestServices;
};

/** Lets pending promises, such as storage writes and lazy imports, finish. */
export async function flushPromises() {
  await act(async () => {});
}

/** Starts the whole app on test services, and returns those services. */
export async function renderApp({
  subjects,
  seedStore,
  path = '',
  account,
  services = createTestServices(),
}: RenderOptions = {}) {
  if (account) {
    services.auth.setUserId(account.uid);
    await saveStoredOwner(services.keyValueStore, { account });
  }
  if (subjects || seedStore) {
    const { dispatch } = await startTestStore(services, account?.uid);
    if (subjects) dispatch(saveSubjectChoices(subjects));
    await seedStore?.(dispatch);
    await dispatch(flushWrites());
  }

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`sporlabac://${path}`);
  render(<App services={services} />);
  await flushPromises();
  return services;
}

/** Ends the app and starts it again on the same storage. */
export async function restartApp(services: TestServices, path?: string) {
  await flushPromises();
  screen.unmount();
  await renderApp({ services, path });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
