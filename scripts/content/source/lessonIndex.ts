import type { SubjectId } from '@/domain/subjects/subjectIds';
import type { SyllabusVariant } from '@/domain/subjects/syllabusVariants';

import type { SubjectSource } from './sourceTypes';

export type LessonIndex = Map<
  string,
  { subjectId: SubjectId; chapterId: string; syllabusVariants: SyllabusVariant[] }
>;

export function indexLessons(subjects: readonly SubjectSource[]): LessonIndex {
  const lessonIndex: LessonIndex = new Map();
  for (const subject of subjects) {
    for (const chapter of subject.chapters) {
      for (const lesson of chapter.lessons) {
        const syllabusVariants = [...chapter.syllabusVariants, ...lesson.syllabusVariants];
        lessonIndex.set(lesson.id, {
          subjectId: subject.id,
          chapterId: chapter.id,
          syllabusVariants,
        });
      }
    }
  }
  return lessonIndex;
}
