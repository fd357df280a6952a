import type { SubjectContent } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { SUBJECT_LOADERS } from '@/generated/content';

/** Evaluates the texts of a bundled subject. Rejects for an online subject. */
export async function loadSubjectContent(subjectId: SubjectId): Promise<SubjectContent> {
  const loadContent = SUBJECT_LOADERS[subjectId];
  if (loadContent === undefined) throw new RangeError(`subjectId ${subjectId} is not bundled`);
  return loadContent();
}
