import { millisecondsInDay } from 'date-fns/constants';

import { parseFakeReceipt } from '@/dev/fakeReceipt';
import type { Entitlement, EntitlementStatus } from '@/domain/subscription/entitlement';
import {
  GET_ENTITLEMENT,
  PREPARE_PURCHASE,
  VERIFY_PURCHASE,
} from '@/domain/subscription/subscriptionContracts';

import { createTestServices } from './createTestServices';
import { pressButton } from './renderApp';

const ACCOUNT_TOKEN = '7f1f6f0e-5b0c-4d0a-9a53-0c1d2e3f4a5b';

/** Gives `services` a server on which the account has `status` and can buy Premium. */
export function mockSubscription(status: EntitlementStatus, services = createTestServices()) {
  const { functionsClient, clock } = services;

  function buildEntitlement(expiresAt: number): Entitlement {
    const checkedAt = clock.getNowMs();
    const isPremium = expiresAt > checkedAt;
    return { isPremium, expiresAt, checkedAt, storeId: 'googlePlay', willRenew: isPremium };
  }

  let entitlement = {
    free: null,
    premium: buildEntitlement(clock.getNowMs() + 30 * millisecondsInDay),
    expired: buildEntitlement(clock.getNowMs() - millisecondsInDay),
  }[status];

  functionsClient.setHandler(GET_ENTITLEMENT, () => ({ entitlement }));
  functionsClient.setHandler(PREPARE_PURCHASE, () => ({
    accountToken: ACCOUNT_TOKEN,
    entitlement,
  }));
  functionsClient.setHandler(VERIFY_PURCHASE, (receipt) => {
    entitlement = buildEntitlement(parseFakeReceipt(receipt)?.expiresAt ?? 0);
    return { entitlement };
  });
  return services;
}

/** Buys Premium on the open paywall, and returns to the screen that opened it. */
export async function buyPremium() {
  await pressButton('Abonează-te');
  await pressButton('Continuă cu Premium');
}
