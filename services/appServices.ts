import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { KeyValueStore } from './keyValueStore/keyValueStore';

/** The app's outside dependencies. An entry point builds them and passes them to `App`. */
export type AppServices = {
  keyValueStore: KeyValueStore;
  clock: Clock;
  crashReporter: CrashReporter;
};
