import { randomUUID } from 'node:crypto';

import { createEmulatorAdminApp } from '@/dev/functions/createEmulatorAdminApp';
import { seedTestLogin, TEST_PASSWORD } from '@/dev/seed/testLogins';
import { createAdminServices } from '@/functions/src/platform/createAdminServices';

export type TestUser = { uid: string; email: string; password: string };

/** The Admin SDK on the project that the emulated functions and the dev app use. Never clear it. */
export const adminServices = createAdminServices(createEmulatorAdminApp());

export function createUniqueEmail() {
  return `elev.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestUser({
  isPremium = false,
  services = adminServices,
} = {}): Promise<TestUser> {
  const email = createUniqueEmail();
  const uid = await seedTestLogin({ email, isPremium }, services);
  return { uid, email, password: TEST_PASSWORD };
}
