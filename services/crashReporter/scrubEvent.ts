import type { ErrorEvent, Exception } from '@sentry/react-native';

function scrubException({ type, stacktrace, mechanism }: Exception): Exception {
  // The stack parser can read a line of a multi-line message as a frame, which has no line number.
  const frames = stacktrace?.frames?.filter((frame) => frame.lineno !== undefined);
  return { type, mechanism, stacktrace: { frames } };
}

/**
 * Returns the allow-listed fields of `event`. Error messages are dropped, because parsers quote
 * their input in them and that input can be a student's text.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
