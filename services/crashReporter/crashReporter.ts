export type CrashReporter = {
  /** Reports a handled error. `tags` are sent verbatim, so they must hold no student text. */
  reportError(error: unknown, tags?: Record<string, string>): void;
};
