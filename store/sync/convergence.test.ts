import fc from 'fast-check';

import { createSignedInServices, SyncDevice } from '@/test/syncDevice';
import { assertConvergence, stepsArbitrary } from '@/test/syncScenario';

jest.useFakeTimers();

it('converges three devices with wrong clocks, restarts and dropped connections', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const serverServices = createSignedInServices();
      const startDevice = () => new SyncDevice(createSignedInServices(serverServices)).start();

      await assertConvergence(await Promise.all(Array.from({ length: 3 }, startDevice)), steps);
    }),
    { seed: 2027, numRuns: 100 },
  ));
