import { millisecondsInDay } from 'date-fns/constants';

import type { ServerServices } from '@/functions/src/serverServices';

const PREMIUM_DURATION_MS = 365 * millisecondsInDay;

export const TEST_PASSWORD = 'sporlabac';

export type TestLogin = { email: string; isPremium: boolean };

/** Creates the Auth user unless it exists, renews its Premium if any, and resolves to its uid. */
export async function seedTestLogin(
  { email, isPremium }: TestLogin,
  { auth, firestore, clock }: Pick<ServerServices, 'auth' | 'firestore' | 'clock'>,
): Promise<string> {
  const { users } = await auth.getUsers([{ email }]);
  const user = users[0] ?? (await auth.createUser({ email, password: TEST_PASSWORD }));

  if (isPremium) {
    const nowMs = clock.getNowMs();
    await firestore
      .doc(`users/${user.uid}/entitlements/premium`)
      .set({ isPremium, expiresAt: nowMs + PREMIUM_DURATION_MS, checkedAt: nowMs });
  }
  return user.uid;
}
