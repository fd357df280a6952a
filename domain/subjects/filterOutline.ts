import type { SubjectOutline } from '../content/contentTypes';
import { getActiveVariants, isInSyllabus, type SyllabusVariant } from './syllabusVariants';

/** Returns `outline` with only the lessons of `selectedVariants`, and no empty chapter. */
export function filterOutline(
  outline: SubjectOutline,
  selectedVariants: readonly SyllabusVariant[],
): SubjectOutline {
  const activeVariants = getActiveVariants(outline.id, selectedVariants);
  const chapters = outline.chapters.map((chapter) => ({
    ...chapter,
    lessons: chapter.lessons.filter((lesson) =>
      isInSyllabus(lesson.syllabusVariants, activeVariants),
    ),
  }));
  return { ...outline, chapters: chapters.filter((chapter) => chapter.lessons.length > 0) };
}
