export type SourceLocation = { filePath: string; itemId?: string };

export type Failure = SourceLocation & { message: string };

/** Attaches a file and an item to the messages that a rule returned. */
export function locateFailures(location: SourceLocation, messages: readonly string[]): Failure[] {
  const { filePath, itemId } = location;
  return [...new Set(messages)].map((message) => ({ filePath, itemId, message }));
}

export function formatLocation({ filePath, itemId }: SourceLocation): string {
  return itemId === undefined ? filePath : `${filePath} [${itemId}]`;
}

/** Prints `failures` and sets a failing exit code when there is at least one. */
export function reportFailures(failures: readonly Failure[]): void {
  if (failures.length === 0) return;
  for (const failure of failures) console.log(`${formatLocation(failure)}: ${failure.message}`);
  console.log(`Failures: ${failures.length}`);
  process.exitCode = 1;
}
