/** Directories that a production bundle must not include: fakes, tests and server-only code. */
const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'e2e/', 'functions/', 'generated/server/'];

/** Returns the source map `sources`, which are relative to the project root, that must not ship. */
export function listForbiddenSources(sources: readonly string[]): string[] {
  return sources.filter((source) =>
    FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(`/${directory}`)),
  );
}
