import { randomUUID } from 'node:crypto';

import { createDevServerServices } from '@/dev/functions/createDevServerServices';
import { createEmulatorAdminApp } from '@/dev/functions/createEmulatorAdminApp';
import type { CallableDefinition } from '@/functions/src/platform/defineCallable';
import type { ServerServices } from '@/functions/src/serverServices';

import { createTestServices } from '../createTestServices';

/** Returns the dev server's services on a new, empty project, with a clock that the test sets. */
export function createTestServerServices(overrides: Partial<Omit<ServerServices, 'clock'>> = {}) {
  const app = createEmulatorAdminApp(`demo-${randomUUID().slice(0, 18)}`);
  return { ...createDevServerServices(app), clock: createTestServices().clock, ...overrides };
}

/** Calls a function in this process, with the checks of its wrapper. Omit `uid` for a guest. */
export function callHandler<Output>(
  definition: CallableDefinition<Output>,
  services: ServerServices,
  {
    uid,
    input = {},
    signInProvider = 'custom',
  }: { uid?: string; input?: unknown; signInProvider?: string },
) {
  const caller = uid === undefined ? undefined : { uid, signInProvider };
  return definition.handleRequest({ input, caller }, services);
}
