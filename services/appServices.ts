import type { Auth } from './auth/auth';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { FunctionsClient } from './functionsClient/functionsClient';
import type { KeyValueStore } from './keyValueStore/keyValueStore';
import type { MediaStore } from './mediaStore/mediaStore';
import type { NetworkMonitor } from './networkMonitor';
import type { PushNotifications } from './pushNotifications/pushNotifications';
import type { RemoteStore } from './remoteStore/remoteStore';

/** The app's outside dependencies. An entry point builds them and passes them to `App`. */
export type AppServices = {
  keyValueStore: KeyValueStore;
  clock: Clock;
  crashReporter: CrashReporter;
  networkMonitor: NetworkMonitor;
  auth: Auth;
  functionsClient: FunctionsClient;
  remoteStore: RemoteStore;
  billing: Billing;
  mediaStore: MediaStore;
  pushNotifications: PushNotifications;
};
