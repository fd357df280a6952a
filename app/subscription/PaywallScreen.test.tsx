import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeReceipt } from '@/dev/fakeReceipt';
import { BackendError } from '@/domain/backend/BackendError';
import { OTHER_ACCOUNT_CODE, VERIFY_PURCHASE } from '@/domain/subscription/subscriptionContracts';
import { createTestServices, TEST_NOW_MS, type TestServices } from '@/test/createTestServices';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';
import { mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';
import { buyPremium, mockSubscription } from '@/test/subscriptionActions';

const SUCCESS_TITLE = 'Ai Premium. Spor la scris!';
const UNVERIFIED_TITLE = 'Plata ta este în siguranță';

function openPaywall(services = mockSubscription('free'), { isGuest = false } = {}) {
  const account = isGuest ? undefined : TEST_ACCOUNT;
  return renderApp({
    subjects: [{ id: 'history', syllabusVariants: [] }],
    path: 'premium',
    account,
    services,
  });
}

function rejectVerification({ functionsClient }: TestServices, error: BackendError) {
  functionsClient.setHandler(VERIFY_PURCHASE, () => Promise.reject(error));
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it("shows the store's price with the renewal terms", async () => {
  await openPaywall();

  await expectText(/Se reînnoiește automat cu 29,99 RON pe lună/);
});

it.each([
  ['success', SUCCESS_TITLE],
  ['cancel', 'Ai renunțat la plată'],
  ['failure', 'Nu a mers de data asta'],
  ['pending', 'Plata așteaptă aprobarea'],
] as const)('shows the purchase outcome %s', async (outcome, expectedTitle) => {
  const { billing } = await openPaywall();
  billing.purchaseOutcome.setValue(outcome);

  await pressButton('Abonează-te');

  await expectText(expectedTitle);
});

it('activates a pending purchase when the store approves it', async () => {
  const { billing } = await openPaywall();
  billing.purchaseOutcome.setValue('pending');
  await pressButton('Abonează-te');
  await screen.findByText('Plata așteaptă aprobarea');

  await act(async () => billing.storeState.setValue('premium'));

  await expectText(SUCCESS_TITLE);
});

it('takes no payment while the server is unreachable', async () => {
  const { billing } = await openPaywall(createTestServices());

  await pressButton('Abonează-te');

  await screen.findByText('Disponibil online');
  expect(billing.storeState.getValue()).toBe('free');
});

it('takes no payment from a guest who signs in to a Premium account', async () => {
  const services = await openPaywall(mockSubscription('premium'), { isGuest: true });
  mockSignInPage(services);

  await pressButton('Abonează-te');

  await screen.findByText(SUCCESS_TITLE);
  expect(services.billing.storeState.getValue()).toBe('free');
});

describe('after a payment whose verification failed', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openPaywall();
    rejectVerification(services, new BackendError('failed'));
    await pressButton('Abonează-te');
    await screen.findByText(UNVERIFIED_TITLE);
    mockSubscription('free', services);
  });

  it('offers no second purchase', () => {
    expect(screen.queryByRole('button', { name: 'Abonează-te' })).toBeNull();
  });

  it('activates Premium on a retry', async () => {
    await pressButton('Activează acum');

    await expectText(SUCCESS_TITLE);
  });

  it('activates Premium when the connection returns', async () => {
    await act(async () => services.networkMonitor.setIsOnline(false));
    await act(async () => services.networkMonitor.setIsOnline(true));

    await expectText(SUCCESS_TITLE);
  });

  it('activates Premium at the next start, without the paywall', async () => {
    await restartApp(services, 'profile');

    await expectText('Premium este activ');
  });
});

describe('restore', () => {
  const receipt = createFakeReceipt({ accountToken: 'account', expiresAt: TEST_NOW_MS + 1 });

  it('activates a subscription that the store finds', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue({ state: 'premium', receipt });

    await pressButton('Restaurează abonamentul');

    await expectText(SUCCESS_TITLE);
  });

  it('says that the subscription belongs to another account', async () => {
    const services = await openPaywall();
    jest.spyOn(services.billing, 'restore').mockResolvedValue({ state: 'premium', receipt });
    rejectVerification(services, new BackendError('refused', { refusalCode: OTHER_ACCOUNT_CODE }));

    await pressButton('Restaurează abonamentul');

    await expectText('Abonamentul este al altui cont');
  });

  it('says that there is no subscription', async () => {
    await openPaywall();

    await pressButton('Restaurează abonamentul');

    await expectText('Nu am găsit un abonament activ');
  });
});

it('says that the subscription has expired', async () => {
  await openPaywall(mockSubscription('expired'));

  await expectText('Abonamentul tău a expirat');
});

it('loads the price on a retry after the store failed', async () => {
  const services = mockSubscription('free');
  jest.spyOn(services.billing, 'getProducts').mockResolvedValueOnce([]);
  await openPaywall(services);
  await screen.findByText('Magazinul nu răspunde');

  await pressButton('Încearcă din nou');

  await expectText('29,99 RON');
});

it('says where to buy on a device without a store', async () => {
  const services = mockSubscription('free');
  services.billing.purchaseOutcome.setValue('noStore');

  await openPaywall(services);

  await expectText('Te abonezi de pe telefon');
});

it.each([
  [29, 'Se reînnoiește pe 17 martie 2027'],
  [30, 'Reînnoirea nu este confirmată încă'],
])(
  'shows the subscription on Profile offline, %i days after the purchase',
  async (dayCount, expectedText) => {
    const services = await openPaywall();
    await buyPremium();
    await act(async () => services.networkMonitor.setIsOnline(false));
    services.clock.setNowMs(TEST_NOW_MS + dayCount * millisecondsInDay);

    await restartApp(services, 'profile');

    await expectText(expectedText);
  },
);
