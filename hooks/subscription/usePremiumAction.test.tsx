import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import type { Account } from '@/domain/account/accountSchema';
import type { EntitlementStatus } from '@/domain/subscription/entitlement';
import { pressButton, renderApp } from '@/test/renderApp';
import { mockSignInPage, TEST_ACCOUNT } from '@/test/signInActions';
import { buyPremium, mockSubscription } from '@/test/subscriptionActions';

import { useEntitlement } from './useEntitlement';
import { usePremiumAction } from './usePremiumAction';

const action = jest.fn();

function MockScreen() {
  const { status } = useEntitlement();
  const runAction = usePremiumAction<string>('run', action);
  return <Button label={`Run as ${status}`} onPress={() => runAction('exercise-1')} />;
}

jest.mock('@/app/account/AboutScreen', () => ({ AboutScreen: MockScreen }));

async function pressAction(status: EntitlementStatus, account?: Account) {
  const services = mockSubscription(status);
  mockSignInPage(services);
  await renderApp({
    subjects: [{ id: 'history', syllabusVariants: [] }],
    path: 'about',
    account,
    services,
  });
  await pressButton(`Run as ${status}`);
}

beforeEach(() => action.mockClear());

it('runs the action at once with Premium', async () => {
  await pressAction('premium', TEST_ACCOUNT);

  expect(action.mock.calls).toEqual([['exercise-1']]);
});

it.each(['free', 'expired'] as const)(
  'runs the action once after a %s user buys',
  async (status) => {
    await pressAction(status, TEST_ACCOUNT);

    await buyPremium();

    expect(action.mock.calls).toEqual([['exercise-1']]);
  },
);

it('runs the action once after a guest signs in and buys', async () => {
  await pressAction('free');

  await buyPremium();

  expect(action.mock.calls).toEqual([['exercise-1']]);
});

it('does not run the action when the student leaves the paywall', async () => {
  await pressAction('free', TEST_ACCOUNT);

  await pressButton('Înapoi');

  await screen.findByRole('button', { name: 'Run as free' });
  expect(action).not.toHaveBeenCalled();
});
