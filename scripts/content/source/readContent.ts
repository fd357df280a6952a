import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';

import { type QuizSource, readCompetitionBank } from '../competition/readCompetitionBank';
import type { Failure } from '../failures';
import { type PaperSource, readPapers } from '../simulations/readPapers';
import { readWorks, type WorkSource } from '../works/readWorks';
import { readSubject } from './readSubject';
import type { SubjectSource } from './sourceTypes';

export const CONTENT_GROUPS = [...SUBJECT_IDS, 'works', 'simulations', 'competition'] as const;

export type ContentGroup = (typeof CONTENT_GROUPS)[number];

export type ContentSource = {
  subjects: SubjectSource[];
  works: WorkSource[];
  papers: PaperSource[];
  quizzes: QuizSource[];
};

export function isContentGroup(name: string): name is ContentGroup {
  return CONTENT_GROUPS.some((group) => group === name);
}

/** Returns the valid content of `groups`, and appends what is invalid to `failures`. */
export function readContent(
  failures: Failure[],
  groups: readonly ContentGroup[] = CONTENT_GROUPS,
): ContentSource {
  const subjectIds = SUBJECT_IDS.filter((id) => groups.includes(id));
  return {
    subjects: subjectIds.map((id) => readSubject('content/subjects', id, failures)),
    works: groups.includes('works') ? readWorks(failures) : [],
    papers: groups.includes('simulations') ? readPapers(failures) : [],
    quizzes: groups.includes('competition') ? readCompetitionBank(failures) : [],
  };
}
