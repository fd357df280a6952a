import { createHash } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { EXCHANGE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import { BackendError } from '@/domain/backend/BackendError';
import { createTestServices } from '@/test/createTestServices';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { buildCallbackUrl, mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';

const BIOLOGY = [{ id: 'biology', syllabusVariants: [] }];
const HISTORY = [{ id: 'history', syllabusVariants: [] }];
const SIGN_IN_LABEL = 'Intră în cont sau fă-ți unul';
const GUEST_TITLE = 'Înveți fără cont';

async function renderGuestProfile(services = createTestServices()) {
  jest.mocked(Linking.addEventListener).mockClear();
  await renderApp({ services, subjects: BIOLOGY, path: 'profile' });
  return { services, openBrowser: mockSignInPage(services) };
}

/** Returns a device without data, whose account has History on the server. */
async function createDeviceWithRemoteHistory() {
  const services = await renderApp({ account: TEST_ACCOUNT, subjects: HISTORY, path: 'profile' });
  await screen.findByText('Sincronizat');
  screen.unmount();
  services.keyValueStore.values.clear();
  services.auth.setUserId(null);
  return services;
}

async function deliverLink(url) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
}

function findSubjectsRow() {
  return screen.findByRole('button', { name: /Materiile mele/ });
}

describe('sign-in', () => {
  it('returns to the screen that started it', async () => {
    await renderGuestProfile();

    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('sends the page only the SHA-256 challenge of the code verifier', async () => {
    const { services, openBrowser } = await renderGuestProfile();

    await pressButton(SIGN_IN_LABEL);

    const { codeVerifier } = services.functionsClient.calls[0].input;
    const [pageUrl] = openBrowser.mock.lastCall;
    expect(pageUrl).toContain(
      `codeChallenge=${createHash('sha256').update(codeVerifier).digest('base64url')}&`,
    );
    expect(pageUrl).not.toContain(codeVerifier);
  });

  it('merges the guest’s subjects with the account’s', async () => {
    await renderGuestProfile(await createDeviceWithRemoteHistory());

    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText(/Biologie.*Istorie/)).toBeOnTheScreen();
  });

  it('finishes when the callback launches an app that was killed', async () => {
    const { services, openBrowser } = await renderGuestProfile();
    openBrowser.mockReturnValue(new Promise(() => {}));
    await pressButton(SIGN_IN_LABEL);
    const callbackUrl = buildCallbackUrl(openBrowser.mock.lastCall[0]);

    await restartApp(services, callbackUrl.replace('sporlabac://', ''));

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('finishes when the callback link arrives after the browser reported a dismissal', async () => {
    const { openBrowser } = await renderGuestProfile();
    openBrowser.mockResolvedValue({ type: 'dismiss' });
    await pressButton(SIGN_IN_LABEL);

    await deliverLink(buildCallbackUrl(openBrowser.mock.lastCall[0]));

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('exchanges a callback that is delivered twice only once', async () => {
    const { services, openBrowser } = await renderGuestProfile();
    await pressButton(SIGN_IN_LABEL);

    await deliverLink(buildCallbackUrl(openBrowser.mock.lastCall[0]));

    const exchanges = services.functionsClient.calls.filter(
      ({ name }) => name === EXCHANGE_SIGN_IN_CODE.name,
    );
    expect(exchanges).toHaveLength(1);
  });

  it('refuses a callback with another state', async () => {
    const { services, openBrowser } = await renderGuestProfile();
    openBrowser.mockImplementation(async (pageUrl) => ({
      type: 'success',
      url: `${buildCallbackUrl(pageUrl)}0`,
    }));

    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText('Conectarea a fost refuzată')).toBeOnTheScreen();
    expect(services.functionsClient.calls).toEqual([]);
  });

  it('ignores a callback that no sign-in asked for', async () => {
    const { services } = await renderGuestProfile();

    await deliverLink(`sporlabac://sign-in-callback?code=${'c'.repeat(43)}&state=unknown`);

    expect(services.functionsClient.calls).toEqual([]);
  });

  it('lasts through a restart without a connection', async () => {
    const { services } = await renderGuestProfile();
    await pressButton(SIGN_IN_LABEL);
    await act(async () => services.networkMonitor.setIsOnline(false));

    await restartApp(services, 'profile');

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('opens the account at start without waiting for Firebase', async () => {
    const services = createTestServices();
    jest.spyOn(services.auth, 'getUserId').mockReturnValue(new Promise(() => {}));
    jest.spyOn(services.auth, 'onUserChange').mockReturnValue(() => {});

    await renderApp({ services, account: TEST_ACCOUNT, subjects: BIOLOGY, path: 'profile' });

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });
});

describe.each([
  {
    outcome: 'cancelled',
    title: 'Nu ai intrat în cont',
    failOnce: ({ openBrowser }) => openBrowser.mockResolvedValueOnce({ type: 'cancel' }),
  },
  {
    outcome: 'refused',
    title: 'Conectarea a fost refuzată',
    failOnce: ({ services }) =>
      jest
        .spyOn(services.functionsClient, 'callFunction')
        .mockRejectedValueOnce(new BackendError('refused')),
  },
  {
    outcome: 'unreachable',
    title: 'Nu ne putem conecta',
    failOnce: ({ services }) =>
      jest
        .spyOn(services.auth, 'getSignInPageUrl')
        .mockRejectedValueOnce(new BackendError('offline')),
  },
])('a sign-in that is $outcome', ({ title, failOnce }) => {
  async function failSignIn() {
    failOnce(await renderGuestProfile());
    await pressButton(SIGN_IN_LABEL);
    await screen.findByText(title);
  }

  it('leaves a guest', async () => {
    await failSignIn();

    await pressButton('Nu acum');

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  it('succeeds on a retry', async () => {
    await failSignIn();

    await pressButton('Reîncearcă');

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });
});

describe('sign-in from onboarding', () => {
  async function renderOnboarding() {
    const services = await renderApp({ services: await createDeviceWithRemoteHistory() });
    mockSignInPage(services);
    return services;
  }

  it('opens Home with the account’s subjects', async () => {
    await renderOnboarding();

    await pressButton('Am deja cont');

    expect(await screen.findByText('Spor la învățat!')).toBeOnTheScreen();
  });

  it('keeps the account’s subjects when others are chosen before the first sync', async () => {
    const services = await renderOnboarding();
    const readSpy = jest
      .spyOn(services.remoteStore, 'getDocument')
      .mockRejectedValue(new BackendError('offline'));
    await pressButton('Am deja cont');
    await pressControl('checkbox', 'Logică');
    await pressButton('Începe să înveți');

    readSpy.mockRestore();
    await restartApp(services, 'profile');

    expect(await screen.findByText(/Istorie.*Logică/)).toBeOnTheScreen();
  });
});

describe('an expired sign-in', () => {
  /** The account's Biology has never reached the server. */
  async function renderExpiredProfile() {
    const services = createTestServices();
    services.networkMonitor.setIsOnline(false);
    await renderApp({ services, account: TEST_ACCOUNT, subjects: BIOLOGY, path: 'profile' });
    await act(async () => {
      services.auth.setUserId(null);
      services.networkMonitor.setIsOnline(true);
    });
    return services;
  }

  it('asks the student to sign in again', async () => {
    await renderExpiredProfile();

    expect(
      await screen.findByText('Conectarea a expirat. Datele tale sunt păstrate.'),
    ).toBeOnTheScreen();
  });

  it('keeps the data open', async () => {
    await renderExpiredProfile();

    expect(await findSubjectsRow()).toHaveTextContent(/Biologie/);
  });

  it('uploads the waiting changes when the same account signs in', async () => {
    const services = await renderExpiredProfile();
    mockSignInPage(services);

    await pressButton('Intră din nou în cont');
    await screen.findByText('Sincronizat');

    expect([...services.remoteStore.documentsByPath.keys()]).toContain(
      'users/ana/chosenSubjects/biology',
    );
  });

  it('gives none of the data to a different account', async () => {
    const services = await renderExpiredProfile();
    mockSignInPage(services, { uid: 'dan', email: 'dan@example.com' });

    await pressButton('Intră din nou în cont');

    expect(await screen.findByText(/Contul nu are încă materii/)).toBeOnTheScreen();
    expect(services.remoteStore.documentsByPath.size).toBe(0);
  });
});
