import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

/** Metro watches the output: it must not see a partial file or reload for an unchanged one. */
export function writeGeneratedFiles(
  outputDirectory: string,
  textsByFileName: Record<string, string>,
): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    const filePath = path.join(outputDirectory, fileName);
    const isUnchanged = existsSync(filePath) && readFileSync(filePath, 'utf8') === text;
    if (!isUnchanged) writeFileAtomic.sync(filePath, text);
  }
}
