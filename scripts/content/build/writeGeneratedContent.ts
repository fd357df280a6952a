import type { SubjectSource } from '../source/sourceTypes';
import { compileSubjectContent, compileSubjectOutline } from './compileSubject';
import { writeGeneratedFiles } from './writeGeneratedFiles';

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
  writeGeneratedFiles(outputDirectory, textsByFileName);
}
