import type { ChapterOutline, SubjectOutline } from '../content/contentTypes';
import { getActiveVariants, isInSyllabus, type SyllabusVariant } from './syllabusVariants';

/** Returns the chapters that have lessons of `selectedVariants`, with only those, by school year. */
export function getSyllabusChapters(
  subject: SubjectOutline,
  selectedVariants: readonly SyllabusVariant[],
): ChapterOutline[] {
  const activeVariants = getActiveVariants(subject.id, selectedVariants);
  return subject.chapters
    .map((chapter) => ({
      ...chapter,
      lessons: chapter.lessons.filter((lesson) =>
        isInSyllabus(lesson.syllabusVariants, activeVariants),
      ),
    }))
    .filter((chapter) => chapter.lessons.length > 0)
    .sort((first, second) => first.schoolYear - second.schoolYear);
}
