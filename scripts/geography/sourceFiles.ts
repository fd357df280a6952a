import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content/geography');

export const pointSchema = z.tuple([z.number(), z.number()]);

/** Reads one of the project's own files in `content/geography/sources`. */
export function readSource<Value>(name: string, schema: z.ZodType<Value>): Value {
  const filePath = path.join(CONTENT_DIRECTORY, 'sources', `${name}.yaml`);
  return schema.parse(parse(readFileSync(filePath, 'utf8')));
}
