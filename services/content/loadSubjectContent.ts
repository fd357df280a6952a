import type { SubjectContent } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { SUBJECT_LOADERS } from '@/generated/content';

import type { ContentServices } from './loadOnlineSubject';

/** A review requests a subject once for each of its packs, and they share one load. */
const pendingOnlineLoads = new Map<SubjectId, Promise<SubjectContent>>();

/** Evaluates a bundled subject's texts. An online subject rejects until it has been downloaded. */
export function loadSubjectContent(
  subjectId: SubjectId,
  services: ContentServices,
): Promise<SubjectContent> {
  const loadBundledContent = SUBJECT_LOADERS[subjectId];
  if (loadBundledContent) return loadBundledContent();

  const onlineLoad =
    pendingOnlineLoads.get(subjectId) ??
    import('./loadOnlineSubject')
      .then(({ loadOnlineSubject }) => loadOnlineSubject(subjectId, services))
      .finally(() => pendingOnlineLoads.delete(subjectId));
  pendingOnlineLoads.set(subjectId, onlineLoad);
  return onlineLoad;
}
