import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { type Failure, locateFailures, type SourceLocation } from '../failures';
import type { ListFile } from './sourceTypes';

// Each reader appends what is invalid to `failures` and returns the rest, so that one run reports
// every error.

const FRONT_MATTER_PATTERN = /^---[ \t]*\n([\s\S]*?)\n---[ \t]*(?:\n|$)/;

const identifiedItemSchema = z.object({ id: z.string() });

/** Returns the sorted paths of the visible entries of `directory`; none when it is missing. */
export function listDirectory(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Returns the text with LF line endings, composed diacritics and no byte order mark. */
export function readTextFile(filePath: string, failures: Failure[]): string | undefined {
  if (!existsSync(filePath)) {
    failures.push({ filePath, message: 'file is missing' });
    return undefined;
  }
  const text = new TextDecoder().decode(readFileSync(filePath));
  if (text.includes('\uFFFD')) {
    failures.push({ filePath, message: 'file encoding must be UTF-8' });
    return undefined;
  }
  if (text.trim() === '') {
    failures.push({ filePath, message: 'file is empty' });
    return undefined;
  }
  return text.replace(/\r\n?/g, '\n').normalize('NFC');
}

function parseValue<Value>(
  value: unknown,
  schema: z.ZodType<Value>,
  location: SourceLocation,
  failures: Failure[],
): Value | undefined {
  const { data, error } = schema.safeParse(value);
  const messages = (error?.issues ?? []).map((issue) =>
    issue.path.length === 0 ? issue.message : `${issue.path.join('.')}: ${issue.message}`,
  );
  failures.push(...locateFailures(location, messages));
  return data;
}

function parseYaml<Value>(
  text: string,
  schema: z.ZodType<Value>,
  filePath: string,
  failures: Failure[],
): Value | undefined {
  const document = parseDocument(text);
  const problems = [...document.errors, ...document.warnings];
  if (problems.length > 0) {
    const messages = problems.map(({ message }) => `invalid YAML: ${message.split(':\n')[0]}`);
    failures.push(...locateFailures({ filePath }, messages));
    return undefined;
  }
  try {
    return parseValue(document.toJS(), schema, { filePath }, failures);
  } catch (error) {
    // `toJS` throws on an unresolved alias, which is how YAML reads an unquoted `*emphasis*`.
    failures.push({ filePath, message: `invalid YAML: ${String(error)}` });
    return undefined;
  }
}

export function readYamlFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  failures: Failure[],
): Value | undefined {
  const text = readTextFile(filePath, failures);
  return text === undefined ? undefined : parseYaml(text, schema, filePath, failures);
}

export function readYamlList<Item>(
  filePath: string,
  itemSchema: z.ZodType<Item>,
  failures: Failure[],
): ListFile<Item> {
  const values = readYamlFile(filePath, z.array(z.unknown()), failures) ?? [];
  const items = values.flatMap((value, index) => {
    const itemId = identifiedItemSchema.safeParse(value).data?.id ?? `item ${index + 1}`;
    return parseValue(value, itemSchema, { filePath, itemId }, failures) ?? [];
  });
  return { filePath, items };
}

/** Reads a Markdown file whose YAML front matter matches `headerSchema`. */
export function readMarkdownFile<Header extends object>(
  filePath: string,
  headerSchema: z.ZodType<Header>,
  failures: Failure[],
): (Header & { filePath: string; body: string }) | undefined {
  const text = readTextFile(filePath, failures);
  if (text === undefined) return undefined;
  const match = FRONT_MATTER_PATTERN.exec(text);
  if (match === null) {
    failures.push({ filePath, message: 'file must start with front matter between --- lines' });
    return undefined;
  }
  const [frontMatter, headerText = ''] = match;
  const header = parseYaml(headerText, headerSchema, filePath, failures);
  return header && { ...header, filePath, body: text.slice(frontMatter.length).trim() };
}
