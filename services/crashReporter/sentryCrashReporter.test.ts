import { captureException, init } from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const CONFIG = { dsn: 'https://key@sentry.invalid/1', release: 'spor-la-bac@1.0.0' };
const STUDENT_TEXT = 'Ion este un roman realist';
const FRAME = { filename: 'app:///index.bundle', function: 'parseDraft', lineno: 1, colno: 420 };

function getSentryOptions(overrides = {}) {
  createSentryCrashReporter({ ...CONFIG, ...overrides });
  return init.mock.lastCall[0];
}

it.each([undefined, ''])('is disabled when dsn is %p', (dsn) => {
  expect(getSentryOptions({ dsn }).enabled).toBe(false);
});

it('is enabled with the given DSN and release', () => {
  expect(getSentryOptions()).toMatchObject({ ...CONFIG, enabled: true });
});

it('records no breadcrumbs', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

it('passes a handled error and its tags to Sentry', () => {
  const error = new Error('disk is full');

  createSentryCrashReporter(CONFIG).reportError(error, { operation: 'writeRecords' });

  expect(captureException).toHaveBeenCalledWith(error, { tags: { operation: 'writeRecords' } });
});

it.each([
  ['an error message', { exception: { values: [{ type: 'SyntaxError', value: STUDENT_TEXT }] } }],
  [
    'a message line parsed as a frame',
    { exception: { values: [{ stacktrace: { frames: [{ filename: STUDENT_TEXT }] } }] } },
  ],
  ['the event message', { message: STUDENT_TEXT }],
  ['a breadcrumb', { breadcrumbs: [{ category: 'console', message: STUDENT_TEXT }] }],
  ['a serialized object', { extra: { __serialized__: { text: STUDENT_TEXT } } }],
  ['a context', { contexts: { state: { draft: STUDENT_TEXT }, device: { name: STUDENT_TEXT } } }],
  ['the request', { request: { url: `/search?query=${STUDENT_TEXT}` } }],
])('removes student text from %s', (_description, event) => {
  const sentEvent = getSentryOptions().beforeSend(event);

  expect(JSON.stringify(sentEvent)).not.toContain(STUDENT_TEXT);
});

it('keeps the release, the tags, the error type and the stack', () => {
  const event = {
    release: CONFIG.release,
    tags: { operation: 'parseValue' },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [FRAME] } }] },
  };

  expect(getSentryOptions().beforeSend(event)).toMatchObject(event);
});
