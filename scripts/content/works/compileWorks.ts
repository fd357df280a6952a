import type { WorkContent, WorkOutline } from '@/domain/works/workSchema';

import type { WorkSource } from './readWorks';

const INDEX_DECLARATION = `import type { WorkContent, WorkOutline } from '../../domain/works/workSchema';

export declare const WORK_OUTLINES: readonly WorkOutline[];
export declare const WORK_LOADERS: Record<string, () => Promise<WorkContent>>;
`;

function compileOutline({ header, exercises }: WorkSource): WorkOutline {
  return { ...header, exerciseIds: exercises.items.map(({ id }) => id) };
}

function compileContent(work: WorkSource): WorkContent {
  return {
    studyText: work.studyText.body,
    essayPlan: work.essayPlan.body,
    commentaryScript: work.commentaryScript.body,
    exercises: work.exercises.items,
  };
}

/** Returns the files of `generated/works`: the outlines by year, and a lazily loaded file a work. */
export function compileWorkFiles(works: readonly WorkSource[]): Record<string, string> {
  const outlines = works
    .map(compileOutline)
    .sort((first, second) => first.year.localeCompare(second.year));
  const loaders = outlines.map(
    ({ id }) => `'${id}': () => import('./${id}.json').then((json) => json.default)`,
  );

  return {
    ...Object.fromEntries(
      works.map((work) => [`${work.header.id}.json`, JSON.stringify(compileContent(work))]),
    ),
    'index.js': `export const WORK_OUTLINES = ${JSON.stringify(outlines)};\nexport const WORK_LOADERS = {${loaders.join(',\n')}};\n`,
    'index.d.ts': INDEX_DECLARATION,
  };
}
