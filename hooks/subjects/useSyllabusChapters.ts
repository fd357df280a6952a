import { useMemo } from 'react';

import type { ChapterOutline } from '@/domain/content/contentTypes';
import { getSyllabusChapters } from '@/domain/subjects/getSyllabusChapters';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { useAppSelector } from '@/hooks/useStore';
import { getSubjectOutline } from '@/services/content/contentIndex';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

/** Returns the subject's chapters in the student's syllabus, or none without a `subjectId`. */
export function useSyllabusChapters(subjectId: SubjectId | undefined): ChapterOutline[] {
  const chosenSubjects = useAppSelector(selectChosenSubjects);

  return useMemo(() => {
    if (subjectId === undefined) return [];
    const chosenSubject = chosenSubjects.find((subject) => subject.id === subjectId);
    return getSyllabusChapters(getSubjectOutline(subjectId), chosenSubject?.syllabusVariants ?? []);
  }, [chosenSubjects, subjectId]);
}
