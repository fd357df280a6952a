import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { CONTENT_DIRECTORY } from './sourceFiles';

const EXTENSION = '.geojson';
const OUTPUT_PATH = path.resolve(__dirname, '../../generated/geography.ts');

// Metro cannot import .geojson. As strings, the layers also cost nothing until they are parsed.
const entries = readdirSync(CONTENT_DIRECTORY)
  .filter((fileName) => fileName.endsWith(EXTENSION))
  .map((fileName) => [
    path.basename(fileName, EXTENSION),
    readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8'),
  ]);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileAtomic.sync(
  OUTPUT_PATH,
  `export const GEOJSON_TEXTS = ${JSON.stringify(Object.fromEntries(entries), null, 2)};\n`,
);
