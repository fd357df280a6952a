import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from './crashReporter';
import { scrubEvent } from './scrubEvent';

type SentryConfig = {
  /** Without a DSN, reporting is disabled. */
  dsn: string | undefined;
  /** The app's name and version, such as `spor-la-bac@1.0.0`. */
  release: string;
};

/** Initialises Sentry, which from then on also reports unhandled errors. */
export function createSentryCrashReporter({ dsn, release }: SentryConfig): CrashReporter {
  init({
    dsn,
    release,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Console, touch and network breadcrumbs can hold a student's text.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });

  return {
    reportError: (error, tags) => {
      captureException(error, { tags });
    },
  };
}
