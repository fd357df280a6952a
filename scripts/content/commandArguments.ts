import { parseArgs } from 'node:util';

/** Prints `message` and exits with the conventional status for invalid arguments. */
export function exitWithUsage(message: string): never {
  console.error(message);
  process.exit(2);
}

/** Parses the command line `<input>... --out <directory>`. */
export function parseOutputArguments(usage: string): { inputs: string[]; outputDirectory: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (positionals.length === 0 || values.out === undefined) exitWithUsage(usage);
  return { inputs: positionals, outputDirectory: values.out };
}
