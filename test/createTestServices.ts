import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import { FakePush } from '@/dev/fakePush';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter/crashReporter';
import { createNetworkMonitor, type SettableNetworkMonitor } from '@/services/networkMonitor';

import { FakeAuth } from './fakeAuth';
import { FakeFunctionsClient } from './fakeFunctionsClient';
import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { MemoryMediaStore } from './memoryMediaStore';
import { MemoryRemoteStore } from './memoryRemoteStore';

/** Monday 15 February 2027, at local noon. */
export const TEST_NOW_MS = new Date(2027, 1, 15, 12).getTime();

type ErrorReport = { error: unknown; tags?: Record<string, string> };

export type TestServices = {
  keyValueStore: MemoryKeyValueStore;
  clock: Clock & { setNowMs(nowMs: number): void };
  crashReporter: CrashReporter & { reports: ErrorReport[] };
  networkMonitor: SettableNetworkMonitor;
  auth: FakeAuth;
  functionsClient: FakeFunctionsClient;
  remoteStore: MemoryRemoteStore;
  billing: FakeBilling;
  mediaStore: MemoryMediaStore;
  pushNotifications: FakePush;
};

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  let currentMs = TEST_NOW_MS;
  const reports: ErrorReport[] = [];
  const networkMonitor = overrides.networkMonitor ?? createNetworkMonitor();
  const auth = overrides.auth ?? new FakeAuth(networkMonitor);

  return {
    keyValueStore: new MemoryKeyValueStore(),
    clock: {
      getNowMs: () => currentMs,
      setNowMs: (nowMs) => {
        currentMs = nowMs;
      },
    },
    crashReporter: {
      reports,
      reportError: (error, tags) => {
        reports.push({ error, tags });
      },
    },
    networkMonitor,
    auth,
    remoteStore: new MemoryRemoteStore(networkMonitor, auth),
    functionsClient: new FakeFunctionsClient(networkMonitor),
    billing: createFakeBilling({ getNowMs: () => currentMs }),
    mediaStore: new MemoryMediaStore(networkMonitor, auth),
    pushNotifications: new FakePush(),
    ...overrides,
  };
}
