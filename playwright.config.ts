import { defineConfig } from '@playwright/test';
import which from 'which';

const STATIC_SERVER_PORT = 4173;

/** The address of an app that is already running. Without it, the export in `dev/dist` is served. */
const runningAppUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // Both projects run the same tests. In `screenshots`, `inspectScreen` also saves pictures.
  projects: [{ name: 'chromium' }, { name: 'screenshots' }],
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'ro-RO',
    timezoneId: 'Europe/Bucharest',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: runningAppUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
      },
});
