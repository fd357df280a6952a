import { z } from 'zod';

import type { SubjectId } from '../subjects/subjectIds';

/** In display order. */
const EXAM_SESSIONS = ['summer', 'august', 'special', 'simulation', 'model'] as const;

const ministryUrlSchema = z.string().regex(/^https?:\/\/[a-z0-9.-]+\.edu\.ro\//);

/** One ZIP file, with the papers and scales of every subject of `examPart`. */
const archiveSchema = z.object({
  examPart: z.enum(['E.a', 'E.c', 'E.d']),
  url: ministryUrlSchema,
  /** The file's name does not state its session. */
  isSessionInferred: z.boolean().optional(),
});

/** One exam session of one year. */
export const pastPaperSchema = z.object({
  id: z.string(),
  year: z.int(),
  session: z.enum(EXAM_SESSIONS),
  pageUrl: ministryUrlSchema,
  archives: z.array(archiveSchema),
});

export type PastPaper = z.infer<typeof pastPaperSchema>;

type Archive = z.infer<typeof archiveSchema>;

function getExamPart(subjectId: SubjectId): Archive['examPart'] {
  if (subjectId === 'romanian') return 'E.a';
  return subjectId === 'mathematics' || subjectId === 'history' ? 'E.c' : 'E.d';
}

/** Returns the archives that hold any of `chosenSubjectIds`, each with those that it holds. */
export function listSubjectArchives(
  { archives }: PastPaper,
  chosenSubjectIds: readonly SubjectId[],
): (Archive & { subjectIds: SubjectId[] })[] {
  return archives
    .map((archive) => ({
      ...archive,
      subjectIds: chosenSubjectIds.filter((id) => getExamPart(id) === archive.examPart),
    }))
    .filter(({ subjectIds }) => subjectIds.length > 0);
}

/** Returns the years, newest first. */
export function listYears(pastPapers: readonly PastPaper[]): number[] {
  return [...new Set(pastPapers.map(({ year }) => year))].sort((first, second) => second - first);
}

export function listYearPapers(pastPapers: readonly PastPaper[], year?: number): PastPaper[] {
  return EXAM_SESSIONS.flatMap((session) =>
    pastPapers.filter((paper) => paper.year === year && paper.session === session),
  );
}
