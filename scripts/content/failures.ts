export type SourceLocation = { filePath: string; itemId?: string };

export type Failure = SourceLocation & { message: string };

/** Attaches a file and an item to the messages that a rule returned. */
export function locateFailures(location: SourceLocation, messages: readonly string[]): Failure[] {
  const { filePath, itemId } = location;
  return [...new Set(messages)].map((message) => ({ filePath, itemId, message }));
}

export function formatFailure({ filePath, itemId, message }: Failure): string {
  return itemId === undefined ? `${filePath}: ${message}` : `${filePath} [${itemId}]: ${message}`;
}

/** Prints `failures` and sets a failing exit code when there is at least one. */
export function reportFailures(failures: readonly Failure[]): void {
  if (failures.length === 0) return;
  console.error(failures.map(formatFailure).join('\n'));
  console.error(`Failures: ${failures.length}`);
  process.exitCode = 1;
}
