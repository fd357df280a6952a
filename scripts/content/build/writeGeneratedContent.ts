import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { SubjectSource } from '../source/sourceTypes';
import { compileSubjectContent, compileSubjectOutline } from './compileSubject';

/** TypeScript reads this declaration instead of `index.js`, so it never opens the JSON files. */
const INDEX_DECLARATION = `import type { SubjectContent, SubjectOutline } from '../../domain/content/contentTypes';
import type { SubjectId } from '../../domain/subjects/subjectIds';

export declare const SUBJECT_OUTLINES: readonly SubjectOutline[];
export declare const SUBJECT_LOADERS: Partial<Record<SubjectId, () => Promise<SubjectContent>>>;
`;

function formatIndexModule(subjects: readonly SubjectSource[]): string {
  const loaderLines = subjects
    .filter((subject) => subject.isBundled)
    .map(({ id }) => `  '${id}': () => import('./${id}.json').then((json) => json.default),`);
  return `import manifest from './manifest.json';

export const SUBJECT_OUTLINES = manifest;
export const SUBJECT_LOADERS = {
${loaderLines.join('\n')}
};
`;
}

/** Metro watches the output: it must not see a partial file or reload for an unchanged one. */
function writeFileIfChanged(filePath: string, text: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return;
  writeFileAtomic.sync(filePath, text);
}

export function writeGeneratedContent(
  subjects: readonly SubjectSource[],
  outputDirectory: string,
): void {
  const textsByFileName = {
    ...Object.fromEntries(
      subjects.map((subject) => [
        `${subject.id}.json`,
        JSON.stringify(compileSubjectContent(subject)),
      ]),
    ),
    'manifest.json': JSON.stringify(subjects.map(compileSubjectOutline)),
    'index.js': formatIndexModule(subjects),
    'index.d.ts': INDEX_DECLARATION,
  };
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    writeFileIfChanged(path.join(outputDirectory, fileName), text);
  }
}
