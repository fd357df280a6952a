import { act, screen } from '@testing-library/react-native';

import { DELETE_ACCOUNT } from '@/domain/account/accountContracts';
import { BackendError } from '@/domain/backend/BackendError';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';
import { buildCallbackUrl, mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';

const SUBJECTS = [{ id: 'history', syllabusVariants: [] }];
const CONFIRMATION_TITLE = 'Ștergi contul definitiv?';

function renderScreen() {
  return renderApp({ account: TEST_ACCOUNT, subjects: SUBJECTS, path: 'delete-account' });
}

async function confirmDeletion() {
  await pressButton('Șterge contul meu');
  await pressButton('Da, șterge');
}

it('clears the local data once the server has recorded the deletion', async () => {
  const { functionsClient, keyValueStore } = await renderScreen();
  functionsClient.setHandler(DELETE_ACCOUNT, () => ({}));

  await confirmDeletion();

  await screen.findByText('Contul tău a fost șters.');
  expect(keyValueStore.findKeys('ana/')).toEqual([]);
});

it('opens onboarding after the deletion', async () => {
  const { functionsClient } = await renderScreen();
  functionsClient.setHandler(DELETE_ACCOUNT, () => ({}));

  await confirmDeletion();

  expect(await screen.findByText('Am deja cont')).toBeOnTheScreen();
});

it('clears the local data when an earlier request already deleted the account', async () => {
  const { functionsClient } = await renderScreen();
  functionsClient.setHandler(DELETE_ACCOUNT, () => {
    throw new BackendError('unauthenticated', { refusalCode: 'accountDeleted' });
  });

  await confirmDeletion();

  expect(await screen.findByText('Contul tău a fost șters.')).toBeOnTheScreen();
});

it('keeps the data when the server is unreachable', async () => {
  const { keyValueStore, networkMonitor } = await renderScreen();
  await act(async () => networkMonitor.setIsOnline(false));

  await confirmDeletion();

  await screen.findByText(/Ai nevoie de internet ca să ștergi contul/);
  expect(keyValueStore.findKeys('ana/records/chosenSubjects')).toHaveLength(1);
});

it('asks a guest to sign in', async () => {
  await renderApp({ path: 'delete-account' });

  expect(await screen.findByText('Ca să ștergi un cont, intră mai întâi în el.')).toBeOnTheScreen();
});

describe('after an expired sign-in', () => {
  async function renderExpiredScreen() {
    const services = await renderScreen();
    await screen.findByText('Ștergerea este definitivă');
    await act(async () => services.auth.setUserId(null));
    return { services, openBrowser: mockSignInPage(services) };
  }

  it('continues to the confirmation after a new sign-in', async () => {
    await renderExpiredScreen();

    await pressButton('Șterge contul meu');

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  it('continues also when the app was killed during the sign-in', async () => {
    const { services, openBrowser } = await renderExpiredScreen();
    openBrowser.mockReturnValue(new Promise(() => {}));
    await pressButton('Șterge contul meu');
    const callbackUrl = buildCallbackUrl(openBrowser.mock.lastCall[0]);

    await restartApp(services, callbackUrl.replace('sporlabac://', ''));

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });
});
