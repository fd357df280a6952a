import { APP_CONFIG } from '@/config/appConfig';

import type { AppServices } from './appServices';
import { systemClock } from './clock';
import { createSentryCrashReporter } from './crashReporter/sentryCrashReporter';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { deviceKeyValueStore } from './keyValueStore/deviceKeyValueStore';

/** Builds the services that need no back end. Every entry point uses them. */
export function createDeviceServices(): Pick<
  AppServices,
  'keyValueStore' | 'clock' | 'crashReporter' | 'networkMonitor'
> {
  return {
    keyValueStore: deviceKeyValueStore,
    clock: systemClock,
    networkMonitor: createDeviceNetworkMonitor(),
    crashReporter: createSentryCrashReporter({
      dsn: APP_CONFIG.sentryDsn,
      release: `spor-la-bac@${APP_CONFIG.version}`,
    }),
  };
}
